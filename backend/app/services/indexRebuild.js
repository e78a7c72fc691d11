import { transact } from '../context.js';
import { repackRegion, updateIndex } from './indexUpkeep.js';
import { everything } from '../models/collection.js';
import listings from '../models/listings.js';
import { coversEverywhere, EVERYWHERE, holds } from '../models/regionBoxes.js';
import { RegionEntry } from '../models/regionEntry.js';
import regions from '../models/regions.js';

const BATCH = 200;

const keyOf = (entry) => entry.bytes.toString('latin1');

/** Starts again from one region if the directory is unsound, and drops what it does not list. */
const mendDirectory = async (context) => {
  const storedIds = await regions.idsOf(context, everything);
  await transact(context, async (inside) => {
    const listed = await regions.list(inside);
    const kept = coversEverywhere(listed) ? listed : [EVERYWHERE];
    if (kept !== listed) regions.saveList(inside, kept);
    storedIds
      .filter((id) => !kept.some((region) => region.id === id))
      .forEach((id) => regions.remove(inside, id));
  });
};

/** What can be read and belongs in this region, and one entry at most for each member. */
const soundEntries = (stored, region) => {
  const entries = RegionEntry.canUnpack(stored) ? RegionEntry.unpack(stored) : [];
  const inPlace = entries.filter((entry) => holds(region, entry));
  return [...new Map(inPlace.map((entry) => [entry.id, entry])).values()];
};

// The listings are read again under lock, so a change made during the rebuild is never undone.
const repair = (context, faults) =>
  transact(context, async (inside) => {
    const ids = faults.map(({ id }) => id);
    const current = await listings.getMany(inside, ids);
    await updateIndex(
      inside,
      faults.map(({ from }, index) => ({ from, to: RegionEntry.of(current[index]) })),
    );
  });

/** Makes the index agree with the listings, from any state and while Discover stays in use. */
export const rebuildIndex = async (context) => {
  await mendDirectory(context);

  const unmatched = new Map();
  for (const { id } of await regions.list(context)) {
    const entries = await repackRegion(context, id, soundEntries);
    entries?.forEach((entry) => unmatched.set(keyOf(entry), entry));
  }

  await listings.eachPage(context, everything, async (page) => {
    const missing = page
      .map(RegionEntry.of)
      .filter((entry) => entry && !unmatched.delete(keyOf(entry)))
      .map(({ id }) => ({ id, from: null }));
    if (missing.length > 0) await repair(context, missing);
  });

  const stale = [...unmatched.values()].map((entry) => ({ id: entry.id, from: entry }));
  while (stale.length > 0) await repair(context, stale.splice(0, BATCH));
};
