import { randomUUID } from 'node:crypto';

import { defineCollection, having } from './collection.js';

/**
 * @typedef {object} User
 * @property {string} id Also the Firebase Auth uid.
 * @property {string} contact
 * @property {?string} birthDate
 * @property {boolean} isAdult
 * @property {boolean} isSetUp
 * @property {'member' | 'moderator'} role
 * @property {'active' | 'suspended' | 'deleted'} status
 * @property {?string} suspensionReason
 * @property {boolean} isPremium
 * @property {?number} premiumUntil
 * @property {string[]} mutedKinds
 * @property {number} peopleRevision Rises to tell an open app that it may be showing someone who has gone.
 */
const collection = defineCollection('users');

export default {
  ...collection,

  blank: (contact, now) => ({
    id: randomUUID(),
    contact,
    birthDate: null,
    isAdult: false,
    isSetUp: false,
    role: 'member',
    status: 'active',
    suspensionReason: null,
    isPremium: false,
    premiumUntil: null,
    mutedKinds: [],
    peopleRevision: 0,
    // Welcome says that going on accepts the terms and the privacy notice.
    termsAcceptedAt: now,
    createdAt: now,
  }),

  findByContact: async (context, contact) => {
    const [user] = await collection.find(context, having('contact', contact));
    return user ?? null;
  },

  lapsedBy: (now) => (query) =>
    query.where('isPremium', '==', true).where('premiumUntil', '<=', now),
};
