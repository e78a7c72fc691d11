import { FieldValue } from 'firebase-admin/firestore';

import { defineCollection } from './collection.js';

/**
 * A member's blocks and live invitations in one document, so that Discover reads one however long
 * their history is, and so that invitations sent in parallel queue behind its lock.
 *
 * @typedef {object} Ties
 * @property {Record<string, true>} blocked
 * @property {Record<string, true>} blockedBy
 * @property {Record<string, { personId: string, state: 'sent' | 'received' | 'declined', until: number }>} invitations
 */
const collection = defineCollection('ties');

const put = (context, userId, group, key, value) =>
  collection.merge(context, userId, { [group]: { [key]: value || FieldValue.delete() } });

export default {
  remove: collection.remove,

  of: async (context, userId) => {
    const { blocked, blockedBy, invitations = {} } = (await collection.get(context, userId)) ?? {};
    const isLive = ({ until }) => until > context.now;
    return {
      isBlocked: (personId) => Boolean(blocked?.[personId] || blockedBy?.[personId]),
      invitations: Object.values(invitations).filter(isLive),
      endedInvitationIds: Object.keys(invitations).filter((id) => !isLive(invitations[id])),
    };
  },

  setBlock: (context, { blockerId, blockedId }, isBlocked) => {
    put(context, blockerId, 'blocked', blockedId, isBlocked);
    put(context, blockedId, 'blockedBy', blockerId, isBlocked);
  },

  setInvitation: (context, userId, invitationId, tie) =>
    put(context, userId, 'invitations', invitationId, tie),
};
