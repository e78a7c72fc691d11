import { randomUUID } from 'node:crypto';

import meetings from '@sevenish/backend/app/models/meetings.js';
import { MINUTE } from '@sevenish/domain/durations';
import { Timestamp } from 'firebase-admin/firestore';

import { drawPortrait, drawScenery } from './portraits.js';
import { stepsOn } from './steps.js';

const BETWEEN_MESSAGES = 3 * MINUTE;

/**
 * What one member of a pair can do in a story. Each deed is given the `actor`, the `other` and all
 * that the story's earlier deeds returned.
 */
export const deedsOn = ({ backend, clock }) => {
  const steps = stepsOn(backend);
  const reads = ({ actor, other }) => actor.call('chats.markRead', { personId: other.id });
  const upload = async (actor, file) => {
    const photoId = randomUUID();
    await actor.call('photos.upload', { photoId, base64: file.toString('base64') });
    return { photoId };
  };

  return {
    invites: async ({ actor, other }, planId, times, note) => {
      const slots = times.map(clock.instantOf);
      return { slots, answer: await steps.invite(actor, other, { planId, slots, note }) };
    },
    counters: async ({ actor, answer }, times) => {
      const slots = times.map(clock.instantOf);
      return { slots, answer: await steps.counter(actor, answer, slots) };
    },
    accepts: async ({ actor, answer, slots: [slot] }) => {
      const { meetingId } = await actor.call('invitations.accept', { ...answer, slot });
      return { meetingId, startsAt: slot };
    },
    declines: ({ actor, answer }) => actor.call('invitations.decline', answer),
    withdraws: ({ actor, answer }) => actor.call('invitations.withdraw', answer),

    proposesPlace: async ({ actor, meetingId, startsAt }) => {
      const { suggestedPlaceIds } = await meetings.get(backend.context(), meetingId);
      const choice = { meetingId, startsAt, placeId: suggestedPlaceIds[0] };
      await actor.call('meetings.proposePlace', choice);
      return { choice };
    },
    confirmsPlace: ({ actor, choice }) => actor.call('meetings.confirmPlace', choice),
    reschedules: ({ actor, meetingId }, times) =>
      actor.call('meetings.reschedule', {
        meetingId,
        requestId: randomUUID(),
        slots: times.map(clock.instantOf),
      }),
    cancels: ({ actor, meetingId }) => actor.call('meetings.cancel', { meetingId }),

    opensChat: ({ actor, other }) => actor.call('chats.open', { personId: other.id }),
    /** The two take turns, the actor first. The last line stays unread. */
    says: async ({ actor, other }, ...lines) => {
      for (const [turn, line] of lines.entries()) {
        const [from, to] = turn % 2 === 0 ? [actor, other] : [other, actor];
        await clock.at(clock.now() + turn * BETWEEN_MESSAGES, async () => {
          if (turn > 0) await reads({ actor: from, other: to });
          await steps.say(from, to, line, { sentAt: Timestamp.fromMillis(clock.now()) });
        });
      }
    },
    reads,
    readsActivity: ({ actor }) => actor.call('notifications.markRead'),

    uploadsPortrait: async ({ actor }, take) => upload(actor, await drawPortrait(actor.look, take)),
    uploadsScenery: async ({ actor }) => upload(actor, await drawScenery()),
    approvesPhoto: ({ actor, photoId }) => actor.call('moderation.approvePhoto', { photoId }),
    rejectsPhoto: ({ actor, photoId }, reason) =>
      actor.call('moderation.rejectPhoto', { photoId, reason }),

    blocks: ({ actor, other }) => actor.call('safety.block', { personId: other.id }),
    reports: ({ actor, other }, reason, text) =>
      actor.call('safety.report', {
        requestId: randomUUID(),
        personId: other.id,
        reason,
        text,
        alsoBlock: false,
      }),
    suspends: ({ actor, other }, reason) =>
      actor.call('moderation.suspend', { personId: other.id, reason }),
  };
};
