import { DAY } from '@sevenish/domain/durations';
import { INVITATION } from '@sevenish/domain/limits';
import { metroDate } from '@sevenish/domain/metroTime';
import { planKind } from '@sevenish/domain/plans';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import ChosenSlot from './chosenSlot';
import DayPicker from './dayPicker';
import SuggestedTimes from './suggestedTimes';
import TimePicker from './timePicker';
import { space } from '../../../theme';
import Button from '../../ui/button';
import FieldError from '../../ui/form/fieldError';
import { toggled } from '../../ui/form/toggled';
import { useNow } from '../../ui/hooks/useNow';
import Section from '../../ui/section';
import { showToast } from '../../ui/toast';

/** A form's `slots`: up to three times to meet `personId` for a plan of this `kind`. */
const SlotsField = ({ control, personId, kind }) => {
  const {
    field: { value: slots, onChange },
    fieldState,
  } = useController({ control, name: 'slots' });
  const now = useNow();
  const [date, setDate] = useState(metroDate(now + DAY));
  const [isCalendar, setIsCalendar] = useState(false);

  const toggle = (slot) => {
    const next = toggled(slots, slot).sort((a, b) => a - b);
    if (next.length <= INVITATION.maxSlots) onChange(next);
    else
      showToast(`You can offer ${INVITATION.maxSlots} times. Remove one first.`, {
        symbol: 'time',
      });
  };

  return (
    <>
      <SuggestedTimes personId={personId} kind={kind} slots={slots} onToggle={toggle} />
      <Section
        title={`When · up to ${INVITATION.maxSlots} times`}
        aside={
          <View style={styles.aside}>
            <Button
              kind="link"
              isSmall
              label={isCalendar ? 'Hide calendar' : 'Calendar'}
              onPress={() => setIsCalendar(!isCalendar)}
            />
          </View>
        }
      >
        <DayPicker
          now={now}
          date={date}
          markedDates={slots.map(metroDate)}
          isCalendar={isCalendar}
          onChange={setDate}
        />
        <TimePicker
          now={now}
          date={date}
          usualTime={planKind(kind).times.weekend[0]}
          slots={slots}
          onToggle={toggle}
        />
        {slots.map((slot) => (
          <ChosenSlot
            key={slot}
            slot={slot}
            hasPassed={slot <= now}
            onRemove={() => toggle(slot)}
          />
        ))}
        <FieldError error={fieldState.error} />
      </Section>
    </>
  );
};

export default SlotsField;

const styles = StyleSheet.create({
  // The button keeps its full target without making the heading taller.
  aside: { margin: -space(3) },
});
