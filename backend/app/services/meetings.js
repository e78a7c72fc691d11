import * as rules from '@sevenish/domain/meetings';
import { partnerIn } from '@sevenish/domain/pair';
import { findPlace, suggestPlaces } from '@sevenish/domain/places';
import { fieldRefusal, Refusal } from '@sevenish/domain/refusal';
import { catchUp, nextDueAt } from '@sevenish/domain/reminders';

import { notify } from './notifications.js';
import { requireActive } from './people.js';
import { spendOwn } from './rates.js';
import { dueBy } from '../models/collection.js';
import listings from '../models/listings.js';
import meetings from '../models/meetings.js';

export const saveMeeting = (context, meeting) =>
  meetings.save(context, {
    ...meeting,
    isUpcoming: rules.isUpcoming(meeting),
    dueAt: nextDueAt(meeting),
  });

const tell = (context, meeting, userId, kind) =>
  notify(context, { userId, kind, targetId: meeting.id, actorId: partnerIn(meeting, userId) });

export const readOwnMeeting = async (context, meetingId) => {
  const meeting = await meetings.get(context, meetingId);
  if (!meeting?.visibleTo.includes(context.caller.id)) {
    throw new Refusal('gone', 'This meeting isn’t available any more.');
  }
  if (meeting.isUpcoming) await requireActive(context, partnerIn(meeting, context.caller.id));
  return meeting;
};

export const saveAndTellPartner = (context, meeting, kind) => {
  saveMeeting(context, meeting);
  return tell(context, meeting, partnerIn(meeting, context.caller.id), kind);
};

export const createMeeting = async (context, invitation, startsAt) => {
  // Chosen once: suggestions that followed one person's moves would close in on the other's home.
  const homes = await listings.getMany(context, invitation.userIds);
  saveMeeting(context, {
    ...rules.startMeeting(invitation, startsAt),
    suggestedPlaceIds: suggestPlaces(invitation.plan.kind, homes).map(({ id }) => id),
    pairId: invitation.pairId,
    visibleTo: invitation.userIds,
  });
};

const choosePlace =
  (rule) =>
  async (context, { meetingId, placeId, startsAt }) => {
    const userId = context.caller.id;
    const stored = await readOwnMeeting(context, meetingId);
    const isCurrentPlace = stored.placeId === placeId;
    const place = isCurrentPlace ? { id: placeId } : findPlace(placeId);
    if (!place) throw fieldRefusal('placeId', 'Pick a place from the list.');

    const meeting = rule(stored, { userId, place, placeId, startsAt }, context.now);
    if (isCurrentPlace && rules.hasConfirmed(stored, userId)) return;
    if (!isCurrentPlace) await spendOwn(context, 'proposals');
    await saveAndTellPartner(
      context,
      meeting,
      meeting.status === 'confirmed' ? 'meetingConfirmed' : 'placeProposed',
    );
  };

export const proposePlace = choosePlace(rules.proposePlace);
export const confirmPlace = choosePlace(rules.confirmPlace);

export const cancelMeeting = async (context, { meetingId }) => {
  const stored = await readOwnMeeting(context, meetingId);
  if (stored.status === 'cancelled') return;
  await saveAndTellPartner(context, rules.cancel(stored, context.now), 'meetingCancelled');
};

/**
 * The meeting once `leaverId` is out of it, through a block, a suspension or a deletion.
 * If it was still to come, the other person is told, with no name, so that they do not turn up.
 */
export const callOff = async (context, stored, leaverId) => {
  const meeting = rules.meetingAt(stored, context.now);
  if (!rules.isUpcoming(meeting)) return { meeting };
  await notify(context, {
    userId: partnerIn(meeting, leaverId),
    kind: 'meetingCancelled',
    targetId: meeting.id,
  });
  return { meeting: rules.cancel(meeting, context.now) };
};

export const advanceMeetings = (context) =>
  meetings.changeEach(context, dueBy(context.now), async (inside, stored) => {
    const { meeting, owed } = catchUp(stored, inside.now);
    saveMeeting(inside, meeting);
    if (owed)
      await Promise.all(meeting.userIds.map((userId) => tell(inside, meeting, userId, owed)));
  });
