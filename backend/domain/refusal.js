/**
 * A "no" that the member is meant to read. Any other error is a fault, and never reaches a screen.
 *
 * @typedef {'invalid' | 'signedOut' | 'forbidden' | 'gone' | 'conflict' | 'wait' | 'premium' | 'unavailable'} Reason
 */
export class Refusal extends Error {
  /**
   * @param {Reason} reason
   * @param {string} message
   * @param {{ fields?: Record<string, string>, retryAfter?: number, current?: object }} [details]
   */
  constructor(reason, message, details = {}) {
    super(message);
    this.name = 'Refusal';
    this.reason = reason;
    this.details = details;
  }
}

export const fieldRefusal = (field, message) =>
  new Refusal('invalid', message, { fields: { [field]: message } });

/** One answer for blocked, hidden, suspended, deleted and not a match, so that none can be told apart. */
export const personGone = () => new Refusal('gone', 'This person isn’t available any more.');
