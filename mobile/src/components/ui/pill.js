import { StyleSheet, View } from 'react-native';

import Text from './text';
import { colors, radii, space } from '../../theme';

const GROUNDS = {
  success: 'successTint',
  waiting: 'waitingTint',
  danger: 'dangerTint',
  accent: 'tint',
  muted: 'neutralTint',
};

const Pill = ({ label, tone = 'muted' }) => (
  <View style={[styles.pill, { backgroundColor: colors[GROUNDS[tone]] }]}>
    <Text variant="tag" color={tone} maxFontSizeMultiplier={1.3}>
      {label}
    </Text>
  </View>
);

export default Pill;

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space(2),
    paddingVertical: space(1),
    borderRadius: radii.pill,
  },
});
