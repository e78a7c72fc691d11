import * as z from 'zod';

import { MEETING } from './limits.js';
import { Refusal } from './refusal.js';

/**
 * @typedef {object} Meeting
 * @property {string} id The same as its invitation's.
 * @property {string[]} userIds A, who sent the invitation, then B.
 * @property {import('./plans.js').Plan} plan
 * @property {number} startsAt
 * @property {?string} placeId With placeName, placeArea, placeLat and placeLng.
 * @property {boolean} confirmedByA A's yes to this very time and place.
 * @property {boolean} confirmedByB
 * @property {'negotiating' | 'confirmed' | 'cancelled' | 'done'} status
 * @property {number} rescheduleCount
 * @property {?import('./proposals.js').Proposal} proposal New times, while a reschedule is open.
 * @property {?number} remindedFor The `startsAt` that the reminder went out for.
 * @property {?number} nudgedFor The same, for the nudge.
 */

export const meetingRef = z.strictObject({ meetingId: z.uuid() });

/** Names the time as well as the place, so that nobody agrees to what they did not see. */
export const placeChoiceInput = meetingRef.extend({
  placeId: z.string().max(100),
  startsAt: z.int(),
});

const WHY_STALE = {
  negotiating: 'This meeting has just changed. Take another look.',
  confirmed: 'This meeting has just changed. Take another look.',
  cancelled: 'This meeting was cancelled.',
  done: 'This meeting is over.',
};

export const UNCONFIRMED = { status: 'negotiating', confirmedByA: false, confirmedByB: false };

const confirmationField = (meeting, userId) =>
  meeting.userIds[0] === userId ? 'confirmedByA' : 'confirmedByB';

export const hasConfirmed = (meeting, userId) => meeting[confirmationField(meeting, userId)];
export const isUpcoming = ({ status }) => status === 'negotiating' || status === 'confirmed';
export const endOf = ({ startsAt }) => startsAt + MEETING.endsAfter;
export const rescheduleDeadline = ({ startsAt }) => startsAt - MEETING.rescheduleAnswerBefore;
export const keepOldTime = (meeting) => ({ ...meeting, status: 'confirmed', proposal: null });

/** The meeting as it stands at `now`, whether or not the job has run. */
export const meetingAt = (stored, now) => {
  if (!isUpcoming(stored)) return stored;
  const meeting =
    stored.proposal && now >= rescheduleDeadline(stored) ? keepOldTime(stored) : stored;
  if (now < endOf(meeting)) return meeting;
  return { ...meeting, status: meeting.status === 'confirmed' ? 'done' : 'cancelled' };
};

/** The meeting at `now`, refused unless it is still to come and `isAsSeen` by whoever acts on it. */
export const requireCurrent = (stored, now, isAsSeen = () => true) => {
  const meeting = meetingAt(stored, now);
  if (isUpcoming(meeting) && isAsSeen(meeting)) return meeting;
  const { status, startsAt, placeId, proposal } = meeting;
  throw new Refusal('conflict', WHY_STALE[status], {
    current: { status, startsAt, placeId, proposal },
  });
};

/** @returns {'answerTimes' | 'pickPlace' | 'confirmPlace' | null} What waits for this person. */
export const nextStepFor = (meeting, userId) => {
  if (meeting.status !== 'negotiating') return null;
  if (meeting.proposal) return meeting.proposal.byUserId === userId ? null : 'answerTimes';
  if (!meeting.placeId) return 'pickPlace';
  return hasConfirmed(meeting, userId) ? null : 'confirmPlace';
};

export const clashesWith = (slot, { startsAt }) => Math.abs(slot - startsAt) <= MEETING.clashWithin;

const placeFields = (place) => ({
  placeId: place?.id ?? null,
  placeName: place?.name ?? null,
  placeArea: place?.area ?? null,
  placeLat: place?.lat ?? null,
  placeLng: place?.lng ?? null,
});

/** @returns {Meeting} */
export const startMeeting = ({ id, userIds, plan }, startsAt) => ({
  id,
  userIds,
  plan,
  startsAt,
  ...placeFields(null),
  ...UNCONFIRMED,
  rescheduleCount: 0,
  proposal: null,
  remindedFor: null,
  nudgedFor: null,
});

const withConfirmation = (meeting, userId) => {
  const next = { ...meeting, [confirmationField(meeting, userId)]: true };
  return { ...next, status: next.confirmedByA && next.confirmedByB ? 'confirmed' : 'negotiating' };
};

// While new times are on the table the place is frozen, so that the old agreement can stand whole.
const isSetFor = (meeting, startsAt) => !meeting.proposal && meeting.startsAt === startsAt;

export const confirmPlace = (stored, { userId, placeId, startsAt }, now) => {
  const isAsSeen = (meeting) => isSetFor(meeting, startsAt) && meeting.placeId === placeId;
  return withConfirmation(requireCurrent(stored, now, isAsSeen), userId);
};

export const proposePlace = (stored, { userId, place, startsAt }, now) => {
  const meeting = requireCurrent(stored, now, (current) => isSetFor(current, startsAt));
  if (meeting.placeId === place.id) return withConfirmation(meeting, userId);
  if (meeting.status === 'confirmed' && now >= startsAt) {
    throw new Refusal('conflict', 'This meeting has started. Agree any change in the chat.');
  }
  return withConfirmation({ ...meeting, ...placeFields(place), ...UNCONFIRMED }, userId);
};

export const cancel = (stored, now) => ({
  ...requireCurrent(stored, now),
  status: 'cancelled',
  proposal: null,
});
