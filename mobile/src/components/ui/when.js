import { MINUTE } from '@sevenish/domain/durations';
import { inMetro } from '@sevenish/domain/metroTime';
import { DateTime } from 'luxon';

const WEEK_DAYS = 7;

const format = (options) => (instant) => inMetro(instant).toLocaleString(options);

export const formatDay = format({ weekday: 'long', month: 'short', day: 'numeric' });
export const formatShortDay = format({ weekday: 'short', month: 'short', day: 'numeric' });
export const formatDate = format(DateTime.DATE_FULL);

/** Always the metro's time, with the zone named when the phone's clock would show another. */
export const formatTime = (instant) => {
  const isPhoneElsewhere = inMetro(instant).offset !== -new Date(instant).getTimezoneOffset();
  return inMetro(instant).toLocaleString({
    ...DateTime.TIME_SIMPLE,
    ...(isPhoneElsewhere && { timeZoneName: 'short' }),
  });
};

export const formatSlot = (instant) => `${formatShortDay(instant)} · ${formatTime(instant)}`;

/** Calendar days from today: 1 for tomorrow, −1 for yesterday. */
export const daysUntil = (instant, now) =>
  Math.round(inMetro(instant).startOf('day').diff(inMetro(now).startOf('day')).as('days'));

export const isWithinAWeek = (instant, now) => Math.abs(daysUntil(instant, now)) < WEEK_DAYS;

/** "today", "tomorrow", "yesterday", a weekday within a week, and otherwise the date. */
export const nameDay = (instant, now) =>
  ['yesterday', 'today', 'tomorrow'][daysUntil(instant, now) + 1] ??
  format(isWithinAWeek(instant, now) ? { weekday: 'long' } : { month: 'short', day: 'numeric' })(
    instant,
  );

export const formatCountdown = (instant, now) => {
  if (instant <= now) return 'now';
  const days = daysUntil(instant, now);
  return days <= 1 ? nameDay(instant, now) : `in ${days} days`;
};

export const capitalise = (words) => words[0].toUpperCase() + words.slice(1);

/** When something happened, as short as a list needs it. */
export const formatPast = (instant, now) => {
  if (now - instant < MINUTE) return 'Just now';
  return daysUntil(instant, now) === 0 ? formatTime(instant) : capitalise(nameDay(instant, now));
};
