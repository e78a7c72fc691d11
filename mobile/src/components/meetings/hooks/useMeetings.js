import { isUpcoming, meetingAt, nextStepFor } from '@sevenish/domain/meetings';

import {
  useMeetingQuery,
  usePastMeetingsQuery,
  useUpcomingMeetingsQuery,
} from '../../../store/meetings';
import { useUserId } from '../../auth/hooks/useAccount';
import { useNow } from '../../ui/hooks/useNow';
import { usePaged } from '../../ui/hooks/usePaged';

/** `lapsed` have ended by the clock, though the server's job has yet to say so. */
export const useUpcomingMeetings = () => {
  const userId = useUserId();
  const now = useNow();
  const query = useUpcomingMeetingsQuery();
  const current = (query.data ?? []).map((meeting) => meetingAt(meeting, now));
  return {
    query,
    upcoming: current.filter(isUpcoming),
    lapsed: current.filter((meeting) => !isUpcoming(meeting)),
    myTurn: current.filter((meeting) => nextStepFor(meeting, userId)),
  };
};

export const useMeetingSections = () => {
  const now = useNow();
  const { query, upcoming, lapsed, myTurn } = useUpcomingMeetings();
  const stored = usePaged(usePastMeetingsQuery);
  const ended = [
    ...lapsed,
    ...(stored.data ?? []).filter(({ id }) => !query.data?.some((other) => other.id === id)),
  ].sort((one, other) => other.startsAt - one.startsAt);

  return {
    query: query.data ? stored : query,
    onEndReached: stored.loadMore,
    sections: [
      { title: 'Your turn', data: myTurn },
      { title: 'Upcoming', data: upcoming.filter((meeting) => !myTurn.includes(meeting)) },
      { title: 'Called off', data: ended.filter(({ startsAt }) => startsAt > now) },
      { title: 'Past', data: ended.filter(({ startsAt }) => startsAt <= now) },
    ],
  };
};

export const useMeeting = (meetingId) => {
  const now = useNow();
  const query = useMeetingQuery(meetingId);
  const listed = useUpcomingMeetingsQuery().data?.find(({ id }) => id === meetingId);
  const stored = listed ?? query.currentData;
  return { meeting: stored && meetingAt(stored, now), query: { ...query, data: stored } };
};
