import { metroInstant } from '@sevenish/domain/metroTime';
import { slotProblem } from '@sevenish/domain/proposals';
import { useMemo, useRef } from 'react';

import { space } from '../../../theme';
import Chip from '../../ui/chip';
import Strip from '../../ui/strip';
import Text from '../../ui/text';
import { formatTime } from '../../ui/when';

const HALF_HOURS = Array.from(
  { length: 48 },
  (_, half) => `${String(half >> 1).padStart(2, '0')}:${half % 2 ? '30' : '00'}`,
);

/** The half hours of one day that can be proposed, scrolled to the one that suits the plan. */
const TimePicker = ({ now, date, usualTime, slots, onToggle }) => {
  const strip = useRef(null);
  const wholeDay = useMemo(
    () => HALF_HOURS.map((time) => ({ time, slot: metroInstant(date, time) })),
    [date],
  );
  const open = wholeDay.filter(({ slot }) => slot && !slotProblem(slot, now));
  const start = open.find(({ time }) => time >= usualTime);
  const scrollTo = ({ nativeEvent }) =>
    strip.current?.scrollTo({ x: nativeEvent.layout.x - space(28), animated: false });

  if (open.length === 0) return <Text color="muted">No times are left on this day.</Text>;
  return (
    <Strip key={date} ref={strip} role="group" aria-label="Time">
      {open.map((choice) => (
        <Chip
          key={choice.slot}
          label={formatTime(choice.slot)}
          isOn={slots.includes(choice.slot)}
          onPress={() => onToggle(choice.slot)}
          onLayout={choice === start ? scrollTo : undefined}
        />
      ))}
    </Strip>
  );
};

export default TimePicker;
