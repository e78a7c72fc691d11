import { ScrollView, StyleSheet, View } from 'react-native';

import { edge, space } from '../../theme';

/** A row that scrolls sideways, out to the screen's edges. */
const Strip = (props) => (
  <View style={styles.frame}>
    <ScrollView
      horizontal
      style={styles.scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  </View>
);

export default Strip;

const styles = StyleSheet.create({
  frame: { marginHorizontal: -edge },
  // A mouse has nothing but the bar to scroll it by.
  scroller: { scrollbarWidth: 'thin' },
  content: { gap: space(2), paddingHorizontal: edge },
});
