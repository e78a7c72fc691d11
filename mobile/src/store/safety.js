import { action, api } from './api';
import { call } from './calls';
import { removeCard } from './discover';
import { live } from './live';

export const { useBlocksQuery, useBlockMutation, useUnblockMutation, useReportMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      blocks: build.query(
        live((userId, { limit }) => ({
          collection: 'blocks',
          where: [['blockerId', '==', userId]],
          orderBy: ['createdAt', 'desc'],
          limit,
        })),
      ),
      block: build.mutation({
        query: (input) => async (dispatch) => {
          await dispatch(call('safety.block', input));
          dispatch(removeCard(input.personId));
        },
      }),
      unblock: build.mutation(action('safety.unblock')),
      report: build.mutation(action('safety.report')),
    }),
  });
