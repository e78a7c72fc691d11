import { Refusal } from '@sevenish/domain/refusal';

import { logFault } from '../context.js';

/** What a member hears when a provider fails. One that was never handed in has its own words. */
export const outageRefusal = (error, event, message) => {
  if (error instanceof Refusal) return error;
  logFault(event, error);
  return new Refusal('unavailable', message);
};
