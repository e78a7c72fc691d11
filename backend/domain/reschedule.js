import * as z from 'zod';

import { MEETING } from './limits.js';
import { keepOldTime, meetingRef, requireCurrent, UNCONFIRMED } from './meetings.js';
import {
  makeProposal,
  offerFields,
  requireAuthor,
  requireOpenSlot,
  requireRecipient,
} from './proposals.js';
import { fieldRefusal, Refusal } from './refusal.js';
import { describeWait } from './words.js';

export const rescheduleInput = meetingRef.extend(offerFields);
export const rescheduleAnswerInput = meetingRef.extend({ proposalId: z.uuid() });
export const acceptRescheduleInput = rescheduleAnswerInput.extend({ slot: z.int() });
export const counterRescheduleInput = rescheduleAnswerInput.extend(offerFields);

export const rescheduleProblem = (meeting, now) => {
  if (meeting.status !== 'confirmed') return 'Only a confirmed meeting can be moved.';
  if (meeting.startsAt - now < MEETING.rescheduleNotice) {
    return `A meeting can be moved until ${describeWait(MEETING.rescheduleNotice)} before it starts.`;
  }
  if (meeting.rescheduleCount >= MEETING.maxReschedules) {
    return `A meeting can be moved ${MEETING.maxReschedules} times at most.`;
  }
  return null;
};

const withNewTimes = (meeting, offer, now) => {
  if (offer.slots.includes(meeting.startsAt)) {
    throw fieldRefusal('slots', 'That’s the time you already have. Pick another.');
  }
  return { ...meeting, status: 'negotiating', proposal: makeProposal(offer, now) };
};

const answering = (stored, { userId, proposalId }, now, requireRole) => {
  const meeting = requireCurrent(stored, now, ({ proposal }) => proposal?.id === proposalId);
  requireRole(meeting.proposal, userId);
  return meeting;
};

export const request = (stored, offer, now) => {
  const meeting = requireCurrent(stored, now);
  const problem = rescheduleProblem(meeting, now);
  if (problem) throw new Refusal('conflict', problem);
  return { ...withNewTimes(meeting, offer, now), rescheduleCount: meeting.rescheduleCount + 1 };
};

export const accept = (stored, answer, now) => {
  const meeting = answering(stored, answer, now, requireRecipient);
  requireOpenSlot(meeting.proposal, answer.slot, now);
  return { ...meeting, ...UNCONFIRMED, startsAt: answer.slot, proposal: null };
};

export const counter = (stored, answer, now) =>
  withNewTimes(answering(stored, answer, now, requireRecipient), answer, now);

export const decline = (stored, answer, now) =>
  keepOldTime(answering(stored, answer, now, requireRecipient));

export const withdraw = (stored, answer, now) =>
  keepOldTime(answering(stored, answer, now, requireAuthor));
