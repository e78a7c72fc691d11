import { DISCOVER } from '@sevenish/domain/limits';

import { defineCollection } from './collection.js';

/**
 * One document for each member, which their app writes:
 * `{ people: { [id]: skippedAt }, skippedUserId }`, where the last names the entry that was added.
 */
const collection = defineCollection('skips');

export default {
  ...collection,
  idsOnly: (query) => query.select(),

  /** When each person was skipped, for the skips that are still in force. */
  of: async (context, userId) => {
    const { people = {} } = (await collection.get(context, userId)) ?? {};
    return new Map(
      Object.entries(people).filter(([, skippedAt]) => context.now - skippedAt < DISCOVER.skipFor),
    );
  },
};
