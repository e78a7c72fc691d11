import { StyleSheet } from 'react-native';

import Icon from './icon';
import Stack from './stack';
import Text from './text';
import { colors, radii, space } from '../../theme';

const Hint = ({ icon = 'information-circle', children }) => (
  <Stack row gap={2} style={styles.hint}>
    <Icon name={icon} color="accent" />
    <Text variant="small" color="accent">
      {children}
    </Text>
  </Stack>
);

export default Hint;

const styles = StyleSheet.create({
  hint: {
    paddingHorizontal: space(3),
    paddingVertical: space(2),
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
});
