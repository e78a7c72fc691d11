import metro from '@sevenish/domain/metro/area';

const { south, west, north, east, width, height } = metro.map;

const mercatorY = (lat) => Math.asinh(Math.tan((lat * Math.PI) / 180));

/** Where a point lies on the map image, in its pixels. */
export const toPixel = ({ lat, lng }) => ({
  x: ((lng - west) / (east - west)) * width,
  y: ((mercatorY(north) - mercatorY(lat)) / (mercatorY(north) - mercatorY(south))) * height,
});

export const isOnMap = ({ lat, lng }) => lat > south && lat < north && lng > west && lng < east;
