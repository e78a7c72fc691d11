import * as z from 'zod';

import { DAY } from './durations.js';
import { INVITATION } from './limits.js';
import { fieldRefusal, Refusal } from './refusal.js';

/**
 * One person's offer of times, in an invitation or a reschedule.
 *
 * @typedef {{ id: string, byUserId: string, slots: number[], createdAt: number }} Proposal
 */

/** The app repeats `requestId` in a retry, so that sending twice proposes once. */
export const offerFields = {
  requestId: z.uuid(),
  slots: z
    .array(z.int())
    .min(1, 'Pick at least one time.')
    .max(INVITATION.maxSlots, `Pick up to ${INVITATION.maxSlots} times.`)
    .refine((slots) => new Set(slots).size === slots.length, 'Pick each time only once.'),
};

export const slotProblem = (slot, now) => {
  if (slot <= now) return 'One of these times has passed. Remove it or pick another.';
  if (slot > now + INVITATION.maxDaysAhead * DAY) {
    return `Pick times within the next ${INVITATION.maxDaysAhead} days.`;
  }
  return null;
};

/** @returns {Proposal} */
export const makeProposal = ({ requestId, userId, slots }, now) => {
  const problem = slots.map((slot) => slotProblem(slot, now)).find(Boolean);
  if (problem) throw fieldRefusal('slots', problem);
  return {
    id: requestId,
    byUserId: userId,
    slots: [...slots].sort((a, b) => a - b),
    createdAt: now,
  };
};

export const requireRecipient = (proposal, userId) => {
  if (proposal.byUserId === userId) throw new Refusal('forbidden', 'It’s their turn to answer.');
};

export const requireAuthor = (proposal, userId) => {
  if (proposal.byUserId !== userId) {
    throw new Refusal('forbidden', 'Only the person who suggested these times can withdraw them.');
  }
};

export const requireOpenSlot = (proposal, slot, now) => {
  if (!proposal.slots.includes(slot)) throw fieldRefusal('slot', 'Pick one of the offered times.');
  if (slot <= now) throw fieldRefusal('slot', 'That time has passed. Pick or propose another.');
};
