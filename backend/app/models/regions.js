import { FieldValue } from 'firebase-admin/firestore';

import { defineCollection } from './collection.js';
import { EVERYWHERE } from './regionBoxes.js';

/**
 * The Discover index: a directory that lists the regions, and a document for each. That holds its
 * `packed` entries and the `changes` since, which are written without reading, so that neighbours
 * never wait on each other. `leaverIds` names those who have left it since it was last packed.
 */
const collection = defineCollection('discoverIndex');

const DIRECTORY = 'directory';
const NO_CHANGES = { changes: {}, changeCount: 0 };

const idsOf = async (context, narrow) =>
  (await collection.find(context, (query) => narrow(query).select()))
    .map(({ id }) => id)
    .filter((id) => id !== DIRECTORY);

export default {
  /** @returns {Promise<import('./regionBoxes.js').Region[]>} */
  list: async (context) => (await collection.get(context, DIRECTORY))?.regions ?? [EVERYWHERE],
  saveList: (context, regions) => collection.save(context, { id: DIRECTORY, regions }),

  getMany: async (context, ids) =>
    (await collection.getMany(context, ids)).map((stored) => ({
      packed: Buffer.alloc(0),
      ...NO_CHANGES,
      ...stored,
    })),
  changeCountOf: async (context, id) =>
    (await collection.get(context, id, ['changeCount']))?.changeCount ?? 0,

  idsOf,
  leftBy: (userId) => (query) => query.where('leaverIds', 'array-contains', userId),

  save: (context, id, packed) => collection.save(context, { id, packed, ...NO_CHANGES }),
  remove: collection.remove,

  /** @param {Record<string, ?Buffer>} changes Each member's new entry, or null when they have left. */
  addChanges: (context, id, changes) => {
    const memberIds = Object.keys(changes);
    const leaverIds = memberIds.filter((memberId) => !changes[memberId]);
    collection.merge(context, id, {
      changes,
      changeCount: FieldValue.increment(memberIds.length),
      ...(leaverIds.length > 0 && { leaverIds: FieldValue.arrayUnion(...leaverIds) }),
    });
  },
};
