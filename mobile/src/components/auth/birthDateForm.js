import { birthDateInput, birthDateProblem } from '@sevenish/domain/age';
import { plainCharacters } from '@sevenish/domain/text';
import { Info } from 'luxon';
import * as z from 'zod';

const MONTHS = Info.months('long', { locale: 'en' }).map((name) => name.toLowerCase());

const monthNumber = (typed) => {
  const start = typed.toLowerCase().replace(/\.$/, '');
  const named = start.length >= 3 ? MONTHS.findIndex((name) => name.startsWith(start)) : -1;
  return named < 0 ? typed : String(named + 1);
};

/** The three fields as YYYY-MM-DD. No Date is made, so no time zone can shift the day. */
export const toBirthDate = (fields) => {
  const [year, month, day] = [fields.year, fields.month, fields.day].map(plainCharacters);
  return `${year}-${monthNumber(month).padStart(2, '0')}-${day.replace(/(st|nd|rd|th|\.)$/i, '').padStart(2, '0')}`;
};

const problemWith = (fields, today) => {
  if (Object.values(fields).some((typed) => !typed.trim()))
    return 'Enter the month, the day and the year.';
  if (!/^\d{4}$/.test(plainCharacters(fields.year))) return 'Write the year with all four digits.';
  const birthDate = toBirthDate(fields);
  return (
    birthDateInput.safeParse({ birthDate }).error?.issues[0].message ??
    birthDateProblem(today, birthDate)
  );
};

export const birthDateFormSchema = (today) =>
  z.object({
    birthDate: z.custom().superRefine((fields, context) => {
      const problem = problemWith(fields, today);
      if (problem) context.addIssue(problem);
    }),
  });
