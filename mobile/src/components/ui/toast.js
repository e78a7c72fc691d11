import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage, { hideMessage, showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from './icon';
import Stack from './stack';
import Text from './text';
import Touchable from './touchable';
import { colors, edge, radii, shadow, space } from '../../theme';

const SHOWN_FOR = 4000;

export const showToast = (message, { symbol = 'checkmark-circle', onPress } = {}) => {
  AccessibilityInfo.announceForAccessibility(message);
  showMessage({ message, symbol, onPress });
};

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
    <View role="alert" style={{ marginTop: top + space(2) }}>
      <Touchable onPress={open} style={styles.toast}>
        <Stack row gap={3}>
          <Icon name={symbol} color="background" />
          <Text variant="label" color="background">
            {message}
          </Text>
        </Stack>
      </Touchable>
    </View>
  );
};

const Toasts = () => <FlashMessage position="top" duration={SHOWN_FOR} MessageComponent={Toast} />;

export default Toasts;

const styles = StyleSheet.create({
  toast: {
    ...shadow,
    marginHorizontal: edge,
    padding: space(3.5),
    borderRadius: radii.control,
    backgroundColor: colors.ink,
  },
});
