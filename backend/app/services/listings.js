import { standingOf } from '@sevenish/domain/account';
import { PLAN_KINDS, toPlan } from '@sevenish/domain/plans';

import { updateIndex } from './indexUpkeep.js';
import listings from '../models/listings.js';
import { RegionEntry } from '../models/regionEntry.js';

const catalogueOrder = ({ kind }) => PLAN_KINDS.findIndex(({ id }) => id === kind);

const PARTS = {
  user: (user) => ({
    standing: standingOf(user),
    birthDate: user.birthDate,
    premiumUntil: user.premiumUntil,
  }),
  profile: (profile) => profile,
  photos: (photos) => ({
    photos: photos
      .filter(({ status }) => status === 'approved')
      .map(({ storageKey, smallKey }) => ({ storageKey, smallKey })),
  }),
  plans: (plans) => ({
    plans: plans.map(toPlan).sort((one, other) => catalogueOrder(one) - catalogueOrder(other)),
  }),
};

/** The fields of a listing that these parts of a member decide. */
export const listingFieldsOf = (parts) =>
  Object.assign({}, ...Object.entries(parts).map(([name, part]) => PARTS[name](part)));

const reindex = async (context, before, after) => {
  const [from, to] = [before, after].map(RegionEntry.of);
  const isSame = from && to ? from.bytes.equals(to.bytes) : from === to;
  if (!isSame) await updateIndex(context, [{ from, to }]);
};

/**
 * The one place that keeps a member's listing, and the Discover index, in step with their documents.
 * Call it once in the transaction that changes them, with the parts as they will be.
 *
 * @param {{ user?: object, profile?: object, photos?: object[], plans?: object[] }} parts
 */
export const updateListing = async (context, userId, parts) => {
  const before = await listings.get(context, userId);
  // An account that has not passed the age gate has no listing, and a suspension makes none.
  if (!before && !parts.profile) return;

  const after = { ...before, ...listingFieldsOf(parts), id: userId };
  listings.save(context, after);
  await reindex(context, before, after);
};

export const removeListing = async (context, userId) => {
  await reindex(context, await listings.get(context, userId), null);
  listings.remove(context, userId);
};
