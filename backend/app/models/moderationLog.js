import { randomUUID } from 'node:crypto';

import { defineCollection } from './collection.js';

const collection = defineCollection('moderationLog');

export default {
  ...collection,
  newestFirst: (query) => query.orderBy('createdAt', 'desc'),
  concernsReport: ({ decision }) => decision.startsWith('report'),

  add: (context, decision, subjectId, reason = null) =>
    collection.save(context, {
      id: randomUUID(),
      moderatorId: context.caller.id,
      decision,
      subjectId,
      reason,
      createdAt: context.now,
    }),
};
