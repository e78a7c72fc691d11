import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';

/** A column, or with `row` a row, with `gap` steps of the spacing scale between its children. */
const Stack = ({ row, wrap, fill, centred, gap = 0, style, ...props }) => (
  <View
    style={[
      row && styles.row,
      wrap && styles.wrap,
      fill && styles.fill,
      centred && styles.centred,
      { columnGap: space(gap), rowGap: wrap ? 0 : space(gap) },
      style,
    ]}
    {...props}
  />
);

export default Stack;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
