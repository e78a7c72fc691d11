import Option from '../../ui/option';
import Stack from '../../ui/stack';
import Text from '../../ui/text';
import { formatDay, formatTime } from '../../ui/when';

/** @param {{ choice: ReturnType<import('../hooks/useSlotChoice').useSlotChoice> }} props */
const SlotChoice = ({ choice: { slots, openSlots, slot, pick } }) => (
  <Stack gap={2} role="radiogroup" aria-label="Offered times">
    {slots.map((offered) => (
      <Option
        key={offered}
        title={formatDay(offered)}
        detail={!openSlots.includes(offered) && 'This time has passed'}
        trailing={<Text>{formatTime(offered)}</Text>}
        isOn={offered === slot}
        disabled={!openSlots.includes(offered)}
        onPress={() => pick(offered)}
      />
    ))}
  </Stack>
);

export default SlotChoice;
