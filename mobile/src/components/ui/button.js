import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePress } from './hooks/usePress';
import Icon from './icon';
import Text from './text';
import Touchable from './touchable';
import { colors, radii, sizes, space } from '../../theme';

const KINDS = {
  primary: { ground: 'primary', ink: 'onPrimary' },
  tinted: { ground: 'tint', ink: 'accent' },
  link: { ground: 'clear', ink: 'accent' },
  quiet: { ground: 'clear', ink: 'muted' },
  warning: { ground: 'clear', ink: 'danger' },
  danger: { ground: 'alert', ink: 'onPrimary' },
  inverse: { ground: 'onPrimary', ink: 'primaryDeep' },
  inverseLink: { ground: 'clear', ink: 'onPrimary' },
};

/** `shares` is how much of a row's spare width it takes. */
const Button = ({ label, icon, kind = 'primary', isSmall, isBusy, shares, onPress, ...props }) => {
  const pressing = usePress(onPress);
  const isWaiting = isBusy || pressing.isBusy;
  const { ground, ink } = KINDS[kind];

  return (
    <Touchable
      onPress={pressing.press}
      aria-busy={isWaiting}
      style={[
        styles.button,
        isSmall && styles.small,
        { backgroundColor: colors[ground], flexGrow: shares },
      ]}
      {...props}
    >
      {isWaiting ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text variant={isSmall ? 'label' : 'strong'} color={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
};

export default Button;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(2),
    maxWidth: '100%',
    minHeight: sizes.control,
    paddingHorizontal: space(4),
    paddingVertical: space(2),
    borderRadius: radii.control,
  },
  small: { minHeight: sizes.touch, paddingHorizontal: space(3) },
});
