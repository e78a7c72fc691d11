import { randomUUID } from 'node:crypto';

import photos from '@sevenish/backend/app/models/photos.js';
import plans from '@sevenish/backend/app/models/plans.js';
import profiles from '@sevenish/backend/app/models/profiles.js';
import users from '@sevenish/backend/app/models/users.js';
import { updateListing } from '@sevenish/backend/app/services/listings.js';
import { homeGrid } from '@sevenish/domain/geo';

const storePhoto = async (
  { mediaStore, now },
  userId,
  { file, status = 'approved', rejectReason = null },
  order,
) => {
  const photo = {
    ...photos.blank({ id: randomUUID(), userId, order, ...photos.newKeys() }, now),
    status,
    rejectReason,
  };
  await Promise.all(photos.keysOf(photo).map((key) => mediaStore.put(key, file)));
  return photo;
};

/**
 * Stores a member who has finished set-up, in one transaction in place of the app's ten calls.
 * Anything beyond the named fields goes into their profile.
 */
export const addMember = async (
  backend,
  { contact, birthDate, role = 'member', home, templateIds, pictures, ...details },
) => {
  const context = backend.context();
  const { now } = context;
  const user = { ...users.blank(contact, now), birthDate, role, isAdult: true, isSetUp: true };
  const parts = {
    user,
    profile: {
      ...profiles.blank(user.id, now),
      ...homeGrid.snap(home),
      locationUpdatedAt: now,
      ...details,
    },
    plans: templateIds.map((templateId) => plans.blank({ userId: user.id, templateId }, now)),
    photos: await Promise.all(
      pictures.map((picture, order) => storePhoto(context, user.id, picture, order)),
    ),
  };

  await backend.transact((inside) => {
    users.save(inside, user);
    profiles.save(inside, parts.profile);
    parts.plans.forEach((plan) => plans.save(inside, plan));
    parts.photos.forEach((photo) => photos.save(inside, photo));
    return updateListing(inside, user.id, parts);
  });

  return {
    id: user.id,
    role,
    contact,
    name: parts.profile.displayName,
    photos: parts.photos,
    call: (name, input) => backend.call(user, name, input),
  };
};
