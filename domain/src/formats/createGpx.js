import { hasPosition } from '../geo/index.js';
import { escapeMarkup } from './exportedText.js';

function createPoints(tagName, places) {
  return places.filter(hasPosition).map(({ lat, lng, title, destinationName }) => {
    const name = escapeMarkup(title ?? destinationName);
    return `<${tagName} lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}"><name>${name}</name></${tagName}>`;
  });
}

function createRoute(name, places) {
  const points = createPoints('rtept', places);
  return points.length > 1 ? [`<rte><name>${escapeMarkup(name)}</name>`, ...points, '</rte>'] : [];
}

/** A waypoint per leg and item, a route through the legs, and a route per day. */
export function createGpx({ title, legs, days }) {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Roamfold" xmlns="http://www.topografix.com/GPX/1/1">',
    ...createPoints('wpt', [...legs, ...days.flatMap(({ items }) => items)]),
    ...createRoute(title, legs),
    ...days.flatMap(({ items }, index) => createRoute(`Day ${index + 1}`, items)),
    '</gpx>',
  ].join('\n');
}
