export default [
  {
    id: 'millennium-park',
    name: 'Millennium Park',
    area: 'The Loop',
    kinds: ['walk', 'outing'],
    lat: 41.8826,
    lng: -87.6226,
  },
  {
    id: 'intelligentsia-monadnock',
    name: 'Intelligentsia Monadnock',
    area: 'The Loop',
    kinds: ['coffee'],
    lat: 41.878,
    lng: -87.6296,
  },
  {
    id: 'sawada-coffee',
    name: 'Sawada Coffee',
    area: 'West Loop',
    kinds: ['coffee'],
    lat: 41.8837,
    lng: -87.6487,
  },
  {
    id: 'the-wormhole-coffee',
    name: 'The Wormhole Coffee',
    area: 'Wicker Park',
    kinds: ['coffee'],
    lat: 41.9084,
    lng: -87.6746,
  },
];
