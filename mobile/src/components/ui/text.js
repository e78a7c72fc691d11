import { Text as NativeText } from 'react-native';

import { colors, typography } from '../../theme';

/** `variant` names a text style of the theme, and `color` one of its colours. */
const Text = ({ variant = 'body', color = 'ink', align, style, ...props }) => (
  <NativeText
    style={[
      typography[variant],
      { color: colors[color], textAlign: align, flexShrink: 1, minWidth: 0 },
      style,
    ]}
    {...props}
  />
);

export default Text;
