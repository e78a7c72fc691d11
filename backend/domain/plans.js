import * as z from 'zod';

import { TEXT } from './limits.js';
import { hasPremium } from './premium.js';
import { lineSchema, paragraphSchema } from './text.js';

/**
 * A plan as others see it. For a template, `id` and `kind` are both the template's id.
 *
 * @typedef {{ id: string, kind: string, title: string, description?: string }} Plan
 */

const DAYTIME = { weekday: ['15:00', '12:30', '10:00'], weekend: ['11:00', '15:00'] };
const OUTDOORS = { weekday: ['17:30', '12:30', '09:00'], weekend: ['11:00', '14:00', '17:00'] };
const EVENING = { weekday: ['19:00'], weekend: ['19:00'] };
const SHOWTIME = { weekday: ['19:30'], weekend: ['19:30'] };
const AFTER_WORK = { weekday: ['18:30'], weekend: ['15:00', '18:30'] };
const WEEKEND = { weekday: [], weekend: ['11:00', '13:00'] };

export const CUSTOM_KIND = 'custom';

/**
 * `times` are the hours that suit the plan, best first.
 * The Discover index stores a kind as its place in this list, so add new ones at the end.
 */
export const PLAN_KINDS = [
  [CUSTOM_KIND, 'Own ideas', 'a date', 'sparkles', 'Something that is not on the list', AFTER_WORK],
  ['coffee', 'Coffee', 'coffee', 'cafe', 'An hour and a good cup', DAYTIME],
  ['film', 'Film', 'a film', 'film', 'Then argue about the ending', SHOWTIME],
  ['walk', 'Walk', 'a walk', 'walk', 'Easy talk, side by side', OUTDOORS],
  ['outing', 'Weekend outing', 'a weekend outing', 'sunny', 'Tourists in your own town', WEEKEND],
  ['drinks', 'Drinks', 'drinks', 'wine', 'One round, maybe two', EVENING],
  ['dinner', 'Dinner', 'dinner', 'restaurant', 'A table for two', EVENING],
  ['brunch', 'Brunch', 'brunch', 'egg', 'A slow start to the day', WEEKEND],
  ['museum', 'Museum', 'a museum', 'color-palette', 'Always something to talk about', DAYTIME],
  ['music', 'Live music', 'live music', 'musical-notes', 'A small room and a band', SHOWTIME],
  ['comedy', 'Comedy', 'a comedy show', 'mic', 'See what makes them laugh', SHOWTIME],
  ['games', 'Games', 'games', 'dice', 'Bowling, pinball or a board', AFTER_WORK],
  ['books', 'Bookshop', 'a bookshop', 'book', 'Pick one for each other', DAYTIME],
  ['dessert', 'Dessert', 'dessert', 'ice-cream', 'Straight to the best part', AFTER_WORK],
].map(([id, title, phrase, icon, tagline, times]) => ({ id, title, phrase, icon, tagline, times }));

export const PLAN_TEMPLATES = PLAN_KINDS.filter(({ id }) => id !== CUSTOM_KIND);

export const planKind = (kind) => PLAN_KINDS.find(({ id }) => id === kind) ?? PLAN_KINDS[0];

/** The plan inside a sentence: "invites you to a film". */
export const planPhrase = (plan) =>
  plan.kind === CUSTOM_KIND ? `“${plan.title}”` : planKind(plan.kind).phrase;

/** @returns {Plan} */
export const toPlan = ({ id, templateId, customTitle, customDescription }) =>
  templateId
    ? { id: templateId, kind: templateId, title: planKind(templateId).title }
    : { id, kind: CUSTOM_KIND, title: customTitle, description: customDescription };

/** Custom plans are kept when Premium lapses, but nobody sees them. */
export const openPlansOf = (member, now) =>
  member.plans.filter(({ kind }) => kind !== CUSTOM_KIND || hasPremium(member, now));

export const planKindSchema = z.enum(PLAN_KINDS.map(({ id }) => id));
const templateIdSchema = planKindSchema.exclude([CUSTOM_KIND]);
export const planIdSchema = z.union([templateIdSchema, z.uuid()], 'Pick a plan.');

export const tickedPlansInput = z.strictObject({
  templateIds: z.array(templateIdSchema).max(PLAN_TEMPLATES.length),
});

export const customPlanRef = z.strictObject({ planId: z.uuid() });

export const customPlanInput = customPlanRef.extend({
  title: lineSchema(TEXT.planTitle),
  description: paragraphSchema(TEXT.planDescription),
});
