import { StyleSheet } from 'react-native';

import Badge from './badge';
import Stack from './stack';
import Text from './text';
import Touchable from './touchable';
import { colors, radii, shadow, space } from '../../theme';

/** @param {{ segments: { id: string, label: string, count?: number }[] }} props */
const Segments = ({ segments, current, onChange }) => (
  <Stack row wrap role="tablist" style={styles.track}>
    {segments.map(({ id, label, count }) => (
      <Touchable
        key={id}
        role="tab"
        aria-selected={id === current}
        aria-label={count ? `${label}, ${count} waiting` : label}
        onPress={() => onChange(id)}
        style={[styles.segment, id === current && styles.current]}
      >
        <Text variant="label" color={id === current ? 'accent' : 'muted'}>
          {label}
        </Text>
        <Badge count={count} />
      </Touchable>
    ))}
  </Stack>
);

export default Segments;

const styles = StyleSheet.create({
  track: {
    marginVertical: space(2),
    padding: space(0.5),
    borderRadius: radii.control,
    backgroundColor: colors.neutralTint,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(1),
    paddingHorizontal: space(1),
    borderRadius: radii.control,
  },
  current: { ...shadow, backgroundColor: colors.card },
});
