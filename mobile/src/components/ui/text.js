import { Text as NativeText, StyleSheet } from 'react-native';

import { colors, typography } from '../../theme';

// As in both systems' own titles: large type grows less, so that its words stay whole.
const MAX_SCALE = { hero: 1.3, title: 1.3, heading: 1.3 };

/**
 * `variant` names a text style of the theme, and `color` one of its colours. The app's sentences run
 * left to right even when they start with a name that does not; `isOwnWords` lets the text decide.
 */
const Text = ({ variant = 'body', color = 'ink', align, isOwnWords, style, ...props }) => (
  <NativeText
    maxFontSizeMultiplier={MAX_SCALE[variant]}
    style={[
      styles.text,
      styles[variant],
      !isOwnWords && styles.sentence,
      { color: colors[color], textAlign: align },
      style,
    ]}
    {...props}
  />
);

export default Text;

const styles = StyleSheet.create({
  ...typography,
  text: { flexShrink: 1, minWidth: 0 },
  sentence: { writingDirection: 'ltr' },
});
