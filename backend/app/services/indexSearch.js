import { nearestThenLatest } from '@sevenish/domain/discover';
import { haversineKm, homeGrid } from '@sevenish/domain/geo';

import { RegionEntry } from '../models/regionEntry.js';
import regions from '../models/regions.js';

// On a globe the nearest cell of a box can lie beside the one straight across, and be this much nearer.
const CURVATURE_KM = 0.01;
const FIRST_RING_KM = 1;
const MAX_REGIONS_AT_ONCE = 8;

const clamp = (value, [first, last]) => Math.min(Math.max(value, first), last);

/**
 * Yields `{ id, distanceKm, lastActiveAt }` for each entry within the radius that `matches`, in
 * Discover's order. Regions are read, and a ring of people is matched and sorted, only when all
 * who are nearer have been taken.
 */
export async function* nearestFirst(context, { directory, origin, radiusKm, matches }) {
  const home = homeGrid.cellOf(origin);
  const distanceTo = (cell) => haversineKm(origin, homeGrid.centreOf(cell));

  const unread = directory
    .map(({ id, row, column }) => {
      const nearestCell = { row: clamp(home.row, row), column: clamp(home.column, column) };
      return { id, distanceKm: distanceTo(nearestCell) - CURVATURE_KM };
    })
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((one, other) => one.distanceKm - other.distanceKm);

  let waiting = [];
  const takeNearerThan = (limitKm) => {
    const near = waiting.filter(({ distanceKm, entry }) => distanceKm < limitKm && matches(entry));
    waiting = waiting.filter(({ distanceKm }) => distanceKm >= limitKm);
    return near
      .map(({ distanceKm, entry }) => ({
        id: entry.id,
        distanceKm,
        lastActiveAt: entry.lastActiveAt,
      }))
      .sort(nearestThenLatest);
  };

  let ringKm = FIRST_RING_KM;
  // Most searches end in the first region. One that goes on reads more at a time, to wait less often.
  for (let count = 1; unread.length > 0; count = Math.min(2 * count, MAX_REGIONS_AT_ONCE)) {
    const ids = unread.splice(0, count).map(({ id }) => id);
    for (const stored of await regions.getMany(context, ids)) {
      for (const entry of RegionEntry.unpack(stored)) {
        const distanceKm = distanceTo(entry);
        if (distanceKm <= radiusKm) waiting.push({ distanceKm, entry });
      }
    }
    const horizonKm = unread[0]?.distanceKm ?? radiusKm + 1;
    for (; ringKm < horizonKm; ringKm *= 2) yield* takeNearerThan(ringKm);
    yield* takeNearerThan(horizonKm);
  }
}
