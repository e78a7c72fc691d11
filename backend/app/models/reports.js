import { defineCollection } from './collection.js';

/** `{ reporterId, reportedId, reason, text, messages, isUrgent, status, createdAt }` */
export default {
  ...defineCollection('reports'),
  waiting: (query) =>
    query.where('status', '==', 'open').orderBy('isUrgent', 'desc').orderBy('createdAt'),
  openAbout: (userId) => (query) =>
    query.where('status', '==', 'open').where('reportedId', '==', userId),
  latestAbout: (userId, count) => (query) =>
    query.where('reportedId', '==', userId).orderBy('createdAt', 'desc').limit(count),
};
