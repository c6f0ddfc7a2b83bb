import { RADIANS_PER_DEGREE } from './distances.js';

/** The latitude at which the Web Mercator world is square. */
const MAX_LATITUDE = 85.051128;

/** Projects a position onto the unit square: x grows eastward from 180° W, y southward. */
export function projectPosition({ lat, lng }) {
  const latRadians = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

/** The inverse of `projectPosition`. The longitude is not normalized. */
export function unprojectPoint({ x, y }) {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x - 0.5) * 360,
  };
}
