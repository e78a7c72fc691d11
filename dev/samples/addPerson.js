import { DAY, HOUR, MINUTE } from '@sevenish/domain/durations';
import { haversineKm, homeGrid } from '@sevenish/domain/geo';
import neighbourhoods from '@sevenish/domain/metro/neighbourhoods';
import { inMetro } from '@sevenish/domain/metroTime';

import { addMember } from './addMember.js';
import { drawPortrait } from './portraits.js';

const CELLS_PER_KM = 2;
const PHOTO_COUNTS = [2, 3, 1, 3, 2, 1, 1, 1, 1, 1, 1, 1, 1];
const USUAL_TIMES = [
  ['Tue evening', 'Thu evening', 'Fri evening', 'Sat morning', 'Sat afternoon', 'Sun afternoon'],
  ['Wed evening', 'Thu evening', 'Sat morning', 'Sat evening', 'Sun morning'],
  [],
  ['Mon afternoon', 'Fri afternoon', 'Fri evening', 'Sat morning', 'Sun afternoon'],
  [],
];

const nearestNeighbourhood = (home) =>
  neighbourhoods.reduce((best, one) =>
    haversineKm(home, one) < haversineKm(home, best) ? one : best,
  );

/** Makes a member of one of `PEOPLE`. Their `place` in that list varies what it leaves unsaid. */
export const addPerson = async ({ backend, clock }, person, place) => {
  const { age, km, look, customPlan, isNew, ...details } = person;
  const inTurn = (choices) => choices[place % choices.length];
  const now = clock.now();
  const [row, column] = km.map((distance) => distance * CELLS_PER_KM);
  const home = homeGrid.centreOf({ row, column });
  const born = inMetro(now).minus({ years: age, days: 40 + place * 4 });
  const joinedAt = isNew ? now - HOUR - place * MINUTE : now - 30 * DAY - place * HOUR;

  const pictures = await Promise.all(
    Array.from({ length: isNew ? 1 : inTurn(PHOTO_COUNTS) }, async (_, take) => ({
      file: await drawPortrait(look, place + take),
      status: isNew ? 'pending' : 'approved',
    })),
  );
  const member = await clock.at(joinedAt, () =>
    addMember(backend, {
      birthDate: born.toISODate(),
      home,
      neighbourhood: nearestNeighbourhood(home).name,
      usualTimes: inTurn(USUAL_TIMES),
      lastActiveAt: Math.max(joinedAt, now - place * 20 * MINUTE),
      pictures,
      ...details,
    }),
  );
  return { ...member, look, customPlan };
};
