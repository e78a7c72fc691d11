import { StyleSheet } from 'react-native';

import { useSuggestedTimesQuery } from '../../../store/invitations';
import { colors, radii, space } from '../../../theme';
import ButtonRow from '../../ui/buttonRow';
import Section from '../../ui/section';
import Stack from '../../ui/stack';
import Text from '../../ui/text';
import Touchable from '../../ui/touchable';
import { formatShortDay, formatSlot, formatTime } from '../../ui/when';

const SuggestedTimes = ({ personId, kind, slots, onToggle }) => {
  const { data, isError } = useSuggestedTimesQuery({ personId }, { refetchOnReconnect: true });
  if (isError) return null;

  return (
    <Section title="Suggested times">
      <Stack
        role="group"
        aria-label="Suggested times"
        aria-busy={!data}
        style={[styles.frame, !data && styles.loading]}
      >
        <ButtonRow>
          {data?.[kind].map((slot) => {
            const isOn = slots.includes(slot);
            const ink = isOn ? 'onPrimary' : 'accent';
            return (
              <Touchable
                key={slot}
                role="checkbox"
                aria-checked={isOn}
                aria-label={formatSlot(slot)}
                onPress={() => onToggle(slot)}
                style={[styles.frame, styles.suggestion, isOn && styles.on]}
              >
                <Text variant="caption" color={ink}>
                  {formatShortDay(slot)}
                </Text>
                <Text variant="label" color={ink}>
                  {formatTime(slot)}
                </Text>
              </Touchable>
            );
          })}
        </ButtonRow>
      </Stack>
    </Section>
  );
};

export default SuggestedTimes;

const styles = StyleSheet.create({
  frame: { minHeight: space(13), borderRadius: radii.control },
  loading: { backgroundColor: colors.tintFaint },
  suggestion: {
    flexGrow: 1,
    alignItems: 'center',
    padding: space(2),
    backgroundColor: colors.tint,
  },
  on: { backgroundColor: colors.primary },
});
