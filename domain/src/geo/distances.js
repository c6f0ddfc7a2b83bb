export const EARTH_RADIUS_KM = 6371.0088;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Whether `record` has coordinates. A place typed as free text has none. */
export function hasPosition(record) {
  return Number.isFinite(record?.lat) && Number.isFinite(record?.lng);
}

/** Returns the great-circle distance between two `{ lat, lng }` positions. */
export function getDistanceKm(start, end) {
  const haversine =
    Math.sin(((end.lat - start.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(start.lat * RADIANS_PER_DEGREE) *
      Math.cos(end.lat * RADIANS_PER_DEGREE) *
      Math.sin(((end.lng - start.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the length of the route through `records`, skipping those without coordinates. */
export function getRouteDistanceKm(records) {
  const positions = records.filter(hasPosition);
  return positions
    .slice(1)
    .reduce((totalKm, position, index) => totalKm + getDistanceKm(positions[index], position), 0);
}

/** "350 m", "4.2 km" or "12,480 km" */
export function formatDistance(distanceKm) {
  const meters = Math.round(distanceKm * 100) * 10;
  if (meters < 1000) return `${meters} m`;
  if (distanceKm < 10) return `${Math.round(distanceKm * 10) / 10} km`;
  return `${Math.round(distanceKm).toLocaleString('en-US')} km`;
}
