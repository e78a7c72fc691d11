import { Pressable, StyleSheet } from 'react-native';

import { keyProps } from './keyProps';
import { sizes } from '../../theme';

/** Whatever can be tapped: big enough for a thumb, and dimmed while it is pressed. */
const Touchable = ({ role = 'button', style, ...props }) => (
  <Pressable
    role={role}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      props.disabled && styles.disabled,
    ]}
    {...keyProps({ role, ...props })}
    {...props}
  />
);

export default Touchable;

const styles = StyleSheet.create({
  target: { minWidth: sizes.touch, minHeight: sizes.touch, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
