import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { colors, radii, space } from '../../../theme';
import Row from '../../ui/row';

const Upsell = (props) => {
  const navigation = useNavigation();
  return (
    <Row
      icon="sparkles"
      onPress={() => navigation.navigate('Premium')}
      style={styles.upsell}
      {...props}
    />
  );
};

export default Upsell;

const styles = StyleSheet.create({
  upsell: {
    padding: space(3),
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.primary,
    backgroundColor: colors.tintFaint,
  },
});
