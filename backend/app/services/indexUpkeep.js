import { transact } from '../context.js';
import { divide, holds } from '../models/regionBoxes.js';
import { RegionEntry } from '../models/regionEntry.js';
import regions from '../models/regions.js';

/** A full region is 215 KB, which leaves room under 256 KB for changes that overtake a packing. */
export const REGION_LIMITS = { entries: 5000, changes: 100 };

const limitsOf = ({ settings }) => settings.regionLimits ?? REGION_LIMITS;

/**
 * Stores a region afresh, split if it has outgrown one document.
 *
 * @param {(stored: object, region: object) => ?RegionEntry[]} entriesOf Null leaves it as it is.
 */
export const repackRegion = (context, regionId, entriesOf) =>
  transact(context, async (inside) => {
    const all = await regions.list(inside);
    const region = all.find(({ id }) => id === regionId);
    // Another call has just split it, and so packed it.
    if (!region) return null;
    const [stored] = await regions.getMany(inside, [regionId]);
    const entries = entriesOf(stored, region);
    if (!entries) return null;

    const parts = divide(region, entries, limitsOf(inside).entries);
    parts.forEach((part) => regions.save(inside, part.region.id, RegionEntry.pack(part.entries)));
    if (parts.length > 1) {
      regions.remove(inside, regionId);
      regions.saveList(inside, [
        ...all.filter((other) => other !== region),
        ...parts.map((part) => part.region),
      ]);
    }
    return entries;
  });

// In a burst many calls find the same region due, and would only wait on each other's locks.
const beingTidied = new Set();

const tidyRegion = async (context, regionId) => {
  const isDue = (changeCount) => changeCount >= limitsOf(context).changes;
  if (!isDue(await regions.changeCountOf(context, regionId)) || beingTidied.has(regionId)) return;

  beingTidied.add(regionId);
  await repackRegion(context, regionId, (stored) =>
    isDue(stored.changeCount) ? RegionEntry.unpack(stored) : null,
  ).finally(() => beingTidied.delete(regionId));
};

/** @param {{ from: ?RegionEntry, to: ?RegionEntry }[]} moves Each member's entry, before and after. */
export const updateIndex = async (context, moves) => {
  const all = await regions.list(context);
  const changesByRegion = {};
  const change = (entry, bytes) => {
    const { id } = all.find((region) => holds(region, entry));
    (changesByRegion[id] ??= {})[entry.id] = bytes;
  };

  for (const { from, to } of moves) {
    if (from) change(from, null);
    if (to) change(to, to.bytes);
  }
  for (const [regionId, changes] of Object.entries(changesByRegion)) {
    regions.addChanges(context, regionId, changes);
    context.afterCommit('Tidying a region', (after) => tidyRegion(after, regionId));
  }
};

/** A change only hides a leaver's packed entry. This erases it, from every region that they left. */
export const purgeFromIndex = async (context, userId) => {
  for (const regionId of await regions.idsOf(context, regions.leftBy(userId))) {
    await repackRegion(context, regionId, RegionEntry.unpack);
  }
};
