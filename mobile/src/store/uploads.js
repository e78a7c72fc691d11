import { createSlice } from '@reduxjs/toolkit';
import { MINUTE } from '@sevenish/domain/durations';
import { randomUUID } from 'expo-crypto';

import { toFailure } from './calls';
import { changePhotos } from './photos';
import { sessionChanged } from './session';
import { pickPhotos, shrinkPhoto } from '../services/device/photoPicker';

/** Photos on their way up: `{ id, picked, stage: 'waiting' | 'preparing' | 'uploading' | 'failed', failure }`. */
export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: [],
  reducers: {
    uploadsAdded: (uploads, { payload }) => [...uploads, ...payload],
    uploadChanged: (uploads, { payload }) =>
      uploads.map((upload) => (upload.id === payload.id ? payload : upload)),
    uploadRemoved: (uploads, { payload: id }) => uploads.filter((upload) => upload.id !== id),
  },
  extraReducers: (builder) => builder.addCase(sessionChanged, () => []),
});

const { uploadsAdded, uploadChanged } = uploadsSlice.actions;
export const { uploadRemoved } = uploadsSlice.actions;
export const selectUploads = uploadsSlice.selectSlice;

/** The upload's id becomes the photo's, so that a retry after a lost answer adds it once. */
export const sendUpload =
  ({ id, picked }) =>
  async (dispatch, getState, services) => {
    try {
      dispatch(uploadChanged({ id, picked, stage: 'preparing' }));
      const base64 = await shrinkPhoto(picked);
      // Signing out empties the list, and the photo must not go to the next account.
      if (!selectUploads(getState()).some((upload) => upload.id === id)) return;
      dispatch(uploadChanged({ id, picked, stage: 'uploading' }));
      await dispatch(changePhotos('photos.upload', { photoId: id, base64 }, MINUTE));
      dispatch(uploadRemoved(id));
    } catch (error) {
      dispatch(uploadChanged({ id, picked, stage: 'failed', failure: toFailure(error, services) }));
    }
  };

export const addPhotos = (room) => async (dispatch) => {
  const uploads = (await pickPhotos(room)).map((picked) => ({
    id: randomUUID(),
    picked,
    stage: 'waiting',
  }));
  dispatch(uploadsAdded(uploads));
  for (const upload of uploads) await dispatch(sendUpload(upload));
};
