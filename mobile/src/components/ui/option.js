import { StyleSheet } from 'react-native';

import Icon from './icon';
import Row from './row';
import { colors, radii, space } from '../../theme';

/** One of a set of choices, in a box of its own. */
const Option = ({ isOn, role = 'radio', icon, trailing = false, ...props }) => {
  const marks =
    role === 'radio' && !icon
      ? ['radio-button-off', 'radio-button-on']
      : ['ellipse-outline', 'checkmark-circle'];
  const mark = <Icon name={marks[Number(isOn)]} size="large" color={isOn ? 'accent' : 'muted'} />;

  return (
    <Row
      role={role}
      aria-checked={isOn}
      icon={icon}
      leading={mark}
      trailing={icon ? mark : trailing}
      style={[styles.box, isOn && styles.on]}
      {...props}
    />
  );
};

export default Option;

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: space(3),
    paddingVertical: space(2.5),
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  on: { borderColor: colors.primary, backgroundColor: colors.tintFaint },
});
