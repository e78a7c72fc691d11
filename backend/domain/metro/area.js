export default {
  name: 'Chicago',
  zone: 'America/Chicago',
  country: 'US',
  locale: 'en-US',
  centre: { lat: 41.882, lng: -87.6278 },
  bounds: { south: 41.4, west: -88.4, north: 42.4, east: -87.2 },
};
