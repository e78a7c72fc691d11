import { coarseGrid, haversineKm } from './geo.js';
import places from './metro/places.js';
import { CUSTOM_KIND } from './plans.js';

/** @typedef {{ id: string, name: string, area: string, kinds: string[], lat: number, lng: number }} Place */

const SUGGESTIONS = 3;

export const findPlace = (placeId) => places.find(({ id }) => id === placeId);

/** A plan that a member wrote could be anything, so it starts at a café. */
export const placesFor = (kind) =>
  places.filter(({ kinds }) => kinds.includes(kind === CUSTOM_KIND ? 'coffee' : kind));

/** The places for a plan that make the longer of the two journeys shortest. */
export const suggestPlaces = (kind, homes) => {
  const starts = homes.map(coarseGrid.snap);
  const longerJourney = (place) => Math.max(...starts.map((start) => haversineKm(start, place)));
  return placesFor(kind)
    .sort((one, other) => longerJourney(one) - longerJourney(other))
    .slice(0, SUGGESTIONS);
};
