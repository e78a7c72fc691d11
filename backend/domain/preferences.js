import * as z from 'zod';

import { ageOn } from './age.js';
import { AGE } from './limits.js';

/** The Discover index stores a gender as its place here, so add new ones at the end. */
export const GENDERS = {
  woman: { one: 'Woman', many: 'Women' },
  man: { one: 'Man', many: 'Men' },
  nonbinary: { one: 'Non-binary', many: 'Non-binary people' },
};

export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
export const DAY_PARTS = ['morning', 'afternoon', 'evening'];
export const usualTime = (weekday, dayPart) => `${weekday} ${dayPart}`;
const USUAL_TIMES = WEEKDAYS.flatMap((day) => DAY_PARTS.map((part) => usualTime(day, part)));

const genderSchema = z.enum(Object.keys(GENDERS));
const AGE_HINT = `Enter an age from ${AGE.min} to ${AGE.max}.`;
const ageSchema = z.int(AGE_HINT).min(AGE.min, AGE_HINT).max(AGE.max, AGE_HINT).nullable();

export const NO_PREFERENCES = {
  gender: null,
  seeking: [],
  minAge: null,
  maxAge: null,
  usualTimes: [],
};

export const preferencesInput = z
  .strictObject({
    gender: genderSchema.nullable(),
    seeking: z.array(genderSchema).max(genderSchema.options.length),
    minAge: ageSchema,
    maxAge: ageSchema,
    usualTimes: z.array(z.enum(USUAL_TIMES)).max(USUAL_TIMES.length),
  })
  .refine(({ minAge, maxAge }) => !minAge || !maxAge || minAge <= maxAge, {
    path: ['maxAge'],
    error: 'The oldest age can’t be below the youngest.',
  });

const wantsToMeet = ({ seeking, minAge, maxAge }, other, today) => {
  if (seeking.length > 0 && !seeking.includes(other.gender)) return false;
  if (!minAge && !maxAge) return true;
  const age = ageOn(today, other.birthDate);
  return age >= (minAge ?? 0) && age <= (maxAge ?? Infinity);
};

export const areCompatible = (one, other, today) =>
  wantsToMeet(one, other, today) && wantsToMeet(other, one, today);
