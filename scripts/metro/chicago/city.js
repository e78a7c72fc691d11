import neighbourhoods from './neighbourhoods.js';
import places from './places.js';

export default {
  area: {
    name: 'Chicago',
    zone: 'America/Chicago',
    country: 'US',
    locale: 'en-US',
    // Every stored position lies on a grid that starts here, so it cannot change after launch.
    centre: { lat: 41.882, lng: -87.6278 },
  },
  reachKm: 50,
  tiles: {
    folder: 'node_modules/@mapbox/mvt-fixtures/real-world/chicago',
    credit: '© OpenStreetMap contributors',
  },
  neighbourhoods,
  places,
};
