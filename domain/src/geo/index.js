export { getBounds, getBoundsAround, normalizeLongitude, unwrapLongitude } from './bounds.js';
export { formatDistance, getDistanceKm, getRouteDistanceKm, hasPosition } from './distances.js';
export { projectPosition, unprojectPoint } from './mercator.js';
