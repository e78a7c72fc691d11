import { StyleSheet } from 'react-native';

import Icon from './icon';
import Stack from './stack';
import Text from './text';
import Touchable from './touchable';
import { colors, radii, space } from '../../theme';

/** A choice, or without `onPress` a tag. */
const Chip = ({ label, icon, isOn = false, role = 'checkbox', onPress, ...props }) => {
  const ink = isOn ? 'onPrimary' : 'ink';
  const face = (
    <Stack row gap={1.5} style={[styles.chip, isOn && styles.on]}>
      {icon && <Icon name={isOn ? icon : `${icon}-outline`} size="small" color={ink} />}
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </Stack>
  );

  if (!onPress) return face;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isOn}
      onPress={onPress}
      style={styles.target}
      {...props}
    >
      {face}
    </Touchable>
  );
};

export default Chip;

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  chip: {
    marginVertical: space(1),
    paddingHorizontal: space(3),
    paddingVertical: space(1.75),
    borderWidth: 1,
    borderRadius: radii.sheet,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  on: { borderColor: colors.primary, backgroundColor: colors.primary },
});
