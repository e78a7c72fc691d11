import { isUpcoming } from '@sevenish/domain/meetings';

import { useMeeting } from './hooks/useMeetings';
import { useCounterMoveMutation, useRescheduleMutation } from '../../store/meetings';
import TimesSheet from '../times/components/timesSheet';
import { formatSlot } from '../ui/when';

/** Starts a reschedule, or with a `proposalId` answers one with other times. */
const RescheduleSheet = ({ route }) => {
  const { meetingId, proposalId } = route.params;
  const { meeting } = useMeeting(meetingId);
  const [reschedule] = useRescheduleMutation();
  const [counterMove] = useCounterMoveMutation();

  return (
    <TimesSheet
      title={proposalId ? 'Propose another day' : 'Reschedule'}
      hint={
        meeting && `Unless you both agree on a new time, ${formatSlot(meeting.startsAt)} stands.`
      }
      subject={meeting && (isUpcoming(meeting) ? meeting : null)}
      onOffer={(offer) =>
        proposalId
          ? counterMove({ meetingId, proposalId, ...offer })
          : reschedule({ meetingId, ...offer })
      }
    />
  );
};

export default RescheduleSheet;
