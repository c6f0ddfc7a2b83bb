import { getScreenPoint } from './viewport';

const MIN_PIN_DISTANCE = 24;
const MAX_PIN_COUNT = 60;
const PIN_BOX = { width: 36, height: 44 };
const OFFSCREEN_MARGIN = 48;

export const LABEL_HEIGHT = 16;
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
      pins.length < MAX_PIN_COUNT &&
      pins.every((pin) => Math.hypot(pin.x - x, pin.y - y) >= MIN_PIN_DISTANCE);
    if (hasRoom) pins.push({ marker, x, y });
    else dots.push({ x, y });
  }
  return { pins, dots };
}

/**
 * Returns `{ place, x, y, box }` for the first `places` whose names fit beside or below
 * their position without touching a pin, one of `reservedBoxes` or each other.
 */
export function layOutLabels(places, viewport, pins, reservedBoxes) {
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
    const size = { width: place.name.length * LABEL_CHARACTER_WIDTH + 8, height: LABEL_HEIGHT };
    const top = y - LABEL_HEIGHT / 2;
    const box = [
      { ...size, left: x + LABEL_OFFSET, top, textAlign: 'left' },
      { ...size, left: x - LABEL_OFFSET - size.width, top, textAlign: 'right' },
      { ...size, left: x - size.width / 2, top: y + LABEL_OFFSET, textAlign: 'center' },
    ].find(
      (candidate) =>
        Math.min(candidate.left, viewport.width - candidate.left - size.width) >= LABEL_MARGIN &&
        Math.min(candidate.top, viewport.height - candidate.top - size.height) >= LABEL_MARGIN &&
        !occupiedBoxes.some((occupiedBox) => isIntersecting(occupiedBox, candidate)),
    );
    if (!box) continue;
    occupiedBoxes.push(box);
    labels.push({ place, x, y, box });
  }
  return labels;
}
