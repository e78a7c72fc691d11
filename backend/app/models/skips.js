import { DISCOVER } from '@sevenish/domain/limits';

import { defineCollection } from './collection.js';

/**
 * One document for each member, which their app writes:
 * `{ people: { [id]: skippedAt }, skippedUserId }`, where the last names the entry that was added.
 */
const collection = defineCollection('skips');

const inForce = (record, now) =>
  Object.entries(record?.people ?? {}).filter(
    ([, skippedAt]) => now - skippedAt < DISCOVER.skipFor,
  );

export default {
  ...collection,
  inForce,
  of: async (context, userId) =>
    new Map(inForce(await collection.get(context, userId), context.now)),
};
