import { DAY_PARTS, usualTime, WEEKDAYS } from '@sevenish/domain/preferences';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { space } from '../../../theme';
import Chip from '../../ui/chip';
import { toggled } from '../../ui/form/toggled';
import Stack from '../../ui/stack';
import Text from '../../ui/text';
import { capitalise } from '../../ui/when';

const UsualTimesField = ({ control }) => {
  const { field } = useController({ control, name: 'usualTimes' });
  return (
    <Stack role="group" aria-label="When I’m usually free">
      <Text variant="strong">When I’m usually free (optional)</Text>
      <Text variant="small" color="muted">
        We suggest times that suit you both.
      </Text>
      {WEEKDAYS.map((weekday) => (
        <Stack key={weekday} row wrap gap={1}>
          <Text variant="label" style={styles.weekday}>
            {weekday}
          </Text>
          {DAY_PARTS.map((dayPart) => {
            const time = usualTime(weekday, dayPart);
            return (
              <Chip
                key={time}
                label={capitalise(dayPart)}
                aria-label={time}
                isOn={field.value.includes(time)}
                onPress={() => field.onChange(toggled(field.value, time))}
              />
            );
          })}
        </Stack>
      ))}
    </Stack>
  );
};

export default UsualTimesField;

const styles = StyleSheet.create({
  weekday: { flexGrow: 1, minWidth: space(7) },
});
