import { MEETING } from '@sevenish/domain/limits';
import { useDispatch } from 'react-redux';

import { sendMessage } from '../../../store/outbox';
import Chip from '../../ui/chip';
import { useNow } from '../../ui/hooks/useNow';
import Strip from '../../ui/strip';
import { daysUntil } from '../../ui/when';

const REPLIES = ['On my way', 'Running 10 minutes late', 'I’m here'];

/** One-tap messages, on the day of a confirmed date. */
const QuickReplies = ({ meeting: { status, startsAt }, conversationId }) => {
  const dispatch = useDispatch();
  const now = useNow();
  const isTheDay = daysUntil(startsAt, now) <= 0 || startsAt - now <= MEETING.remindBefore;
  if (status !== 'confirmed' || !isTheDay) return null;

  return (
    <Strip>
      {REPLIES.map((reply) => (
        <Chip
          key={reply}
          role="button"
          label={reply}
          onPress={() => dispatch(sendMessage(conversationId, reply))}
        />
      ))}
    </Strip>
  );
};

export default QuickReplies;
