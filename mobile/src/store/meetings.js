import { action, api } from './api';
import { readClock } from './clock';
import { live, shownTo } from './live';
import { addToCalendar } from '../services/device/calendar';
import { openDirections } from '../services/device/directions';
import { shareText } from '../services/device/sharing';

const MAX_UPCOMING = 50;

export const {
  useUpcomingMeetingsQuery,
  usePastMeetingsQuery,
  useMeetingQuery,
  useProposePlaceMutation,
  useConfirmPlaceMutation,
  useCancelMeetingMutation,
  useRescheduleMutation,
  useAcceptMoveMutation,
  useCounterMoveMutation,
  useDeclineMoveMutation,
  useWithdrawMoveMutation,
  useAddToCalendarMutation,
  useOpenDirectionsMutation,
  useShareDateMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    upcomingMeetings: build.query(
      live((userId) => ({
        collection: 'meetings',
        where: [shownTo(userId), ['isUpcoming', '==', true]],
        orderBy: ['startsAt', 'asc'],
        limit: MAX_UPCOMING,
      })),
    ),
    pastMeetings: build.query(
      live((userId, { limit }) => ({
        collection: 'meetings',
        where: [shownTo(userId), ['isUpcoming', '==', false]],
        orderBy: ['startsAt', 'desc'],
        limit,
      })),
    ),
    meeting: build.query(live((_, id) => ({ document: `meetings/${id}` }), { room: 20 })),

    proposePlace: build.mutation(action('meetings.proposePlace')),
    confirmPlace: build.mutation(action('meetings.confirmPlace')),
    cancelMeeting: build.mutation(action('meetings.cancel')),
    reschedule: build.mutation(action('meetings.reschedule')),
    acceptMove: build.mutation(action('meetings.acceptMove')),
    counterMove: build.mutation(action('meetings.counterMove')),
    declineMove: build.mutation(action('meetings.declineMove')),
    withdrawMove: build.mutation(action('meetings.withdrawMove')),

    addToCalendar: build.mutation({
      query:
        ({ meeting, title }) =>
        (dispatch) =>
          addToCalendar(meeting, title, dispatch(readClock())),
    }),
    openDirections: build.mutation({ query: (meeting) => () => openDirections(meeting) }),
    shareDate: build.mutation({ query: (text) => () => shareText(text) }),
  }),
});
