import { DateTime } from 'luxon';

import metro from './metro/area.js';

const IN_METRO = { zone: metro.zone, locale: metro.locale };

/** An instant, in milliseconds, as the metro's clocks show it. */
export const inMetro = (instant) => DateTime.fromMillis(instant, IN_METRO);

/** The metro's calendar date at an instant, as YYYY-MM-DD. */
export const metroDate = (instant) => inMetro(instant).toISODate();

/**
 * When the metro's clocks show `time` (HH:mm) on `date`. Null if they never do, as in the hour that
 * they skip in spring; the first time, in the hour that they repeat in autumn.
 */
export const metroInstant = (date, time) => {
  const moment = DateTime.fromISO(`${date}T${time}`, IN_METRO);
  if (!moment.toISOTime()?.startsWith(time)) return null;
  return DateTime.min(...moment.getPossibleOffsets()).toMillis();
};

/** Today and the days after it. They are calendar days, so none is 23 or 25 hours long. */
export const metroDays = (now, count) => {
  const today = DateTime.fromISO(metroDate(now), { ...IN_METRO, zone: 'utc' });
  return Array.from({ length: count }, (_, days) => today.plus({ days }));
};
