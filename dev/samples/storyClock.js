import { AsyncLocalStorage } from 'node:async_hooks';

import { MINUTE } from '@sevenish/domain/durations';
import { inMetro, metroInstant } from '@sevenish/domain/metroTime';
import { WEEKDAYS } from '@sevenish/domain/preferences';

/** A clock that stands at `present`, but on which each of several stories can be at its own time. */
export const createStoryClock = (present) => {
  const storyTime = new AsyncLocalStorage();
  const today = inMetro(present);
  const daysUntil = (day) =>
    WEEKDAYS.includes(day) ? ((WEEKDAYS.indexOf(day) + 7 - today.weekday) % 7) + 1 : Number(day);

  return {
    now: () => storyTime.getStore() ?? present,
    at: (instant, work) => storyTime.run(instant, work),

    /** Reads "-2 18:30" (days from today), "Sat 11:00" (the next one) or "20 min ago". */
    instantOf: (words) => {
      if (words.endsWith('min ago')) return present - parseInt(words) * MINUTE;
      const [day, time] = words.split(' ');
      return metroInstant(today.plus({ days: daysUntil(day) }).toISODate(), time);
    },
  };
};
