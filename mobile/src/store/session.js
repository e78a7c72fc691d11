import { createSlice } from '@reduxjs/toolkit';

/** `userId` is undefined until it is known whether anyone is signed in. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { userId: undefined, wasUnderage: false },
  reducers: {
    sessionChanged: (session, { payload: userId }) => ({ ...session, userId }),
    underageRefused: (session) => ({ ...session, wasUnderage: true }),
    refusalDismissed: (session) => ({ ...session, wasUnderage: false }),
  },
  selectors: {
    selectUserId: ({ userId }) => userId,
    selectWasUnderage: ({ wasUnderage }) => wasUnderage,
  },
});

export const { sessionChanged, underageRefused, refusalDismissed } = sessionSlice.actions;
export const { selectUserId, selectWasUnderage } = sessionSlice.selectors;
export const selectOperator = ({ operator }) => operator;
