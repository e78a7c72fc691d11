import * as z from 'zod';

import { AGE } from './limits.js';

export const birthDateInput = z.strictObject({
  birthDate: z.iso.date('That day isn’t in the calendar. Check the month and the day.'),
});

/** Both are YYYY-MM-DD. Compared as text, a 29 February birthday falls on 1 March in other years. */
export const ageOn = (today, birthDate) =>
  today.slice(0, 4) - birthDate.slice(0, 4) - (today.slice(5) < birthDate.slice(5) ? 1 : 0);

export const isAdultOn = (today, birthDate) => ageOn(today, birthDate) >= AGE.min;

export const birthDateProblem = (today, birthDate) => {
  if (birthDate > today) return 'That date is in the future. Check the year.';
  if (ageOn(today, birthDate) > AGE.max) return 'That’s too long ago. Check the year.';
  return null;
};
