import { action, api } from './api';
import { call } from './calls';
import { ownedBy } from './live';
import { selectUserId } from './session';

/** Every photo action answers with the member's photos as they now are. */
export const changePhotos = (name, input, wait) => async (dispatch, getState) => {
  const userId = selectUserId(getState());
  const value = await dispatch(call(name, input, wait));
  if (selectUserId(getState()) === userId)
    dispatch(api.util.upsertQueryEntries([{ endpointName: 'ownPhotos', value }]));
};

export const { useOwnPhotosQuery, useRemovePhotoMutation, useReorderPhotosMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      // A call, because only the server can make a photo's address. The listener sees decisions arrive.
      ownPhotos: build.query({
        ...action('photos.list'),
        providesTags: ['Photos'],
        keepUnusedDataFor: 0,
        onCacheEntryAdded: async (
          _,
          { dispatch, getState, getCacheEntry, cacheEntryRemoved, extra },
        ) => {
          const refetchIfDecided = (stored) => {
            const isDecided = ({ id, status }) =>
              stored.some((photo) => photo.id === id && photo.status !== status);
            if (getCacheEntry().data?.some(isDecided))
              dispatch(api.util.invalidateTags(['Photos']));
          };
          const source = { collection: 'photos', where: [ownedBy(selectUserId(getState()))] };
          const stop = extra.database.watch(source, refetchIfDecided, extra.reportCrash);
          await cacheEntryRemoved;
          stop();
        },
      }),
      removePhoto: build.mutation({ query: (input) => changePhotos('photos.remove', input) }),
      reorderPhotos: build.mutation({ query: (input) => changePhotos('photos.reorder', input) }),
    }),
  });
