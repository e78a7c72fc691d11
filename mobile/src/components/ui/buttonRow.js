import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';

/** Buttons side by side, or one under another when their words need the room. */
const ButtonRow = ({ children }) => <View style={styles.row}>{children}</View>;

export default ButtonRow;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space(2) },
});
