import { randomUUID } from 'node:crypto';

import meetings from '@sevenish/backend/app/models/meetings.js';
import { pairIdOf } from '@sevenish/domain/pair';
import { FieldValue } from 'firebase-admin/firestore';

/** The steps of a date, taken through the backend's own actions by members from `addMember`. */
export const stepsOn = (backend) => {
  /** @returns What an answer to it has to name. */
  const invite = async (from, to, { planId = 'coffee', slots, note = '' }) => {
    const requestId = randomUUID();
    const { invitationId } = await from.call('invitations.send', {
      requestId,
      personId: to.id,
      planId,
      slots,
      note,
    });
    return { invitationId, proposalId: requestId };
  };

  const counter = async (member, answer, slots) => {
    const requestId = randomUUID();
    await member.call('invitations.counter', { ...answer, requestId, slots });
    return { ...answer, proposalId: requestId };
  };

  /** @returns A choice of place for the new meeting: the first that was suggested. */
  const agree = async (from, to, { startsAt, ...invitation }) => {
    const answer = await invite(from, to, { ...invitation, slots: [startsAt] });
    const { meetingId } = await to.call('invitations.accept', { ...answer, slot: startsAt });
    const { suggestedPlaceIds } = await meetings.get(backend.context(), meetingId);
    return { meetingId, startsAt, placeId: suggestedPlaceIds[0] };
  };

  const confirm = async (from, to, invitation) => {
    const choice = await agree(from, to, invitation);
    await to.call('meetings.proposePlace', choice);
    await from.call('meetings.confirmPlace', choice);
    return choice;
  };

  /** Writes a message as the app would, and returns the event for its trigger. */
  const write = async (
    from,
    to,
    body,
    { sentAt = FieldValue.serverTimestamp(), clientId = randomUUID() } = {},
  ) => {
    const conversationId = pairIdOf(from.id, to.id);
    const { id: messageId } = await backend.firestore
      .collection(`conversations/${conversationId}/messages`)
      .add({ clientId, senderId: from.id, body, sentAt, readAt: null });
    return { params: { conversationId, messageId } };
  };

  /** The same, where no emulator runs the trigger. */
  const say = async (...message) => {
    const event = await write(...message);
    await backend.functions.onMessageSent.run(event);
    return event;
  };

  return { invite, counter, agree, confirm, write, say };
};
