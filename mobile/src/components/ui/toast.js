import { AccessibilityInfo, StyleSheet } from 'react-native';
import FlashMessage, { showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from './icon';
import Stack from './stack';
import Text from './text';
import { colors, edge, radii, shadow, space } from '../../theme';

const SHOWN_FOR = 4000;

export const showToast = (message, { symbol = 'checkmark-circle', onPress } = {}) => {
  AccessibilityInfo.announceForAccessibility(message);
  showMessage({ message, symbol, onPress });
};

/** Only a refusal has words for a member. Anything else is a bug, and is thrown on. */
export const showFailure = (failure) => {
  if (!failure.reason) throw failure;
  showToast(failure.message, { symbol: 'alert-circle' });
};

const Toast = ({ message }) => {
  const { top } = useSafeAreaInsets();
  return (
    <Stack row gap={3} role="alert" style={[styles.toast, { marginTop: top + space(2) }]}>
      <Icon name={message.symbol} color="background" />
      <Text variant="label" color="background">
        {message.message}
      </Text>
    </Stack>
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
