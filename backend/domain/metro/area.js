// Made by `npm run metro`: see docs/another-city.md.
export default {
  name: 'Chicago',
  zone: 'America/Chicago',
  country: 'US',
  locale: 'en-US',
  centre: { lat: 41.882, lng: -87.6278 },
  bounds: { south: 41.432, west: -88.232, north: 42.332, east: -87.024 },
  map: {
    south: 41.771312,
    west: -87.802734,
    north: 41.967659,
    east: -87.583008,
    width: 3410,
    height: 4092,
    credit: '© OpenStreetMap contributors',
  },
};
