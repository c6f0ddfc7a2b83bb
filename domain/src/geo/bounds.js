import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from './distances.js';

/** Returns the equivalent of `lng` in [-180, 180). */
export function normalizeLongitude(lng) {
  return lng - 360 * Math.floor((lng + 180) / 360);
}

/** Returns the equivalent of `lng` that is within 180° of `referenceLng`. */
export function unwrapLongitude(lng, referenceLng) {
  return lng - 360 * Math.round((lng - referenceLng) / 360);
}

/**
 * Returns the narrowest `{ south, north, west, east }` that contains `positions`, or null for none.
 * `west <= east` always holds, so `east` exceeds 180 when the box crosses the antimeridian.
 */
export function getBounds(positions) {
  if (positions.length === 0) return null;
  const latitudes = positions.map(({ lat }) => lat).sort((a, b) => a - b);
  const longitudes = positions.map(({ lng }) => normalizeLongitude(lng)).sort((a, b) => a - b);

  let west = longitudes[0];
  let east = longitudes[longitudes.length - 1];
  for (let index = 1; index < longitudes.length; index += 1) {
    if (longitudes[index - 1] + 360 - longitudes[index] < east - west) {
      west = longitudes[index];
      east = longitudes[index - 1] + 360;
    }
  }
  return { south: latitudes[0], north: latitudes[latitudes.length - 1], west, east };
}

/** Returns bounds that contain every position within `radiusKm` of the given one. */
export function getBoundsAround({ lat, lng }, radiusKm) {
  const radiusRadians = radiusKm / EARTH_RADIUS_KM;
  const latRadius = radiusRadians / RADIANS_PER_DEGREE;
  const containsPole = Math.abs(lat) + latRadius >= 90;
  const lngRadius = containsPole
    ? 180
    : Math.asin(Math.sin(radiusRadians) / Math.cos(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  const west = normalizeLongitude(lng - lngRadius);
  return {
    south: Math.max(-90, lat - latRadius),
    north: Math.min(90, lat + latRadius),
    west,
    east: west + 2 * lngRadius,
  };
}
