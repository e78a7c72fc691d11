import { DAY, HOUR, MINUTE, SECOND } from './durations.js';

export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Rounds up, so that trying again after the stated wait works. */
export const describeWait = (wait) => {
  if (wait <= MINUTE) return countOf(Math.ceil(wait / SECOND), 'second');
  if (wait <= HOUR) return countOf(Math.ceil(wait / MINUTE), 'minute');
  if (wait <= DAY) return countOf(Math.ceil(wait / HOUR), 'hour');
  return countOf(Math.ceil(wait / DAY), 'day');
};
