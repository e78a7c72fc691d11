import sharp from 'sharp';

// The largest texture that every phone's graphics chip takes.
const MAX_SIDE = 4096;
const COLOURS = {
  land: '#efedf5',
  green: '#cfe8d2',
  sand: '#f6eed8',
  water: '#bcdaf6',
  street: '#ffffff',
  rail: '#dedbe9',
  motorway: '#d9d0f5',
};

/** Drawn in this order. A coat with a width in `metres` is of lines, and any other of areas. */
const COATS = [
  { layer: 'landuse', classes: ['park', 'cemetery', 'wood', 'grass', 'pitch'], colour: 'green' },
  { layer: 'landuse', classes: ['sand'], colour: 'sand' },
  { layer: 'water', colour: 'water' },
  { layer: 'waterway', colour: 'water', metres: 15 },
  { layer: 'barrier_line', classes: ['land'], colour: 'land' },
  { layer: 'aeroway', colour: 'rail', metres: 30 },
  { layer: 'road', classes: ['major_rail'], colour: 'rail', metres: 8 },
  { layer: 'road', classes: ['street', 'street_limited', 'link'], colour: 'street', metres: 11 },
  { layer: 'road', classes: ['tertiary'], colour: 'street', metres: 19 },
  { layer: 'road', classes: ['primary', 'secondary'], colour: 'street', metres: 27 },
  { layer: 'road', classes: ['motorway_link'], colour: 'motorway', metres: 13 },
  { layer: 'road', classes: ['motorway', 'trunk'], colour: 'motorway', metres: 32 },
];

/** The tiles as one WebP street map with no labels. */
export const drawMap = async ({ frame, featuresOf, tileMetres }) => {
  const tilePixels = Math.floor(MAX_SIDE / Math.max(frame.columns, frame.rows));
  const [width, height] = [frame.columns * tilePixels, frame.rows * tilePixels];
  const toPixel = ({ x, y }) =>
    [x - frame.left, y - frame.top].map((tiles) => (tiles * tilePixels).toFixed(1)).join(' ');
  const toPath = ({ lines }) =>
    `<path d="${lines.map((line) => `M${line.map(toPixel).join('L')}`).join('')}"/>`;

  const paint = ({ layer, classes, colour, metres }) => {
    const paths = featuresOf(layer)
      .filter(({ shape }) => shape === (metres ? 'LineString' : 'Polygon'))
      .filter(({ properties }) => classes?.includes(properties.class) ?? true)
      .map(toPath);
    const style = metres
      ? `fill="none" stroke="${COLOURS[colour]}" stroke-width="${(metres / tileMetres) * tilePixels}"`
      : `fill="${COLOURS[colour]}"`;
    return `<g ${style} stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</g>`;
  };

  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${COLOURS.land}"/>${COATS.map(paint).join('')}
  </svg>`;
  const image = await sharp(Buffer.from(drawing))
    .removeAlpha()
    .webp({ quality: 55, effort: 6, smartSubsample: true })
    .toBuffer();
  return { image, width, height };
};
