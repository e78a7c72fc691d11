import * as z from 'zod';

/**
 * A box of grid cells. A third side, the lot, lets even one crowded cell be split.
 *
 * @typedef {{ id: string, row: number[], column: number[], lot: number[] }} Region Sides are [first, last].
 */

/** @type {Region} */
export const EVERYWHERE = { id: 'r', row: [-2000, 2000], column: [-2000, 2000], lot: [0, 255] };

const SIDES = ['row', 'column', 'lot'];

export const holds = (region, entry) =>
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

/** Halves a region until no part has more than `maxEntries`. Returns each `{ region, entries }`. */
export const divide = (region, entries, maxEntries) => {
  const cut = entries.length > maxEntries && chooseCut(entries);
  if (!cut) return [{ region, entries }];

  const [first, last] = region[cut.side];
  return [
    [first, cut.last],
    [cut.last + 1, last],
  ].flatMap((range, half) => {
    const part = { ...region, id: `${region.id}${half}`, [cut.side]: range };
    const inside = entries.filter((entry) => holds(part, entry));
    return divide(part, inside, maxEntries);
  });
};

const rangeWithin = ([min, max]) =>
  z.tuple([z.int().min(min), z.int().max(max)]).refine(([first, last]) => first <= last);

const regionsSchema = z.array(
  z.object({
    id: z.string().regex(/^r[01]*$/),
    ...Object.fromEntries(SIDES.map((side) => [side, rangeWithin(EVERYWHERE[side])])),
  }),
);

const volumeOf = (region) =>
  SIDES.reduce((volume, side) => volume * (region[side][1] - region[side][0] + 1), 1);

// Halves are named after their whole, so an id that begins another would clash at a later split.
const clash = (one, other) =>
  one.id.startsWith(other.id) ||
  SIDES.every((side) => one[side][0] <= other[side][1] && other[side][0] <= one[side][1]);

/** Whether this is a list of regions that gives every possible entry exactly one home. */
export const coversEverywhere = (regions) =>
  regionsSchema.safeParse(regions).success &&
  regions.reduce((sum, region) => sum + volumeOf(region), 0) === volumeOf(EVERYWHERE) &&
  !regions.some((one) => regions.some((other) => one !== other && clash(one, other)));
