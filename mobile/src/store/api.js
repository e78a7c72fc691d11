import { createApi } from '@reduxjs/toolkit/query/react';

import { call, toFailure } from './calls';

/** An endpoint's `query` returns a thunk, which is given the services. Each feature injects its own. */
export const api = createApi({
  baseQuery: async (thunk, { dispatch, extra }) => {
    try {
      return { data: (await dispatch(thunk)) ?? null };
    } catch (error) {
      return { error: toFailure(error, extra) };
    }
  },
  tagTypes: ['Photos', 'Moderation'],
  endpoints: () => ({}),
});

/** The endpoint of one server action. */
export const action = (name) => ({ query: (input) => call(name, input) });
