import Text from '@sevenish/mobile/src/components/ui/text';
import { colors, sizes, space } from '@sevenish/mobile/src/theme';
import { useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import DevPanel from './devPanel';

const PANEL_WIDTH = 380;

/** A thin bar above the app opens the panel: beside the app if there is room, and otherwise in its place. */
const DevFrame = ({ onRestartApp, children }) => {
  const isWide = useWindowDimensions().width >= sizes.column + PANEL_WIDTH;
  const [isOpen, setIsOpen] = useState(isWide);

  return (
    <View style={styles.fill}>
      <View role="banner">
        <Pressable
          role="button"
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.bar}
        >
          <Text variant="tag" color="background" align="center">
            {isOpen ? 'Close the dev panel' : 'Dev panel'}
          </Text>
        </Pressable>
      </View>
      <View style={[styles.fill, styles.row]}>
        <View style={[styles.fill, isOpen && !isWide && styles.hidden]}>{children}</View>
        {isOpen && (
          <View
            role="complementary"
            aria-label="Dev panel"
            style={isWide ? styles.beside : styles.fill}
          >
            <DevPanel onRestartApp={onRestartApp} onShowApp={() => setIsOpen(isWide)} />
          </View>
        )}
      </View>
    </View>
  );
};

export default DevFrame;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  hidden: { display: 'none' },
  beside: { width: PANEL_WIDTH },
  bar: {
    padding: space(1),
    paddingTop: (initialWindowMetrics?.insets.top ?? 0) + space(1),
    backgroundColor: colors.ink,
  },
});
