import { getDistanceKm, projectPosition, unwrapLongitude } from '@roamfold/domain/geo';
import { geoInterpolate } from 'd3-geo';

const MAX_SEGMENT_KM = 200;

/** Returns positions along the great circles through `stops`, with continuous longitudes. */
export function interpolateRoute(stops) {
  const positions = stops.slice(0, 1);
  stops.slice(1).forEach((end, index) => {
    const start = stops[index];
    const interpolatePoint = geoInterpolate([start.lng, start.lat], [end.lng, end.lat]);
    const segmentCount = Math.ceil(getDistanceKm(start, end) / MAX_SEGMENT_KM);
    for (let segmentIndex = 1; segmentIndex <= segmentCount; segmentIndex += 1) {
      const [lng, lat] = interpolatePoint(segmentIndex / segmentCount);
      positions.push({ lat, lng: unwrapLongitude(lng, positions[positions.length - 1].lng) });
    }
  });
  return positions;
}

/** Projects an interpolated route to the shape of an outline ring: flat points and their box. */
export function projectLine(positions) {
  const line = { points: [], minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of positions.map(projectPosition)) {
    line.points.push(x, y);
    line.minX = Math.min(line.minX, x);
    line.minY = Math.min(line.minY, y);
    line.maxX = Math.max(line.maxX, x);
    line.maxY = Math.max(line.maxY, y);
  }
  return line;
}
