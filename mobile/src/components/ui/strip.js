import { ScrollView, StyleSheet, View } from 'react-native';

import { edge, space } from '../../theme';

/** A row that scrolls sideways, out to the screen's edges. */
const Strip = (props) => (
  <View style={styles.frame}>
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  </View>
);

export default Strip;

const styles = StyleSheet.create({
  frame: { marginHorizontal: -edge },
  content: { gap: space(2), paddingHorizontal: edge },
});
