export const WIDTH = 1200;
export const HEIGHT = 900;

export const repeatShape = (count, drawShape) =>
  Array.from({ length: count }, (_, index) => drawShape(index)).join('');

export const drawRect = (x, y, width, height, fill, radius = 0, opacity = 1) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" opacity="${opacity}"/>`;

export const drawPath = (data, fill, opacity = 1) =>
  `<path d="${data}" fill="${fill}" opacity="${opacity}"/>`;

export const drawEllipse = (x, y, radiusX, radiusY, fill, opacity = 1) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}" opacity="${opacity}"/>`;

export const moveShape = (x, y, scale, shape) =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${shape}</g>`;

export function mixColors(startColor, endColor, fraction) {
  const channels = [1, 3, 5].map((offset) => {
    const [start, end] = [startColor, endColor].map((hex) => parseInt(hex.substr(offset, 2), 16));
    return Math.round(start + (end - start) * fraction);
  });
  return `#${Buffer.from(channels).toString('hex')}`;
}

/** A skyline around `baseY`, by midpoint displacement, filled down to the bottom edge. */
export function drawRidge(getRandom, baseY, amplitude, fill, roughness = 0.52) {
  let heights = Array.from({ length: 4 }, () => (getRandom() - 0.5) * amplitude);
  for (let level = 1; level <= 5; level += 1) {
    const getOffset = () => (getRandom() - 0.5) * 2 * amplitude * roughness ** level;
    heights = heights.flatMap((height, index, all) =>
      index === 0 ? height : [(all[index - 1] + height) / 2 + getOffset(), height],
    );
  }
  const step = WIDTH / (heights.length - 1);
  const points = heights.map((height, index) => `${index * step} ${baseY + height}`);
  return drawPath(`M0 ${HEIGHT}L${points.join('L')}V${HEIGHT}Z`, fill);
}
