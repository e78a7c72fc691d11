import { PROFILE } from '@sevenish/domain/limits';
import { Refusal } from '@sevenish/domain/refusal';

import { updateListing } from './listings.js';
import photos from '../models/photos.js';
import plans from '../models/plans.js';
import profiles from '../models/profiles.js';
import users from '../models/users.js';

export const updateProfile = async (context, changes) => {
  profiles.update(context, context.caller.id, changes);
  await updateListing(context, context.caller.id, { profile: changes });
};

export const finishSetup = async (context) => {
  const { id } = context.caller;
  const [profile, ownPhotos, ownPlans] = await Promise.all([
    profiles.get(context, id),
    photos.of(context, id),
    plans.of(context, id),
  ]);
  if (!profile.displayName) throw new Refusal('conflict', 'Add your name first.');
  if (ownPhotos.length === 0) throw new Refusal('conflict', 'Add a photo first.');
  if (ownPlans.length === 0) throw new Refusal('conflict', 'Pick a plan first.');
  if (profile.lat === null) throw new Refusal('conflict', 'Set your location first.');

  const user = { ...context.caller, isSetUp: true };
  users.save(context, user);
  await updateListing(context, id, { user });
};

export const markActive = async (context) => {
  const { lastActiveAt } = await profiles.get(context, context.caller.id);
  if (context.now - lastActiveAt >= PROFILE.activityEvery) {
    await updateProfile(context, { lastActiveAt: context.now });
  }
};
