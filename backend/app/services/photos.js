import { PHOTO } from '@sevenish/domain/limits';
import { Refusal } from '@sevenish/domain/refusal';

import { logFault } from '../context.js';
import { promiseChore, runChore, startChore } from './chores.js';
import { makeCopies } from './images.js';
import { updateListing } from './listings.js';
import { outageRefusal } from './outage.js';
import { spendOwn } from './rates.js';
import chores from '../models/chores.js';
import photos from '../models/photos.js';

/** @type {import('./chores.js').Chore} */
export const removeFiles = {
  kind: 'removeFiles',
  run: ({ mediaStore }, { keys }) => Promise.all(keys.map((key) => mediaStore.remove(key))),
};

const toOwnPhotos = ({ mediaStore }, own) =>
  Promise.all(
    own.map(async ({ id, status, rejectReason, storageKey, smallKey }) => ({
      id,
      status,
      rejectReason,
      url: await mediaStore.getUrl(storageKey),
      smallUrl: await mediaStore.getUrl(smallKey),
    })),
  );

export const listOwnPhotos = async (context) =>
  toOwnPhotos(context, await photos.of(context, context.caller.id));

/** The caller's photos, if there is room for this one. Null when an earlier try has added it. */
const roomFor = async (context, photoId) => {
  const [own, existing] = await Promise.all([
    photos.of(context, context.caller.id),
    photos.get(context, photoId),
  ]);
  if (existing) return null;
  if (own.length >= PHOTO.maxCount) {
    throw new Refusal('conflict', `You can have ${PHOTO.maxCount} photos. Remove one first.`);
  }
  return own;
};

const storeCopies = async ({ mediaStore }, { storageKey, smallKey }, file) => {
  const { large, small } = await makeCopies(file);
  try {
    await mediaStore.put(storageKey, large);
    await mediaStore.put(smallKey, small);
  } catch (error) {
    throw outageRefusal(error, 'A photo was not stored', 'That photo didn’t upload.');
  }
};

/**
 * The files' removal is promised before they are written, and called off by the transaction that
 * adds the photo. So however the upload ends, no file is left without its photo.
 */
export const uploadPhoto = async (context, { photoId, base64 }) => {
  const keys = photos.newKeys();

  const cleanUp = await context.asCaller(async (inside) => {
    if (!(await roomFor(inside, photoId))) return null;
    await spendOwn(inside, 'uploads');
    return promiseChore(inside, removeFiles, { keys: photos.keysOf(keys) });
  });
  if (!cleanUp) return listOwnPhotos(context);

  let isAdded = false;
  try {
    await storeCopies(context, keys, Buffer.from(base64, 'base64'));
    isAdded = await context.asCaller(async (inside) => {
      const own = await roomFor(inside, photoId);
      if (!own) return false;
      const order = (own.at(-1)?.order ?? -1) + 1;
      photos.save(
        inside,
        photos.blank({ id: photoId, userId: inside.caller.id, order, ...keys }, inside.now),
      );
      chores.remove(inside, cleanUp.id);
      return true;
    });
  } finally {
    // A commit can succeed and lose its answer, so it is the record that says whether to clean up.
    if (!isAdded && (await chores.get(context, cleanUp.id))) {
      await runChore(context, removeFiles, cleanUp).catch((error) =>
        logFault('removeFiles failed', error),
      );
    }
  }
  return listOwnPhotos(context);
};

export const removePhoto = async (context, { photoId }) => {
  const { caller } = context;
  const own = await photos.of(context, caller.id);
  const photo = own.find(({ id }) => id === photoId);
  const rest = own.filter((other) => other !== photo);

  if (photo) {
    if (caller.isSetUp && rest.length === 0 && photo.status !== 'rejected') {
      throw new Refusal(
        'conflict',
        'Your profile needs a photo. Add another before removing this one.',
      );
    }
    photos.remove(context, photoId);
    startChore(context, removeFiles, { keys: photos.keysOf(photo) });
    await updateListing(context, caller.id, { photos: rest });
  }
  return toOwnPhotos(context, rest);
};

export const reorderPhotos = async (context, { photoIds }) => {
  const own = await photos.of(context, context.caller.id);
  if (photoIds.length !== own.length || !own.every(({ id }) => photoIds.includes(id))) {
    throw new Refusal('conflict', 'Your photos have just changed. Try again.');
  }
  const ordered = photoIds.map((photoId) => own.find(({ id }) => id === photoId));
  ordered.forEach(({ id }, order) => photos.update(context, id, { order }));
  await updateListing(context, context.caller.id, { photos: ordered });
  return toOwnPhotos(context, ordered);
};
