import { describeKm, haversineKm } from '@sevenish/domain/geo';
import { PLAN_TEMPLATES } from '@sevenish/domain/plans';

// Further than this, a street of the same name elsewhere has been taken for the right one.
const MAX_KM_FROM_NEIGHBOURHOOD = 3;

const slugOf = (name) =>
  name
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\p{M}’']/gu, '')
    .match(/[\p{L}\p{N}]+/gu)
    .join('-');

const toTheMetre = (degrees) => Number(degrees.toFixed(5));

const isWithin = ({ south, west, north, east }, { lat, lng }) =>
  lat > south && lat < north && lng > west && lng < east;

/** Puts a city's neighbourhoods and places on the map. `problems` names each one that is left out. */
export const buildGazetteer = (city, { locate, bounds, mapEdges }) => {
  const problems = [];

  const listOf = (entries, check) => {
    const byId = new Map();
    for (const { where, ...fields } of entries) {
      try {
        const { lat, lng } = locate(where);
        const id = slugOf(fields.name);
        if (byId.has(id)) throw new Error('it is listed twice');
        const entry = { id, ...fields, lat: toTheMetre(lat), lng: toTheMetre(lng) };
        check(entry);
        byId.set(id, entry);
      } catch ({ message }) {
        problems.push(`${fields.name}: ${message}.`);
      }
    }
    return [...byId.values()].sort((one, other) =>
      one.name.localeCompare(other.name, city.area.locale),
    );
  };

  const neighbourhoods = listOf(
    Object.entries(city.neighbourhoods).map(([name, where]) => ({ name, where })),
    (neighbourhood) => {
      if (!isWithin(bounds, neighbourhood)) throw new Error('it is outside the metro');
    },
  );

  const places = listOf(
    Object.entries(city.places).flatMap(([area, rows]) =>
      rows.map(([name, kinds, where]) => ({ name, area, kinds: kinds.split(' '), where })),
    ),
    (place) => {
      const unknownKind = place.kinds.find((kind) => !PLAN_TEMPLATES.some(({ id }) => id === kind));
      const neighbourhood = neighbourhoods.find(({ name }) => name === place.area);
      if (unknownKind) throw new Error(`“${unknownKind}” is not a kind of plan`);
      if (!isWithin(mapEdges, place)) throw new Error('it is off the map');
      if (!neighbourhood) throw new Error(`${place.area} is not one of the neighbourhoods`);
      const km = haversineKm(place, neighbourhood);
      if (km > MAX_KM_FROM_NEIGHBOURHOOD)
        throw new Error(`it is ${describeKm(km)} from ${place.area}`);
    },
  );

  return { neighbourhoods, places, problems };
};
