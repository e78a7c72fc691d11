import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, space } from '../../../theme';
import AccountMenuButton from '../../settings/components/accountMenuButton';
import IconButton from '../../ui/iconButton';
import Stack from '../../ui/stack';
import Text from '../../ui/text';

const StepIndicator = ({ labels, current, onBack }) => (
  <Stack row gap={2} style={styles.bar}>
    <View style={styles.side}>
      {current > 0 && <IconButton name="chevron-back" label="Back" onPress={onBack} />}
    </View>
    <Stack
      row
      fill
      gap={2}
      accessible
      role="img"
      aria-label={`Step ${current + 1} of ${labels.length}: ${labels[current]}`}
    >
      {labels.map((label, index) => (
        <Stack key={label} fill gap={1.5}>
          <View style={[styles.track, index <= current && styles.reached]} />
          <Text
            variant="tag"
            color={index === current ? 'accent' : 'muted'}
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {index + 1}. {label}
          </Text>
        </Stack>
      ))}
    </Stack>
    <AccountMenuButton />
  </Stack>
);

export default StepIndicator;

const styles = StyleSheet.create({
  bar: { padding: space(2), paddingTop: space(3) },
  side: { width: sizes.touch },
  track: { height: space(1), borderRadius: radii.round, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
});
