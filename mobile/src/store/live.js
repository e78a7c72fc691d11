import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { PAGE_SIZE } from '@sevenish/domain/limits';

import { api } from './api';
import { requireOnline } from './calls';
import { selectUserId } from './session';

export const ownedBy = (userId) => ['userId', '==', userId];
export const shownTo = (userId) => ['visibleTo', 'array-contains', userId];

const cacheIdOf = (arg) => JSON.stringify(arg ?? null);

export const dropCopies = (cache, endpointNames, arg) =>
  endpointNames.forEach((name) => cache.put(name, cacheIdOf(arg), null));

/**
 * An endpoint that follows Firestore for as long as a screen uses it. It starts from the copy that
 * the phone has saved, so it shows at once, and with no connection.
 *
 * @param {(userId: string, arg: any) => import('../services/database').Source} sourceOf
 * @param {object} [options]
 * @param {number} [options.room] For how many arguments a copy is kept. Of a list, the first page is.
 * @param {(held: any, latest: any) => any} [options.merge]
 */
export const live = (sourceOf, { room = 1, merge = (_, latest) => latest } = {}) => ({
  keepUnusedDataFor: 0,

  queryFn: (arg, { endpoint }, _, run) =>
    run(async (_dispatch, getState, { cache, database }) => {
      const saved = cache.get(endpoint, cacheIdOf(arg));
      if (saved) return merge(undefined, saved);
      requireOnline(getState());
      return merge(undefined, await database.read(sourceOf(selectUserId(getState()), arg)));
    }),

  onCacheEntryAdded: async (
    arg,
    { dispatch, getState, getCacheEntry, cacheEntryRemoved, extra },
  ) => {
    const { endpointName } = getCacheEntry();
    const userId = selectUserId(getState());

    const show = (latest) => {
      if (selectUserId(getState()) !== userId) return;
      if (!(arg?.limit > PAGE_SIZE)) extra.cache.put(endpointName, cacheIdOf(arg), latest, room);
      const held = getCacheEntry().data;
      const value = copyWithStructuralSharing(held, merge(held, latest));
      if (value !== held) dispatch(api.util.upsertQueryEntries([{ endpointName, arg, value }]));
    };

    const stop = extra.database.watch(sourceOf(userId, arg), show, extra.reportCrash);
    await cacheEntryRemoved;
    stop();
  },
});
