import { createSlice } from '@reduxjs/toolkit';

/** `userId` is undefined until it is known whether anyone is signed in. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { userId: undefined, isFirst: true, wasUnderage: false },
  reducers: {
    sessionChanged: (session, { payload: userId }) => ({
      ...session,
      userId,
      isFirst: session.userId === undefined,
    }),
    underageRefused: (session) => ({ ...session, wasUnderage: true }),
    refusalDismissed: (session) => ({ ...session, wasUnderage: false }),
  },
  selectors: {
    selectUserId: ({ userId }) => userId,
    selectIsFirstSession: ({ isFirst }) => isFirst,
    selectWasUnderage: ({ wasUnderage }) => wasUnderage,
  },
});

export const { sessionChanged, underageRefused, refusalDismissed } = sessionSlice.actions;
export const { selectUserId, selectIsFirstSession, selectWasUnderage } = sessionSlice.selectors;
export const selectOperator = ({ operator }) => operator;
