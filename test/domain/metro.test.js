import assert from 'node:assert/strict';
import { join } from 'node:path';
import { describe, it } from 'node:test';

import { haversineKm, isInMetro } from '@sevenish/domain/geo';
import metro from '@sevenish/domain/metro/area';
import neighbourhoods from '@sevenish/domain/metro/neighbourhoods';
import places from '@sevenish/domain/metro/places';
import { findPlace, placesFor } from '@sevenish/domain/places';
import { PLAN_TEMPLATES } from '@sevenish/domain/plans';
import sharp from 'sharp';

import city from '../../scripts/metro/chicago/city.js';
import { buildGazetteer } from '../../scripts/metro/gazetteer.js';
import { createLocator } from '../../scripts/metro/locate.js';
import { readTiles } from '../../scripts/metro/tiles.js';

const ROOT = join(import.meta.dirname, '../..');
const { map } = metro;
const mapImage = () => sharp(join(ROOT, 'mobile/assets/metro-map.webp'));

const colourAt = async ({ lat, lng }) => {
  const northing = (degrees) => Math.asinh(Math.tan((degrees * Math.PI) / 180));
  const down = (northing(map.north) - northing(lat)) / (northing(map.north) - northing(map.south));
  const across = (lng - map.west) / (map.east - map.west);
  const pixel = { left: Math.floor(across * map.width), top: Math.floor(down * map.height) };
  const [red, green, blue] = await mapImage()
    .extract({ ...pixel, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return { red, green, blue };
};

describe('any metro', () => {
  it('has at least 150 places, and 8 for each plan', () => {
    assert.ok(places.length >= 150);
    for (const { id } of PLAN_TEMPLATES) assert.ok(placesFor(id).length >= 8, id);
  });

  it('gives each place and each neighbourhood an id of its own', () => {
    for (const list of [places, neighbourhoods])
      assert.equal(new Set(list.map(({ id }) => id)).size, list.length);
  });

  it('has every place on the map, and every neighbourhood in bounds', () => {
    for (const { id, lat, lng } of places)
      assert.ok(lat > map.south && lat < map.north && lng > map.west && lng < map.east, id);
    for (const neighbourhood of neighbourhoods)
      assert.ok(isInMetro(neighbourhood), neighbourhood.id);
  });

  it('states the true size of a map that any phone can draw', async () => {
    const { width, height } = await mapImage().metadata();
    assert.deepEqual([map.width, map.height], [width, height]);
    assert.ok(Math.max(width, height) <= 4096);
  });
});

describe('Chicago', () => {
  it('has its landmarks within 200 m of where they stand', () => {
    const landmarks = {
      'art-institute-of-chicago': { lat: 41.8796, lng: -87.6237 },
      'wrigley-field': { lat: 41.9484, lng: -87.6553 },
      'music-box-theatre': { lat: 41.9499, lng: -87.6638 },
      'museum-of-science-and-industry': { lat: 41.7906, lng: -87.5831 },
      'frank-lloyd-wright-home-and-studio': { lat: 41.8941, lng: -87.7999 },
    };
    for (const [id, point] of Object.entries(landmarks))
      assert.ok(haversineKm(findPlace(id), point) < 0.2, id);
  });

  it('has the river and a small park where the map’s edges say they are', async () => {
    const wolfPoint = await colourAt({ lat: 41.8866, lng: -87.6378 });
    const ozPark = await colourAt({ lat: 41.9208, lng: -87.6456 });
    assert.ok(wolfPoint.blue - wolfPoint.red > 40);
    assert.ok(ozPark.green - ozPark.blue > 10);
  });
});

describe('the script that makes a metro', () => {
  const locate = createLocator(readTiles(join(ROOT, city.tiles.folder)));
  const build = (changes) =>
    buildGazetteer({ ...city, ...changes }, { locate, bounds: metro.bounds, mapEdges: map });

  it('makes the lists that the app ships', () => {
    assert.deepEqual(build(), { neighbourhoods, places, problems: [] });
  });

  it('names each place that it cannot put on the map, and says why', () => {
    const corner = ['State St', 'Lake St'];
    const rows = [
      ['Typo', 'coffee', ['Stat St', 'Lake St']],
      ['Parallel', 'coffee', ['State St', 'Halsted St']],
      ['Unlabelled', 'walk', { landmark: 'Central Perk' }],
      ['Far', 'coffee', ['Clark St', 'Addison St']],
      ['Afloat', 'coffee', { lat: 41.88, lng: -87.5 }],
      ['Odd', 'tea', corner],
      ['Café', 'coffee', corner],
      ['Cafe', 'coffee', corner],
    ];
    assert.deepEqual(build({ places: { 'The Loop': rows } }).problems, [
      'Typo: the tiles have no street called Stat St.',
      'Parallel: the tiles have no corner of State St and Halsted St.',
      'Unlabelled: the tiles have no label “Central Perk”.',
      'Far: it is 8 km from The Loop.',
      'Afloat: it is off the map.',
      'Odd: “tea” is not a kind of plan.',
      'Cafe: it is listed twice.',
    ]);
  });
});
