import { getBounds, projectPosition, unprojectPoint } from '@roamfold/domain/geo';

/**
 * A viewport is `{ x, y, scale, width, height }`: its centre in the units of `projectPosition`, the
 * width of the whole world in points, and its own size in points.
 */

const EQUATOR_KM = 40_075;
const MAX_SCALE = 2 ** 24;
const INHABITED_BOUNDS = { south: -56, north: 76, west: -169, east: 191 };

function clampValue(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

function clampScale(scale, { width, height }) {
  return clampValue(scale, Math.min(width, 2 * height), MAX_SCALE);
}

function clampViewport(viewport) {
  const halfHeight = Math.min(0.5, viewport.height / viewport.scale / 2);
  return { ...viewport, y: clampValue(viewport.y, halfHeight, 1 - halfHeight) };
}

function getWorldWidthKm(y) {
  return EQUATOR_KM * Math.cos((unprojectPoint({ x: 0, y }).lat * Math.PI) / 180);
}

/** Returns the viewport that shows `bounds` inside `padding`, and at least `minSpanKm` across. */
export function fitBounds(bounds, { width, height }, { padding = {}, minSpanKm = 0 } = {}) {
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding;
  const min = projectPosition({ lat: bounds.north, lng: bounds.west });
  const max = projectPosition({ lat: bounds.south, lng: bounds.east });
  const centerY = (min.y + max.y) / 2;
  const scale = clampScale(
    Math.min(
      Math.max(1, width - left - right) / (max.x - min.x),
      Math.max(1, height - top - bottom) / (max.y - min.y),
      (Math.min(width, height) * getWorldWidthKm(centerY)) / minSpanKm,
    ),
    { width, height },
  );
  const x = (min.x + max.x) / 2 + (right - left) / 2 / scale;
  return clampViewport({ x, y: centerY + (bottom - top) / 2 / scale, scale, width, height });
}

/** Like `fitBounds`, for positions. Without any it shows the inhabited world. */
export function fitPositions(positions, size, options) {
  const bounds = getBounds(positions);
  return bounds ? fitBounds(bounds, size, options) : fitBounds(INHABITED_BOUNDS, size);
}

/** Moves the map's content by the given number of points. */
export function panViewport(viewport, deltaX, deltaY) {
  const { x, y, scale } = viewport;
  return clampViewport({ ...viewport, x: x - deltaX / scale, y: y - deltaY / scale });
}

/** Zooms by `factor`, keeping the screen point `focus` (by default the centre) stationary. */
export function zoomViewport(viewport, factor, focus) {
  const scale = clampScale(viewport.scale * factor, viewport);
  const offsetRatio = 1 - scale / viewport.scale;
  return panViewport(
    { ...viewport, scale },
    focus ? (focus.x - viewport.width / 2) * offsetRatio : 0,
    focus ? (focus.y - viewport.height / 2) * offsetRatio : 0,
  );
}

/** Returns the screen point of `position` on the copy of the world nearest to the centre. */
export function getScreenPoint(viewport, position) {
  const point = projectPosition(position);
  const offsetX = point.x - viewport.x;
  return {
    x: (offsetX - Math.round(offsetX)) * viewport.scale + viewport.width / 2,
    y: (point.y - viewport.y) * viewport.scale + viewport.height / 2,
  };
}

export function getViewportBounds({ x, y, scale, width, height }) {
  const northWest = unprojectPoint({ x: x - width / scale / 2, y: y - height / scale / 2 });
  const southEast = unprojectPoint({ x: x + width / scale / 2, y: y + height / scale / 2 });
  return { south: southEast.lat, north: northWest.lat, west: northWest.lng, east: southEast.lng };
}

/** Returns the longest round distance that fits in `maxWidth` points, and its width. */
export function getScaleBar(viewport, maxWidth) {
  const kmPerPoint = getWorldWidthKm(viewport.y) / viewport.scale;
  const magnitudeKm = 10 ** Math.floor(Math.log10(maxWidth * kmPerPoint));
  const multiple = [5, 2].find((value) => value * magnitudeKm <= maxWidth * kmPerPoint) ?? 1;
  return { distanceKm: multiple * magnitudeKm, width: (multiple * magnitudeKm) / kmPerPoint };
}
