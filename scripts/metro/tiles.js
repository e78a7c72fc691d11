import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';

/**
 * Positions are `{ x, y }` in Web Mercator, where a tile is 1 across.
 *
 * @typedef {{ properties: object, shape: 'Point' | 'LineString' | 'Polygon', lines: object[][] }} Feature
 */

const EQUATOR_METRES = 40_075_017;
const RADIANS = Math.PI / 180;

/** @returns {Feature[]} */
const readLayer = (layer, corner) =>
  Array.from({ length: layer?.length ?? 0 }, (_, index) => {
    const feature = layer.feature(index);
    const place = ({ x, y }) => ({
      x: corner.x + x / layer.extent,
      y: corner.y + y / layer.extent,
    });
    return {
      properties: feature.properties,
      shape: ['Unknown', 'Point', 'LineString', 'Polygon'][feature.type],
      lines: feature.loadGeometry().map((line) => line.map(place)),
    };
  });

/** Reads a folder of vector tiles, named ZOOM-X-Y.mvt, as one sheet. */
export const readTiles = (folder) => {
  const tiles = readdirSync(folder)
    .filter((name) => /^\d+-\d+-\d+\.mvt$/.test(name))
    .map((name) => {
      const [zoom, x, y] = name.match(/\d+/g).map(Number);
      const { layers } = new VectorTile(new Pbf(readFileSync(join(folder, name))));
      return { zoom, x, y, layers };
    });

  const [[left, columns], [top, rows]] = ['x', 'y'].map((axis) => {
    const values = tiles.map((tile) => tile[axis]);
    return [Math.min(...values), Math.max(...values) - Math.min(...values) + 1];
  });
  if (tiles.length !== columns * rows)
    throw new Error(`${folder} must hold a full rectangle of tiles at one zoom.`);

  const worldSide = 2 ** tiles[0].zoom;
  const toPoint = ({ x, y }) => ({
    lat: Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / worldSide))) / RADIANS,
    lng: (x / worldSide) * 360 - 180,
  });
  const { lat: north, lng: west } = toPoint({ x: left, y: top });
  const { lat: south, lng: east } = toPoint({ x: left + columns, y: top + rows });

  return {
    frame: { left, top, columns, rows },
    edges: { south, west, north, east },
    tileMetres: (EQUATOR_METRES * Math.cos(((north + south) / 2) * RADIANS)) / worldSide,
    toPoint,
    featuresOf: (layerName) => tiles.flatMap((tile) => readLayer(tile.layers[layerName], tile)),
  };
};
