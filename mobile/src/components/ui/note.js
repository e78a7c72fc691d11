import { StyleSheet, View } from 'react-native';

import Text from './text';
import { colors, radii, space } from '../../theme';

/** Someone's own words. */
const Note = ({ children }) => (
  <View style={styles.note}>
    <Text isOwnWords>{children}</Text>
  </View>
);

export default Note;

const styles = StyleSheet.create({
  note: {
    padding: space(3),
    borderLeftWidth: space(1),
    borderLeftColor: colors.primary,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
