import { FieldValue } from 'firebase-admin/firestore';

import { defineCollection } from './collection.js';

/**
 * The Discover index. The directory lists the regions, which are boxes of grid cells. A third side,
 * the lot, lets even one crowded cell be split. A region's document holds its `packed` entries and
 * the `changes` since, which are written without reading, so that neighbours never wait on each other.
 *
 * @typedef {{ id: string, row: number[], column: number[], lot: number[] }} Region Sides are [first, last].
 */
const collection = defineCollection('discoverIndex');

const DIRECTORY = 'directory';
const EVERYWHERE = { id: 'r', row: [-2000, 2000], column: [-2000, 2000], lot: [0, 255] };

export default {
  list: async (context) => (await collection.get(context, DIRECTORY))?.regions ?? [EVERYWHERE],
  saveList: (context, regions) => collection.save(context, { id: DIRECTORY, regions }),

  get: async (context, id) => ({
    packed: Buffer.alloc(0),
    changes: {},
    changeCount: 0,
    ...(await collection.get(context, id)),
  }),
  changeCountOf: async (context, id) =>
    (await collection.get(context, id, ['changeCount']))?.changeCount ?? 0,

  save: (context, id, packed) =>
    collection.save(context, { id, packed, changes: {}, changeCount: 0 }),
  remove: collection.remove,

  /** @param {Record<string, ?Buffer>} changes Each member's new entry, or null when they have left. */
  addChanges: (context, id, changes) =>
    collection.merge(context, id, {
      changes,
      changeCount: FieldValue.increment(Object.keys(changes).length),
    }),
};
