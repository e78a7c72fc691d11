import { defineCollection, ownedBy } from './collection.js';

/** `{ userId, kind, targetId, actorId, reason, createdAt, readAt }`. It holds no name and no words. */
export default {
  ...defineCollection('notifications'),

  /** News of one kind about one thing replaces the older, so a busy chat is one row of Activity. */
  idOf: ({ userId, kind, targetId }) => `${userId}_${kind}_${targetId}`,
  unreadOf: (userId) => (query) => ownedBy(userId)(query).where('readAt', '==', null),
  between: (userId, actorId) => (query) => ownedBy(userId)(query).where('actorId', '==', actorId),
};
