import { Refusal } from '@sevenish/domain/refusal';

import { setClock } from './clock';
import { connectionChanged, selectIsOnline } from './connection';

export const requireOnline = (state) => {
  if (!selectIsOnline(state)) {
    throw new Refusal('offline', 'You’re offline. Try again when you have a connection.');
  }
};

/** Calls "feature.action" on the server. */
export const call =
  (name, input, wait) =>
  async (dispatch, getState, { server }) => {
    requireOnline(getState());
    const [feature, action] = name.split('.');
    const askedAt = Date.now();
    try {
      const { result, serverTime } = await server.call(feature, { action, input }, wait);
      dispatch(connectionChanged({ isAnswering: true }));
      dispatch(setClock({ serverTime, askedAt }));
      return result;
    } catch (refusal) {
      dispatch(connectionChanged({ isAnswering: refusal.reason !== 'noAnswer' }));
      throw refusal;
    }
  };

/** A thrown error as plain data for the store: `{ reason, message, fields? }`. */
export const toFailure = (error, { reportCrash }) => {
  if (error instanceof Refusal)
    return { ...error.details, reason: error.reason, message: error.message };
  reportCrash(error);
  return { reason: 'unavailable', message: 'Something went wrong. Please try again.' };
};
