import { clashesWith } from '@sevenish/domain/meetings';
import { useState } from 'react';

import { useUpcomingMeetings } from '../../meetings/hooks/useMeetings';
import { useConfirm } from '../../ui/dialog';
import { useNow } from '../../ui/hooks/useNow';
import { formatSlot, formatTime, nameDay } from '../../ui/when';

/** Picking one of a proposal's times, and accepting it after a warning if another date is close. */
export const useSlotChoice = ({ id, proposal: { slots } }, onAccept) => {
  const now = useNow();
  const confirm = useConfirm();
  const { upcoming } = useUpcomingMeetings();
  const [picked, pick] = useState(null);

  const openSlots = slots.filter((offered) => offered > now);
  const slot = openSlots.includes(picked) ? picked : openSlots[0];

  const accept = () => {
    const clash = upcoming.find((meeting) => meeting.id !== id && clashesWith(slot, meeting));
    if (!clash) return onAccept(slot);
    return confirm({
      title: 'You have another date then',
      message: `${clash.plan.title} is on ${formatSlot(clash.startsAt)}.`,
      confirmLabel: 'Accept anyway',
      confirmKind: 'primary',
      cancelLabel: 'Pick another time',
      onConfirm: () => onAccept(slot),
    });
  };

  const acceptButton = {
    label: slot ? `Accept ${nameDay(slot, now)}, ${formatTime(slot)}` : 'These times have passed',
    disabled: !slot,
    onPress: accept,
  };
  return { slots, openSlots, slot, pick, acceptButton };
};
