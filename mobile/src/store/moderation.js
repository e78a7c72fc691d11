import { MINUTE } from '@sevenish/domain/durations';

import { api } from './api';
import { call } from './calls';

const moderate =
  (name, input, wait) =>
  async (dispatch, _, { server }) => {
    await server.claimRole('moderator');
    return dispatch(call(`moderation.${name}`, input, wait));
  };

const view = (query) => ({ query, providesTags: ['Moderation'], keepUnusedDataFor: 0 });

// Also after a refusal, which mostly means that another moderator got there first.
const decision = (name) => ({
  // Suspending someone with hundreds of chats takes longer than other calls.
  query: (input) => moderate(name, input, MINUTE),
  invalidatesTags: ['Moderation'],
});

export const {
  useWaitingCountsQuery,
  useModerationListInfiniteQuery,
  useReportDetailQuery,
  useApprovePhotoMutation,
  useRejectPhotoMutation,
  useDecideReportMutation,
  useSuspendMutation,
  useLiftSuspensionMutation,
  useGrantRoleMutation,
  useRevokeRoleMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    waitingCounts: build.query(view(() => moderate('counts'))),
    /** The argument is photos, reports, suspended, team or log. */
    moderationList: build.infiniteQuery({
      ...view(({ queryArg: list, pageParam: after }) => moderate(list, { after: after || null })),
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: ({ next }) => next },
    }),
    reportDetail: build.query(view((reportId) => moderate('report', { reportId }))),

    approvePhoto: build.mutation(decision('approvePhoto')),
    rejectPhoto: build.mutation(decision('rejectPhoto')),
    decideReport: build.mutation(decision('decideReport')),
    suspend: build.mutation(decision('suspend')),
    liftSuspension: build.mutation(decision('lift')),
    grantRole: build.mutation(decision('grantRole')),
    revokeRole: build.mutation(decision('revokeRole')),
  }),
});
