import metro from './metro/area.js';

/** @typedef {{ lat: number, lng: number }} Point */

const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;

export const haversineKm = (from, to) => {
  const northward = Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2;
  const eastward = Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  const chord = northward + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * eastward;
  // To the metre, so that rounding noise never decides who is nearer.
  return Math.round(2000 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(chord))) / 1000;
};

const createGrid = (sideKm) => {
  const latStep = sideKm / EARTH_RADIUS_KM / RADIANS;
  const lngStep = latStep / Math.cos(metro.centre.lat * RADIANS);
  const cellOf = ({ lat, lng }) => ({
    row: Math.round((lat - metro.centre.lat) / latStep),
    column: Math.round((lng - metro.centre.lng) / lngStep),
  });
  const centreOf = ({ row, column }) => ({
    lat: metro.centre.lat + row * latStep,
    lng: metro.centre.lng + column * lngStep,
  });
  return { cellOf, centreOf, snap: (point) => centreOf(cellOf(point)) };
};

/** Every stored position lies on this grid. */
export const homeGrid = createGrid(0.5);

/** Place suggestions start from this one, because both people see them. */
export const coarseGrid = createGrid(3);

export const isInMetro = ({ lat, lng }) => {
  const { south, north, west, east } = metro.bounds;
  return lat >= south && lat <= north && lng >= west && lng <= east;
};

/** Whole kilometres, with 0 for anything under one. */
export const wholeKm = (km) => (km < 1 ? 0 : Math.round(km));

export const describeKm = (km) => (km < 1 ? 'under 1 km' : `${wholeKm(km)} km`);
