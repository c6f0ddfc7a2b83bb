import { createRequire } from 'node:module';

import { getCountryCode } from 'countries-list';
import { feature } from 'topojson-client';

import { projectPosition, unwrapLongitude } from '../src/geo/index.js';
import { formatRing } from '../src/outlines/ringFormat.js';

const require = createRequire(import.meta.url);

/** Natural Earth areas without an ISO code, and the code that GeoNames gives their towns. */
const COUNTRY_CODES_BY_NAME = { Somaliland: 'SO', 'N. Cyprus': 'CY' };

function getFeatureCountryCode({ id, properties: { name } }) {
  // Locale canonicalization maps a numeric ISO 3166-1 code to its alpha-2 code.
  if (id) return new Intl.Locale(`und-${id}`).maximize().region;
  return COUNTRY_CODES_BY_NAME[name] ?? (getCountryCode(name) || '');
}

/** Keeps longitudes continuous across 180°, so Fiji and Russia have no seam. */
function projectRing(coordinates) {
  let previousLng = coordinates[0][0];
  const positions = coordinates.map(([lng, lat]) => {
    previousLng = unwrapLongitude(lng, previousLng);
    return { lat, lng: previousLng };
  });
  const enclosesSouthPole = Math.abs(previousLng - positions[0].lng) > 180;
  if (enclosesSouthPole) {
    positions.push({ lat: -90, lng: previousLng }, { lat: -90, lng: positions[0].lng });
  }
  return positions.map(projectPosition);
}

/** Converts world-atlas's countries at `scale` to the text that `parseOutlines` parses. */
export function buildOutlines(scale) {
  const topology = require(`world-atlas/countries-${scale}.json`);
  const lines = feature(topology, topology.objects.countries).features.flatMap((country) => {
    const { type, coordinates } = country.geometry;
    const countryCode = getFeatureCountryCode(country);
    const rings = type === 'Polygon' ? coordinates : coordinates.flat();
    return rings.map((ring) => formatRing(countryCode, projectRing(ring)));
  });
  return lines.join('\n');
}
