import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage, { hideMessage, showMessage } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from './icon';
import Stack from './stack';
import Text from './text';
import Touchable from './touchable';
import { colors, edge, radii, shadow, sizes, space } from '../../theme';

const SHOWN_FOR = 4000;

// So that Back and the menu stay in reach.
const BELOW_HEADER = sizes.touch + space(4);

export const showToast = (message, { symbol = 'checkmark-circle', onPress } = {}) => {
  AccessibilityInfo.announceForAccessibility(message);
  showMessage({ message, symbol, onPress });
};

export const hideToast = hideMessage;

/** Only a refusal has words for a member. Anything else is a bug, and is thrown on. */
export const showFailure = (failure) => {
  // Signing in or out calls off whatever the last account was waiting for.
  if (failure.name === 'AbortError') return;
  if (!failure.reason) throw failure;
  showToast(failure.message, { symbol: 'alert-circle' });
};

const Toast = ({ message: { message, symbol, onPress } }) => {
  const { top } = useSafeAreaInsets();
  const open = () => {
    hideMessage();
    onPress?.();
  };

  return (
    <View role="alert" style={[styles.frame, { marginTop: top + BELOW_HEADER }]}>
      <Touchable onPress={open} style={styles.toast}>
        <Stack row gap={2}>
          <Icon name={symbol} color="background" />
          <Text variant="label" color="background">
            {message}
          </Text>
        </Stack>
      </Touchable>
    </View>
  );
};

const Toasts = () => (
  <FlashMessage
    position="top"
    animated={!useReducedMotion()}
    duration={SHOWN_FOR}
    MessageComponent={Toast}
  />
);

export default Toasts;

const styles = StyleSheet.create({
  frame: { marginHorizontal: edge },
  toast: {
    ...shadow,

    minHeight: sizes.control,
    paddingHorizontal: space(3),
    paddingVertical: space(2),
    borderRadius: radii.control,
    backgroundColor: colors.ink,
  },
});
