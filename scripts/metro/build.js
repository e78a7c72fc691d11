// Makes the metro's data and map from a city's description: `npm run metro -- [folder]`.
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

import * as prettier from 'prettier';

import { drawMap } from './drawMap.js';
import { buildGazetteer } from './gazetteer.js';
import { createLocator } from './locate.js';
import { readTiles } from './tiles.js';

const ROOT = join(import.meta.dirname, '../..');
const KM_PER_DEGREE = 111.195;

const stopWith = (lines) => {
  console.error([...lines, 'Nothing was written.'].join('\n'));
  process.exit(1);
};

const rounded = (edges, digits) =>
  Object.fromEntries(
    Object.entries(edges).map(([side, degrees]) => [side, Number(degrees.toFixed(digits))]),
  );

const boundsAround = ({ lat, lng }, km) => {
  const up = km / KM_PER_DEGREE;
  const across = up / Math.cos((lat * Math.PI) / 180);
  return rounded({ south: lat - up, west: lng - across, north: lat + up, east: lng + across }, 3);
};

const writeData = async (name, data) => {
  const filepath = join(ROOT, 'backend/domain/metro', `${name}.js`);
  const source = `// Made by \`npm run metro\`: see docs/another-city.md.
    export default ${JSON.stringify(data)};`;
  const options = await prettier.resolveConfig(filepath);
  await writeFile(filepath, await prettier.format(source, { ...options, filepath }));
};

const description = resolve(process.argv[2] ?? join(import.meta.dirname, 'chicago'), 'city.js');
if (!existsSync(description)) stopWith([`There is no ${description}.`]);
const { default: city } = await import(pathToFileURL(description));

const sheet = readTiles(resolve(ROOT, city.tiles.folder));
const bounds = boundsAround(city.area.centre, city.reachKm);
const { neighbourhoods, places, problems } = buildGazetteer(city, {
  locate: createLocator(sheet),
  bounds,
  mapEdges: sheet.edges,
});
if (problems.length > 0) stopWith(problems);

const { image, width, height } = await drawMap(sheet);
const map = { ...rounded(sheet.edges, 6), width, height, credit: city.tiles.credit };
await Promise.all([
  writeData('area', { ...city.area, bounds, map }),
  writeData('neighbourhoods', neighbourhoods),
  writeData('places', places),
  writeFile(join(ROOT, 'mobile/assets/metro-map.webp'), image),
]);

console.log(
  `${city.area.name}: ${places.length} places, ${neighbourhoods.length} neighbourhoods,`,
  `and a map of ${width} × ${height} in ${Math.round(image.length / 1000)} KB.`,
);
