import { transact } from '../context.js';
import { updateIndex } from './indexUpkeep.js';
import { everything } from '../models/collection.js';
import listings from '../models/listings.js';
import { RegionEntry } from '../models/regionEntry.js';
import regions from '../models/regions.js';

const BATCH = 200;

// The listings are read again under lock, so a change made during the rebuild is never undone.
const repair = (context, faults) =>
  transact(context, async (inside) => {
    const current = await listings.getMany(
      inside,
      faults.map(({ id }) => id),
    );
    await updateIndex(
      inside,
      faults.map(({ from }, index) => ({ from, to: RegionEntry.of(current[index]) })),
    );
  });

/** Makes the index agree with the listings, from any state and while Discover stays in use. */
export const rebuildIndex = async (context) => {
  const unmatched = new Map();
  for (const { id } of await regions.list(context)) {
    for (const entry of RegionEntry.unpack(await regions.get(context, id))) {
      unmatched.set(entry.bytes.toString('latin1'), entry);
    }
  }

  await listings.eachPage(context, everything, async (page) => {
    const missing = page
      .map(RegionEntry.of)
      .filter((entry) => entry && !unmatched.delete(entry.bytes.toString('latin1')));
    if (missing.length > 0)
      await repair(
        context,
        missing.map(({ id }) => ({ id, from: null })),
      );
  });

  const stale = [...unmatched.values()].map((entry) => ({ id: entry.id, from: entry }));
  while (stale.length > 0) await repair(context, stale.splice(0, BATCH));
};
