import { defineCollection, ownedBy } from './collection.js';

/** `{ userId, templateId, customTitle, customDescription, createdAt }`: a template or a custom plan. */
const collection = defineCollection('plans');

export default {
  ...collection,

  blank: ({ userId, templateId = null, id = `${userId}_${templateId}` }, now) => ({
    id,
    userId,
    templateId,
    customTitle: null,
    customDescription: null,
    createdAt: now,
  }),

  of: (context, userId) => collection.find(context, ownedBy(userId)),
};
