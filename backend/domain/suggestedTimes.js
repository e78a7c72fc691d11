import { HOUR } from './durations.js';
import { INVITATION } from './limits.js';
import { clashesWith } from './meetings.js';
import { metroDays, metroInstant } from './metroTime.js';
import { planKind } from './plans.js';
import { usualTime, WEEKDAYS } from './preferences.js';

const TIME_TO_ANSWER = 4 * HOUR;
const SATURDAY = 6;

const dayPartOf = (time) => {
  if (time < '12:00') return 'morning';
  return time < '17:00' ? 'afternoon' : 'evening';
};

const isUsuallyFree = (usualTimes, when) => usualTimes.length === 0 || usualTimes.includes(when);

/**
 * Three times on different days that suit the plan, as soon as can be. Times when both are usually
 * free come first, then the sender's own.
 *
 * @param {{ kind: string, mine: string[], theirs: string[], myMeetings: { startsAt: number }[] }} wish
 */
export const suggestTimes = ({ kind, mine, theirs, myMeetings }, now) => {
  const { weekday, weekend } = planKind(kind).times;
  const candidates = metroDays(now, INVITATION.maxDaysAhead)
    .flatMap((day) =>
      (day.weekday >= SATURDAY ? weekend : weekday).map((time) => {
        const when = usualTime(WEEKDAYS[day.weekday - 1], dayPartOf(time));
        const fit = 2 * isUsuallyFree(mine, when) + isUsuallyFree(theirs, when);
        return { date: day.toISODate(), time, fit };
      }),
    )
    .sort((one, other) => other.fit - one.fit);

  const slotByDate = new Map();
  for (const { date, time } of candidates) {
    if (slotByDate.size === INVITATION.maxSlots) break;
    if (slotByDate.has(date)) continue;
    const slot = metroInstant(date, time);
    const isTaken = myMeetings.some((meeting) => clashesWith(slot, meeting));
    if (slot >= now + TIME_TO_ANSWER && !isTaken) slotByDate.set(date, slot);
  }
  return [...slotByDate.values()].sort((a, b) => a - b);
};
