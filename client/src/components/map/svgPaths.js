import { getRingPoints } from '@roamfold/domain/outlines';

/** Wider than any stroke, so that nothing dropped beyond it could have been visible. */
const CLIP_MARGIN = 12;
const MIN_SEGMENT_LENGTH = 2;
const MIN_RING_SIZE = 1.5;

function formatPoint(x, y) {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Returns one bit for each edge of the viewport that the point is beyond (Cohen–Sutherland). */
function getOutcode(x, y, { width, height }) {
  return (
    (x < -CLIP_MARGIN ? 1 : 0) |
    (x > width + CLIP_MARGIN ? 2 : 0) |
    (y < -CLIP_MARGIN ? 4 : 0) |
    (y > height + CLIP_MARGIN ? 8 : 0)
  );
}

/** Omits points too close to their predecessor, and those beyond one edge with both neighbours. */
function buildSubpath(points, viewport, worldOffset) {
  const { scale } = viewport;
  const originX = (worldOffset - viewport.x) * scale + viewport.width / 2;
  const originY = -viewport.y * scale + viewport.height / 2;
  let lastX = points[0] * scale + originX;
  let lastY = points[1] * scale + originY;
  let lastOutcode = getOutcode(lastX, lastY, viewport);
  let path = `M${formatPoint(lastX, lastY)}`;

  for (let offset = 2; offset < points.length; offset += 2) {
    const x = points[offset] * scale + originX;
    const y = points[offset + 1] * scale + originY;
    const outcode = getOutcode(x, y, viewport);
    if (offset + 2 < points.length) {
      if (Math.abs(x - lastX) + Math.abs(y - lastY) < MIN_SEGMENT_LENGTH) continue;
      const nextX = points[offset + 2] * scale + originX;
      const nextY = points[offset + 3] * scale + originY;
      if (lastOutcode & outcode & getOutcode(nextX, nextY, viewport)) continue;
    }
    path += `L${formatPoint(x, y)}`;
    lastX = x;
    lastY = y;
    lastOutcode = outcode;
  }
  return path;
}

/** Returns a subpath for each copy of the world on which `shape` is visible. */
function buildSubpaths(shape, viewport) {
  const halfWidth = (viewport.width / 2 + CLIP_MARGIN) / viewport.scale;
  const halfHeight = (viewport.height / 2 + CLIP_MARGIN) / viewport.scale;
  if (shape.maxY < viewport.y - halfHeight || shape.minY > viewport.y + halfHeight) return [];

  const subpaths = [];
  const firstOffset = Math.ceil(viewport.x - halfWidth - shape.maxX);
  const lastOffset = Math.floor(viewport.x + halfWidth - shape.minX);
  for (let worldOffset = firstOffset; worldOffset <= lastOffset; worldOffset += 1) {
    subpaths.push(buildSubpath(getRingPoints(shape), viewport, worldOffset));
  }
  return subpaths;
}

export function buildLandPath(rings, viewport) {
  const minSize = MIN_RING_SIZE / viewport.scale;
  return rings
    .filter((ring) => ring.maxX - ring.minX > minSize || ring.maxY - ring.minY > minSize)
    .flatMap((ring) => buildSubpaths(ring, viewport))
    .map((subpath) => `${subpath}Z`)
    .join('');
}

export function buildRoutePath(lines, viewport) {
  return lines.flatMap((line) => buildSubpaths(line, viewport)).join('');
}

/** Returns one circle per screen point, so that any number of dots is a single element. */
export function buildDotPath(points, radius) {
  const arcs = `a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
  return points.map(({ x, y }) => `M${formatPoint(x - radius, y)}${arcs}`).join('');
}

/** Returns a square grid of 40 to 80 points that moves with the map. */
export function buildGridPath({ x, y, scale, width, height }) {
  const cellSize = scale / 2 ** Math.floor(Math.log2(scale / 40));
  const listOffsets = (center, length) => {
    const firstOffset = (((length / 2 - center * scale) % cellSize) + cellSize) % cellSize;
    const lineCount = Math.ceil((length - firstOffset) / cellSize);
    return Array.from({ length: lineCount }, (_, index) => firstOffset + index * cellSize);
  };
  return [
    ...listOffsets(x, width).map((offset) => `M${formatPoint(offset, 0)}V${height}`),
    ...listOffsets(y, height).map((offset) => `M${formatPoint(0, offset)}H${width}`),
  ].join('');
}
