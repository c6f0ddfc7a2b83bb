import { getScreenPoint } from './viewport';

const MIN_PIN_DISTANCE = 24;
const MAX_PIN_COUNT = 60;
const PIN_BOX = { width: 38, height: 42 };
const OFFSCREEN_MARGIN = 48;

const LABEL_HEIGHT = 16;
const LABEL_CHARACTER_WIDTH = 6.2;
const LABEL_OFFSET = 6;
const LABEL_MARGIN = 5;
const AREA_PER_LABEL = 9000;

function isIntersecting(first, second) {
  return (
    first.left < second.left + second.width + LABEL_MARGIN &&
    second.left < first.left + first.width + LABEL_MARGIN &&
    first.top < second.top + second.height + LABEL_MARGIN &&
    second.top < first.top + first.height + LABEL_MARGIN
  );
}

/** A segment misses a box if their extents are apart, or all corners are on one side of it. */
function isCrossing({ left, top, width, height }, [start, end]) {
  if (Math.max(start.x, end.x) < left || Math.min(start.x, end.x) > left + width) return false;
  if (Math.max(start.y, end.y) < top || Math.min(start.y, end.y) > top + height) return false;
  const sides = [left, left + width].flatMap((x) =>
    [top, top + height].map(
      (y) => (end.x - start.x) * (y - start.y) > (end.y - start.y) * (x - start.x),
    ),
  );
  return sides.includes(true) && sides.includes(false);
}

/** Omits a segment whose ends are on opposite edges of the world. */
function listScreenSegments(routeLines, viewport) {
  return routeLines
    .map((positions) => positions.map((position) => getScreenPoint(viewport, position)))
    .flatMap((points) => points.slice(1).map((end, index) => [points[index], end]))
    .filter(([start, end]) => Math.abs(end.x - start.x) < viewport.scale / 2);
}

/** Lists where a name can go: right or left of its point (or of the pin on it), then below. */
function listLabelBoxes(name, point, pin) {
  const size = { width: name.length * LABEL_CHARACTER_WIDTH + 8, height: LABEL_HEIGHT };
  const { x, y } = pin ? { x: pin.x, y: pin.y - PIN_BOX.height / 2 } : point;
  const offset = LABEL_OFFSET + (pin ? PIN_BOX.width / 2 : 0);
  const top = y - LABEL_HEIGHT / 2;
  return [
    { ...size, left: x + offset, top, textAlign: 'left' },
    { ...size, left: x - offset - size.width, top, textAlign: 'right' },
    { ...size, left: point.x - size.width / 2, top: point.y + LABEL_OFFSET, textAlign: 'center' },
  ];
}

/**
 * Splits the visible markers into `pins` (`{ marker, x, y }`) and plain `dots` (`{ x, y }`), which
 * stand for the markers that another pin would cover. The selected marker is always a pin.
 */
export function layOutMarkers(markers, viewport, selectedMarkerId) {
  const pins = [];
  const dots = [];
  const isSelected = ({ id }) => id === selectedMarkerId;
  for (const marker of [...markers].sort((a, b) => isSelected(b) - isSelected(a))) {
    const { x, y } = getScreenPoint(viewport, marker);
    if (Math.min(x, y, viewport.width - x, viewport.height - y) < -OFFSCREEN_MARGIN) continue;
    const hasRoom =
      !marker.isMinor &&
      pins.length < MAX_PIN_COUNT &&
      pins.every((pin) => Math.hypot(pin.x - x, pin.y - y) >= MIN_PIN_DISTANCE);
    if (hasRoom) pins.push({ marker, x, y });
    else dots.push({ x, y });
  }
  return { pins, dots };
}

/**
 * Returns `{ place, x, y, box }` for the first `places` whose names fit beside or below
 * their position without touching a pin, a route, one of `reservedBoxes` or each other.
 */
export function layOutLabels(places, viewport, { pins = [], routeLines = [], reservedBoxes = [] }) {
  const segments = listScreenSegments(routeLines, viewport);
  const occupiedBoxes = [
    ...reservedBoxes,
    ...pins.map(({ x, y }) => ({
      ...PIN_BOX,
      left: x - PIN_BOX.width / 2,
      top: y - PIN_BOX.height,
    })),
  ];
  const maxLabelCount = (viewport.width * viewport.height) / AREA_PER_LABEL;
  const labels = [];
  for (const place of places) {
    if (labels.length >= maxLabelCount) break;
    if (labels.some((label) => label.place.name === place.name)) continue;
    const { x, y } = getScreenPoint(viewport, place);
    const pin = pins.find((point) => Math.hypot(point.x - x, point.y - y) < MIN_PIN_DISTANCE / 2);
    const box = listLabelBoxes(place.name, { x, y }, pin).find(
      (candidate) =>
        Math.min(candidate.left, viewport.width - candidate.left - candidate.width) >=
          LABEL_MARGIN &&
        Math.min(candidate.top, viewport.height - candidate.top - candidate.height) >=
          LABEL_MARGIN &&
        !occupiedBoxes.some((occupiedBox) => isIntersecting(occupiedBox, candidate)) &&
        !segments.some((segment) => isCrossing(candidate, segment)),
    );
    if (!box) continue;
    occupiedBoxes.push(box, { left: x, top: y, width: 0, height: 0 });
    labels.push({ place, x, y, box });
  }
  return labels;
}
