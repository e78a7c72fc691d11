import { haversineKm } from '@sevenish/domain/geo';
import { DISCOVER } from '@sevenish/domain/limits';
import { metroDate } from '@sevenish/domain/metroTime';
import { areCompatible } from '@sevenish/domain/preferences';
import { maxRadiusKm } from '@sevenish/domain/premium';

import { transact } from '../context.js';
import { nearestFirst } from './indexSearch.js';
import { toCards } from './people.js';
import listings from '../models/listings.js';
import { RegionEntry } from '../models/regionEntry.js';
import regions from '../models/regions.js';
import skips from '../models/skips.js';
import ties from '../models/ties.js';

/** Everyone new, in Discover's order, and then those who were skipped, oldest skip first. */
async function* queueOf(nearby, isLeftOut, skippedAt) {
  const skipped = [];
  // Someone who moves while the regions are being read can be in two of them.
  const seen = new Set();
  for await (const { id } of nearby) {
    if (isLeftOut(id) || seen.has(id)) continue;
    seen.add(id);
    if (skippedAt.has(id)) skipped.push(id);
    else yield id;
  }
  yield* skipped.sort((one, other) => skippedAt.get(one) - skippedAt.get(other));
}

const take = async (queue, count) => {
  const taken = [];
  while (taken.length < count) {
    const { value, done } = await queue.next();
    if (done) break;
    taken.push(value);
  }
  return taken;
};

export const search = async (context, { radiusKm: wantedKm, planKind, except }) => {
  const { caller, now } = context;
  const today = metroDate(now);
  const [viewer, myTies, skippedAt, directory] = await Promise.all([
    listings.get(context, caller.id),
    ties.of(context, caller.id),
    skips.of(context, caller.id),
    regions.list(context),
  ]);

  const radiusKm = Math.min(wantedKm, maxRadiusKm(caller, now));
  const matches = (entry) => entry.isOpenTo(planKind, now) && areCompatible(viewer, entry, today);
  const leftOut = new Set([
    caller.id,
    ...except,
    ...myTies.invitations.map(({ personId }) => personId),
  ]);
  const queue = queueOf(
    nearestFirst(context, { directory, origin: viewer, radiusKm, matches }),
    (id) => leftOut.has(id) || myTies.isBlocked(id),
    skippedAt,
  );

  // The index was read a moment ago, so each listing has the last word on whether it may be shown.
  const stillMatches = (listing) => {
    const entry = RegionEntry.of(listing);
    return entry && matches(entry) && haversineKm(viewer, listing) <= radiusKm;
  };
  const found = [];
  let ids;
  do {
    ids = await take(queue, DISCOVER.pageSize - found.length);
    found.push(...(await listings.getMany(context, ids)).filter(stillMatches));
  } while (ids.length > 0);

  const cards = await toCards(context, viewer, found);
  return {
    cards: cards.map((card) => ({ ...card, wasSkipped: skippedAt.has(card.id) })),
    hasMore: cards.length === DISCOVER.pageSize,
    radiusKm,
  };
};

const removeOldSkipsOf = (context, userId) =>
  transact(context, async (inside) => {
    const kept = await skips.of(inside, userId);
    if (kept.size === 0) skips.remove(inside, userId);
    else skips.update(inside, userId, { people: Object.fromEntries(kept) });
  });

// A page at once: one by one, a day's members would outlast the time that a job is given.
export const removeOldSkips = (context) =>
  skips.eachPage(context, skips.idsOnly, (page) =>
    Promise.all(page.map(({ id }) => removeOldSkipsOf(context, id))),
  );
