export default [
  { id: 'the-loop', name: 'The Loop', lat: 41.882, lng: -87.6278 },
  { id: 'lincoln-park', name: 'Lincoln Park', lat: 41.9214, lng: -87.6513 },
];
