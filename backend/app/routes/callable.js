import { Refusal } from '@sevenish/domain/refusal';
import { HttpsError, onCall } from 'firebase-functions/https';

import { logFault } from '../context.js';

const STATUS_FOR = {
  invalid: 'invalid-argument',
  signedOut: 'unauthenticated',
  forbidden: 'permission-denied',
  gone: 'not-found',
  conflict: 'failed-precondition',
  wait: 'resource-exhausted',
  premium: 'permission-denied',
  unavailable: 'unavailable',
};

// Google's front end appends the address that it saw. What stands before that, the caller wrote.
const addressOf = ({ headers, ip }) =>
  headers['x-forwarded-for']?.split(',').at(-1).trim() ?? ip ?? '';

/** A callable function, whose refusals reach the app in words and whose faults do not. */
export const callable = (options, handle) =>
  onCall(options, async ({ data, auth, rawRequest }) => {
    try {
      return await handle({ data, auth, address: addressOf(rawRequest) });
    } catch (error) {
      if (error instanceof Refusal) {
        const { reason, message, details } = error;
        throw new HttpsError(STATUS_FOR[reason], message, { reason, message, ...details });
      }
      logFault('A call failed', error);
      throw new HttpsError('internal', 'Something went wrong on our side.', { isFault: true });
    }
  });
