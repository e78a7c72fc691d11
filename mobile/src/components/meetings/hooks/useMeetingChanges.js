import { useNavigation } from '@react-navigation/native';
import { rescheduleProblem } from '@sevenish/domain/reschedule';

import { useCancelMeetingMutation } from '../../../store/meetings';
import { usePremiumGate } from '../../premium/hooks/usePremiumGate';
import { useConfirm } from '../../ui/dialog';
import { useNow } from '../../ui/hooks/useNow';
import { showToast } from '../../ui/toast';

export const useMeetingChanges = (meeting, name) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const withPremium = usePremiumGate();
  const now = useNow();
  const [cancelMeeting] = useCancelMeetingMutation();
  const meetingId = meeting.id;

  return {
    reschedule: () => {
      // Checked first, so that nobody buys Premium for a meeting that cannot move.
      const problem = rescheduleProblem(meeting, now);
      if (problem) showToast(problem, { symbol: 'time' });
      else withPremium(() => navigation.navigate('Reschedule', { meetingId }));
    },
    cancel: () =>
      confirm({
        title: 'Cancel this meeting?',
        message: `We’ll tell ${name}. This can’t be undone.`,
        confirmLabel: 'Cancel meeting',
        cancelLabel: 'Keep it',
        onConfirm: () => cancelMeeting({ meetingId }).unwrap(),
      }),
  };
};
