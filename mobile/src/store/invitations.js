import { action, api } from './api';
import { call } from './calls';
import { passCard, removeCard } from './discover';
import { live, shownTo } from './live';
import { thenAskForPush } from './push';

const MAX_OPEN = 100;
const KEPT = 20;

export const {
  useOpenInvitationsQuery,
  useEndedInvitationsQuery,
  useInvitationQuery,
  useProposalsQuery,
  useSuggestedTimesQuery,
  useSendInvitationMutation,
  useAcceptInvitationMutation,
  useCounterInvitationMutation,
  useDeclineInvitationMutation,
  useWithdrawInvitationMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    openInvitations: build.query(
      live((userId) => ({
        collection: 'invitations',
        where: [shownTo(userId), ['isOpen', '==', true]],
        orderBy: ['updatedAt', 'desc'],
        limit: MAX_OPEN,
      })),
    ),
    /** `myField` is fromUserId or toUserId. */
    endedInvitations: build.query(
      live(
        (userId, { myField, limit }) => ({
          collection: 'invitations',
          where: [shownTo(userId), ['isOpen', '==', false], [myField, '==', userId]],
          orderBy: ['updatedAt', 'desc'],
          limit,
        }),
        { room: 2 },
      ),
    ),
    invitation: build.query(live((_, id) => ({ document: `invitations/${id}` }), { room: KEPT })),
    proposals: build.query(
      live(
        (_, id) => ({
          collection: `invitations/${id}/proposals`,
          orderBy: ['createdAt', 'desc'],
          limit: KEPT,
        }),
        { room: KEPT },
      ),
    ),
    suggestedTimes: build.query({ ...action('invitations.suggestTimes'), keepUnusedDataFor: 0 }),

    sendInvitation: build.mutation({
      query: (input) => async (dispatch) => {
        await dispatch(call('invitations.send', input));
        dispatch(removeCard(input.personId));
      },
      ...thenAskForPush,
    }),
    acceptInvitation: build.mutation({ ...action('invitations.accept'), ...thenAskForPush }),
    counterInvitation: build.mutation({ ...action('invitations.counter'), ...thenAskForPush }),
    declineInvitation: build.mutation({
      query:
        ({ personId, ...answer }) =>
        async (dispatch) => {
          await dispatch(call('invitations.decline', answer));
          // Or the person just declined would be the next card.
          dispatch(passCard(personId));
        },
    }),
    withdrawInvitation: build.mutation(action('invitations.withdraw')),
  }),
});
