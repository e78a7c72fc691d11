import { StyleSheet } from 'react-native';

import Icon from './icon';
import Touchable from './touchable';
import { colors, radii, shadow } from '../../theme';

/** `ground` gives it a round background of that colour, for use over a photo or a map. */
const IconButton = ({ name, label, color, ground, children, ...props }) => (
  <Touchable
    aria-label={label}
    style={[styles.button, ground && [shadow, { backgroundColor: colors[ground] }]]}
    {...props}
  >
    <Icon name={name} size="large" color={color} />
    {children}
  </Touchable>
);

export default IconButton;

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radii.round },
});
