import { transact } from '../context.js';
import { RegionEntry } from '../models/regionEntry.js';
import regions from '../models/regions.js';

/** Together these keep a region's document under 256 KB. */
export const REGION_LIMITS = { entries: 5000, changes: 100 };

const SIDES = ['row', 'column', 'lot'];

const holds = (region, entry) =>
  SIDES.every((side) => entry[side] >= region[side][0] && entry[side] <= region[side][1]);

/** The cut along one side that leaves the two halves most alike. */
const fairestCut = (entries, side) => {
  const values = entries.map((entry) => entry[side]).sort((a, b) => a - b);
  const median = values[values.length >> 1];
  const [below, upTo] = [values.indexOf(median), values.lastIndexOf(median) + 1];
  const smallerHalf = Math.max(below, values.length - upTo);
  return {
    side,
    last: smallerHalf === below ? median - 1 : median,
    smallerHalf,
    spread: values.at(-1) - values[0],
  };
};

const chooseCut = (entries) => {
  const [byRow, byColumn, byLot] = SIDES.map((side) => fairestCut(entries, side));
  const cuts = byRow.spread > byColumn.spread ? [byRow, byColumn, byLot] : [byColumn, byRow, byLot];
  return (
    cuts.find(({ smallerHalf }) => smallerHalf >= entries.length / 4) ??
    cuts.find(({ smallerHalf }) => smallerHalf > 0)
  );
};

const divide = (region, entries, maxEntries) => {
  const cut = entries.length > maxEntries && chooseCut(entries);
  if (!cut) return [{ region, entries }];

  const [first, last] = region[cut.side];
  return [
    [first, cut.last],
    [cut.last + 1, last],
  ].flatMap((range, half) => {
    const part = { ...region, id: `${region.id}${half}`, [cut.side]: range };
    return divide(
      part,
      entries.filter((entry) => holds(part, entry)),
      maxEntries,
    );
  });
};

/** Packs a region's changes into its entries, and splits it if it has outgrown one document. */
const tidyRegion = async (context, regionId) => {
  const limits = context.settings.regionLimits ?? REGION_LIMITS;
  if ((await regions.changeCountOf(context, regionId)) < limits.changes) return;

  await transact(context, async (inside) => {
    const [all, stored] = await Promise.all([regions.list(inside), regions.get(inside, regionId)]);
    if (stored.changeCount < limits.changes) return;

    const region = all.find(({ id }) => id === regionId);
    const parts = divide(region, RegionEntry.unpack(stored), limits.entries);
    parts.forEach((part) => regions.save(inside, part.region.id, RegionEntry.pack(part.entries)));
    if (parts.length > 1) {
      regions.remove(inside, regionId);
      regions.saveList(inside, [
        ...all.filter((other) => other !== region),
        ...parts.map((part) => part.region),
      ]);
    }
  });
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
