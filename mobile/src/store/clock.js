import { createSlice } from '@reduxjs/toolkit';
import { MINUTE } from '@sevenish/domain/durations';

/** The server's time, since a phone's clock can be days out. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: () => ({ now: Date.now() }),
  reducers: { ticked: (_, { payload: now }) => ({ now }) },
  selectors: { selectNow: ({ now }) => now },
});

export const { selectNow } = clockSlice.selectors;

const offsetIn = (cache) => cache.get('clock', 'offset') ?? 0;

export const readClock =
  () =>
  (_dispatch, _getState, { cache }) =>
    Date.now() + offsetIn(cache);

export const tick = () => (dispatch) => dispatch(clockSlice.actions.ticked(dispatch(readClock())));

/** `serverTime` was read at some moment between `askedAt` and now, by the phone's clock. */
export const setClock =
  ({ serverTime, askedAt }) =>
  (dispatch, _, { cache }) => {
    const byPhone = serverTime - offsetIn(cache);
    if (byPhone > askedAt - MINUTE && byPhone < Date.now() + MINUTE) return;
    cache.put('clock', 'offset', serverTime - Date.now());
    dispatch(tick());
  };
