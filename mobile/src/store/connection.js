import { createSlice } from '@reduxjs/toolkit';

/** `isOnline` is the phone's word. `isAnswering` is whether the server answered the last call. */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true, isAnswering: true, isInFront: true },
  reducers: {
    connectionChanged: (connection, { payload }) => Object.assign(connection, payload),
  },
  selectors: {
    selectIsOnline: ({ isOnline }) => isOnline,
    selectIsConnected: ({ isOnline, isAnswering }) => isOnline && isAnswering,
    selectIsAwake: ({ isOnline, isInFront }) => isOnline && isInFront,
    selectIsInFront: ({ isInFront }) => isInFront,
  },
});

export const { connectionChanged } = connectionSlice.actions;
export const { selectIsOnline, selectIsConnected, selectIsAwake, selectIsInFront } =
  connectionSlice.selectors;
