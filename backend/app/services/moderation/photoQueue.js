import moderationLog from '../../models/moderationLog.js';
import photos from '../../models/photos.js';
import users from '../../models/users.js';
import { updateListing } from '../listings.js';
import { notify } from '../notifications.js';
import { alreadyDecided, queuePage } from './queuePage.js';

export const listWaitingPhotos = (context, { after }) =>
  queuePage(context, {
    collection: photos,
    narrow: photos.waiting,
    after,
    memberIdsOf: ({ userId }) => [userId],
    present: async ({ id, userId, storageKey, createdAt }, nameOf) => ({
      id,
      personId: userId,
      displayName: nameOf(userId),
      url: await context.mediaStore.getUrl(storageKey),
      createdAt,
    }),
  });

const decide =
  (status, kind) =>
  async (context, { photoId, reason = null }) => {
    const photo = await photos.get(context, photoId);
    if (photo?.status !== 'pending') throw alreadyDecided();
    const { userId } = photo;
    const [owner, own] = await Promise.all([
      users.get(context, userId),
      photos.of(context, userId),
    ]);
    if (owner.status === 'deleted') throw alreadyDecided();

    const decided = { ...photo, status, rejectReason: reason };
    photos.save(context, decided);
    moderationLog.add(context, kind, userId, reason);
    await Promise.all([
      updateListing(context, userId, {
        photos: own.map((one) => (one.id === photoId ? decided : one)),
      }),
      notify(context, { userId, kind, targetId: photoId, reason }),
    ]);
  };

export const approvePhoto = decide('approved', 'photoApproved');
export const rejectPhoto = decide('rejected', 'photoRejected');
