import { isDiscoverable } from '@sevenish/domain/discover';
import { DISCOVER } from '@sevenish/domain/limits';
import { metroDate } from '@sevenish/domain/metroTime';
import { areCompatible } from '@sevenish/domain/preferences';
import { maxRadiusKm } from '@sevenish/domain/premium';

import { nearestFirst } from './indexSearch.js';
import { toCards } from './people.js';
import { everything } from '../models/collection.js';
import listings from '../models/listings.js';
import skips from '../models/skips.js';
import ties from '../models/ties.js';

/** Everyone new, in Discover's order, and then those who were skipped, oldest skip first. */
async function* queueOf(nearby, isLeftOut, skippedAt) {
  const skipped = [];
  for await (const { id } of nearby) {
    if (isLeftOut(id)) continue;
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
  const [viewer, myTies, skippedAt] = await Promise.all([
    listings.get(context, caller.id),
    ties.of(context, caller.id),
    skips.of(context, caller.id),
  ]);

  const radiusKm = Math.min(wantedKm, maxRadiusKm(caller, now));
  const matches = (entry) => entry.isOpenTo(planKind, now) && areCompatible(viewer, entry, today);
  const leftOut = new Set([
    caller.id,
    ...except,
    ...myTies.invitations.map(({ personId }) => personId),
  ]);
  const queue = queueOf(
    nearestFirst(context, { origin: viewer, radiusKm, matches }),
    (id) => leftOut.has(id) || myTies.isBlocked(id),
    skippedAt,
  );

  // The index was read a moment ago, so each listing has the last word on whether it may be shown.
  const found = [];
  let ids;
  do {
    ids = await take(queue, DISCOVER.pageSize - found.length);
    const page = await listings.getMany(context, ids);
    found.push(
      ...page.filter((one) => isDiscoverable(one, now) && areCompatible(viewer, one, today)),
    );
  } while (ids.length > 0);

  const cards = await toCards(context, viewer, found);
  return {
    cards: cards.map((card) => ({ ...card, wasSkipped: skippedAt.has(card.id) })),
    hasMore: cards.length === DISCOVER.pageSize,
    radiusKm,
  };
};

export const removeOldSkips = (context) =>
  skips.changeEach(context, everything, (inside, record) => {
    const kept = skips.inForce(record, inside.now);
    if (kept.length === 0) skips.remove(inside, record.id);
    else skips.update(inside, record.id, { people: Object.fromEntries(kept) });
  });
