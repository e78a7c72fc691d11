import { randomUUID } from 'node:crypto';

import { defineCollection, ownedBy } from './collection.js';

/**
 * @typedef {object} Photo
 * @property {string} userId
 * @property {string} storageKey The large copy, in the MediaStore.
 * @property {string} smallKey
 * @property {number} order
 * @property {'pending' | 'approved' | 'rejected'} status
 * @property {?string} rejectReason
 * @property {number} createdAt
 */
const collection = defineCollection('photos');

export default {
  ...collection,

  of: async (context, userId) => {
    const photos = await collection.find(context, ownedBy(userId));
    return photos.sort((one, other) => one.order - other.order);
  },

  blank: (fields, now) => ({ ...fields, status: 'pending', rejectReason: null, createdAt: now }),

  /** Random, so that one photo's address tells nothing of another's. */
  newKeys: () => ({ storageKey: `${randomUUID()}.jpg`, smallKey: `${randomUUID()}.jpg` }),
  keysOf: ({ storageKey, smallKey }) => [storageKey, smallKey],
  waiting: (query) => query.where('status', '==', 'pending').orderBy('createdAt'),
};
