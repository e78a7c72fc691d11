import { defineCollection } from './collection.js';

/** `{ blockerId, blockedId, blockedName, createdAt }`. The name is for the blocker's own list. */
export default {
  ...defineCollection('blocks'),
  idOf: ({ blockerId, blockedId }) => `${blockerId}_${blockedId}`,
};
