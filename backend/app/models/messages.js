import { defineCollection } from './collection.js';

/**
 * @typedef {object} Message
 * @property {string} clientId Made by the sender's app. A retry repeats it.
 * @property {string} senderId
 * @property {string} body
 * @property {import('firebase-admin/firestore').Timestamp} sentAt A timestamp, so that the rules can check it.
 * @property {?number} readAt
 * @property {true} [isAnnounced] Set once it has been counted and notified.
 */
export default {
  in: (conversationId) => defineCollection(`conversations/${conversationId}/messages`),

  unreadFrom: (senderId) => (query) =>
    query.where('senderId', '==', senderId).where('readAt', '==', null),
  copiesOf:
    ({ senderId, clientId }) =>
    (query) =>
      query.where('senderId', '==', senderId).where('clientId', '==', clientId),
  latest: (count) => (query) => query.orderBy('sentAt', 'desc').limit(count),

  quote: ({ senderId, body, sentAt }) => ({ senderId, body, sentAt: sentAt.toMillis() }),
};
