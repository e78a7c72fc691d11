import { MINUTE } from '@sevenish/domain/durations';

import { action, api } from './api';
import { call, requireOnline } from './calls';
import { live } from './live';
import { forgetThisPhone } from './push';
import { dataArchiveOf } from '../services/dataArchive';
import { shareFile } from '../services/device/sharing';

const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    user: build.query(live((userId) => ({ document: `users/${userId}` }))),

    requestCode: build.mutation({
      query:
        (input) =>
        (_, getState, { server }) => {
          requireOnline(getState());
          return server.call('requestCode', input);
        },
    }),

    verifyCode: build.mutation({
      query:
        (input) =>
        async (_, getState, { server }) => {
          requireOnline(getState());
          const { token } = await server.call('verifyCode', input);
          await server.signIn(token);
        },
    }),

    setBirthDate: build.mutation(action('account.setBirthDate')),
    deleteAccount: build.mutation(action('account.delete')),

    downloadData: build.mutation({
      query: () => async (dispatch) =>
        shareFile(await dataArchiveOf(await dispatch(call('account.exportData', {}, MINUTE)))),
    }),
  }),
});

export const signOut =
  () =>
  async (dispatch, _, { server }) => {
    await dispatch(forgetThisPhone());
    await server.signOut();
  };

export const {
  useUserQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useSetBirthDateMutation,
  useDeleteAccountMutation,
  useDownloadDataMutation,
} = accountApi;
