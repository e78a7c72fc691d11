/**
 * Two streets that cross, a label in the tiles, or plain coordinates.
 *
 * @typedef {[string, string] | { landmark: string } | { district: string } | { lat: number, lng: number }} Where
 */

// The tiles name only stretches of a street, so a stretch may stop short of the corner.
const MAX_GAP_METRES = 800;
// A street that jogs, or has two carriageways, meets another more than once.
const ONE_SPOT_METRES = 500;

const minus = (one, other) => ({ x: one.x - other.x, y: one.y - other.y });
const cross = (one, other) => one.x * other.y - one.y * other.x;
const lengthOf = ({ x, y }) => Math.hypot(x, y);

/** Where two segments' lines meet, and the `gap` by which the segments fall short of it. */
const meetingOf = (one, other) => {
  const between = minus(other.start, one.start);
  const along = cross(between, other.run) / cross(one.run, other.run);
  const alongOther = cross(between, one.run) / cross(one.run, other.run);
  const shortBy = (share, { run }) => Math.max(0, -share, share - 1) * lengthOf(run);
  return {
    x: one.start.x + along * one.run.x,
    y: one.start.y + along * one.run.y,
    gap: shortBy(along, one) + shortBy(alongOther, other),
  };
};

/** @returns {(where: Where) => { lat: number, lng: number }} It throws unless there is one such spot. */
export const createLocator = ({ featuresOf, tileMetres, toPoint }) => {
  const [streets, landmarks, districts] = ['road_label', 'poi_label', 'place_label'].map(
    featuresOf,
  );

  // "Clark St" finds "N Clark St" and "S Clark St".
  const segmentsOf = (street) => {
    const found = streets.filter(({ properties }) => ` ${properties.name}`.endsWith(` ${street}`));
    if (found.length === 0) throw new Error(`the tiles have no street called ${street}`);
    return found
      .flatMap(({ lines }) => lines)
      .flatMap((line) =>
        line.slice(1).map((end, index) => ({ start: line[index], run: minus(end, line[index]) })),
      );
  };

  const onlySpot = ([spot, ...others], description) => {
    if (!spot) throw new Error(`the tiles have no ${description}`);
    if (others.some((other) => lengthOf(minus(other, spot)) * tileMetres > ONE_SPOT_METRES))
      throw new Error(`the tiles have more than one ${description}`);
    return toPoint(spot);
  };

  const findCorner = (names) => {
    const [first, second] = names.map(segmentsOf);
    const meetings = first
      .flatMap((one) => second.map((other) => meetingOf(one, other)))
      .filter(({ gap }) => gap * tileMetres <= MAX_GAP_METRES);
    const smallestGap = Math.min(...meetings.map(({ gap }) => gap));
    const closest = meetings.filter(({ gap }) => gap === smallestGap);
    return onlySpot(closest, `corner of ${names.join(' and ')}`);
  };

  const findLabel = (labels, name) => {
    const found = labels.filter(({ properties }) => properties.name === name);
    const spots = found.flatMap(({ lines }) => lines.flat());
    return onlySpot(spots, `label “${name}”`);
  };

  return (where) => {
    if (Array.isArray(where)) return findCorner(where);
    if (where.landmark) return findLabel(landmarks, where.landmark);
    return where.district ? findLabel(districts, where.district) : where;
  };
};
