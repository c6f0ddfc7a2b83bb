/** Grid cells across the Mercator world: 305 m each at the equator, finer than the source data. */
export const GRID_SIZE = 2 ** 17;

const CHARACTER_OFFSET = 63;
const CONTINUATION_BIT = 32;

/** Encodes integer `[x, y]` points as deltas in the encoded polyline format. */
export function encodeRing(points) {
  let text = '';
  points.forEach((point, pointIndex) => {
    for (const axis of [0, 1]) {
      const delta = point[axis] - (points[pointIndex - 1]?.[axis] ?? 0);
      let value = delta < 0 ? ~(delta << 1) : delta << 1;
      for (; value >= CONTINUATION_BIT; value >>= 5) {
        text += String.fromCharCode((CONTINUATION_BIT | (value & 31)) + CHARACTER_OFFSET);
      }
      text += String.fromCharCode(value + CHARACTER_OFFSET);
    }
  });
  return text;
}

/** Decodes `encodeRing`'s text to a flat list: x0, y0, x1, y1, … */
export function decodeRing(text) {
  const coordinates = [];
  let value = 0;
  let shift = 0;
  for (let offset = 0; offset < text.length; offset += 1) {
    const chunk = text.charCodeAt(offset) - CHARACTER_OFFSET;
    value |= (chunk & 31) << shift;
    shift += 5;
    if (chunk < CONTINUATION_BIT) {
      const previous = coordinates.length < 2 ? 0 : coordinates[coordinates.length - 2];
      coordinates.push(previous + (value & 1 ? ~(value >> 1) : value >> 1));
      value = 0;
      shift = 0;
    }
  }
  return coordinates;
}
