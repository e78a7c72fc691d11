import { nearestThenLatest } from '@sevenish/domain/discover';
import { haversineKm, homeGrid } from '@sevenish/domain/geo';

import { RegionEntry } from '../models/regionEntry.js';
import regions from '../models/regions.js';

// On a globe the nearest cell of a box can lie beside the one straight across, and be this much nearer.
const CURVATURE_KM = 0.01;
const FIRST_RING_KM = 0.5;
const MAX_REGIONS_AT_ONCE = 8;

const clamp = (value, [first, last]) => Math.min(Math.max(value, first), last);
const distanceToCell = (origin, cell) => haversineKm(origin, homeGrid.centreOf(cell));

const regionsInReach = ({ directory, origin, radiusKm }) => {
  const home = homeGrid.cellOf(origin);
  return directory
    .map(({ id, row, column }) => {
      const nearestCell = { row: clamp(home.row, row), column: clamp(home.column, column) };
      return { id, distanceKm: distanceToCell(origin, nearestCell) - CURVATURE_KM };
    })
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((one, other) => one.distanceKm - other.distanceKm);
};

/** Gives an entry's distance, which is worked out once for each cell. */
const distancesFrom = (origin) => {
  const known = new Map();
  return (entry) => {
    const { cellKey } = entry;
    return known.get(cellKey) ?? known.set(cellKey, distanceToCell(origin, entry)).get(cellKey);
  };
};

/**
 * Yields `{ id, distanceKm, lastActiveAt }` for each entry within the radius that `matches`, in
 * Discover's order. Regions are read, and a ring of people is matched and sorted, only when all
 * who are nearer have been taken.
 */
export async function* nearestFirst(context, { directory, origin, radiusKm, matches }) {
  const unread = regionsInReach({ directory, origin, radiusKm });
  const read = [];
  const distanceOf = distancesFrom(origin);

  const ring = (fromKm, toKm) => {
    const isWanted = (entry) => {
      const km = distanceOf(entry);
      return km >= fromKm && km < toKm && km <= radiusKm && matches(entry);
    };
    return read
      .flatMap((stored) => RegionEntry.select(stored, isWanted))
      .map((entry) => ({
        id: entry.id,
        distanceKm: distanceOf(entry),
        lastActiveAt: entry.lastActiveAt,
      }))
      .sort(nearestThenLatest);
  };

  let reachedKm = 0;
  // Most searches end in the first region. One that goes on reads more at a time, to wait less often.
  for (let count = 1; unread.length > 0; count = Math.min(2 * count, MAX_REGIONS_AT_ONCE)) {
    const ids = unread.splice(0, count).map(({ id }) => id);
    read.push(...(await regions.getMany(context, ids)));

    const horizonKm = unread[0]?.distanceKm ?? radiusKm + 1;
    while (reachedKm < horizonKm) {
      const nextKm = Math.min(Math.max(2 * reachedKm, FIRST_RING_KM), horizonKm);
      yield* ring(reachedKm, nextKm);
      reachedKm = nextKm;
    }
  }
}
