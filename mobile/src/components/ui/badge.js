import { StyleSheet, View } from 'react-native';

import Text from './text';
import { colors, radii, space } from '../../theme';

const MOST_SHOWN = 9;

/** A count for the eye. The control that it sits on says it to a screen reader. */
const Badge = ({ count, style }) =>
  count > 0 && (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="tag" color="onPrimary" align="center" maxFontSizeMultiplier={1.3}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );

export default Badge;

const styles = StyleSheet.create({
  badge: {
    minWidth: space(4.5),
    paddingHorizontal: space(1),
    paddingVertical: 1,
    borderRadius: radii.round,
    backgroundColor: colors.alert,
  },
});
