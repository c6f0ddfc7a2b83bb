/**
 * The index stores one fixed-width, base-36 record per place in a single string, so that loading
 * parses nothing. Records are sorted, which orders them by layer, latitude band and longitude.
 *
 *   layer (1) | latitude band (2) | longitude (4) | latitude in band (2) | rank (2) | area (3)
 */
const RECORD_LENGTH = 14;
const RADIX = 36;
const UNITS_PER_DEGREE = 1000;
const NAMES_PER_BLOCK = 64;

/** A layer is a place's kind, except that prominent towns have their own for small-scale maps. */
const LAYERS = ['city', 'town', 'airport', 'country', 'region', 'island', 'nature', 'landmark'];

export function encodeInteger(value, width) {
  return value.toString(RADIX).padStart(width, '0');
}

export function decodeInteger(text, offset, width) {
  return parseInt(text.slice(offset, offset + width), RADIX);
}

function convertToLatitudeUnits(lat) {
  return Math.round((lat + 90) * UNITS_PER_DEGREE);
}

export function getLatitudeBand(lat) {
  return Math.floor(convertToLatitudeUnits(lat) / UNITS_PER_DEGREE);
}

export function encodeRecordPrefix(layer, latitudeBand, lng) {
  return (
    encodeInteger(LAYERS.indexOf(layer), 1) +
    encodeInteger(latitudeBand, 2) +
    encodeInteger(Math.round((lng + 180) * UNITS_PER_DEGREE), 4)
  );
}

export function encodeRecord({ layer, lat, lng, rank, areaIndex }) {
  return (
    encodeRecordPrefix(layer, getLatitudeBand(lat), lng) +
    encodeInteger(convertToLatitudeUnits(lat) % UNITS_PER_DEGREE, 2) +
    encodeInteger(Math.round(rank * 10), 2) +
    encodeInteger(areaIndex, 3)
  );
}

/** Returns the index of the first record that sorts at or after `text`. */
export function findFirstRowIndex({ records }, text) {
  let low = 0;
  let high = records.length / RECORD_LENGTH;
  while (low < high) {
    const middle = (low + high) >> 1;
    const offset = middle * RECORD_LENGTH;
    if (records.slice(offset, offset + text.length) < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns how likely travellers are to mean this place, from about 20 to 80. */
export function readRank({ records }, rowIndex) {
  return decodeInteger(records, rowIndex * RECORD_LENGTH + 9, 2) / 10;
}

export function readKind({ records }, rowIndex) {
  const layer = LAYERS[decodeInteger(records, rowIndex * RECORD_LENGTH, 1)];
  return layer === 'city' ? 'town' : layer;
}

export function readPosition({ records }, rowIndex) {
  const offset = rowIndex * RECORD_LENGTH;
  const bandUnits = (decodeInteger(records, offset + 1, 2) - 90) * UNITS_PER_DEGREE;
  return {
    lat: (bandUnits + decodeInteger(records, offset + 7, 2)) / UNITS_PER_DEGREE,
    lng: (decodeInteger(records, offset + 3, 4) - 180 * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
  };
}

/** An area holds the values that neighbouring places share. */
export function encodeArea({ regionName, countryCode, timezone, regionWords }) {
  return [regionName, countryCode, timezone, regionWords].join('\t');
}

export function readArea({ records, areas }, rowIndex) {
  const area = areas[decodeInteger(records, rowIndex * RECORD_LENGTH + 11, 3)];
  const [regionName, countryCode, timezone, regionWords] = area.split('\t');
  return { regionName, countryCode, timezone, regionWords };
}

/** Joins names in blocks, so that loading creates one string for each block and not each name. */
export function encodeNameBlocks(places) {
  const names = places.map(({ name, iataCode }) => (iataCode ? `${name}\t${iataCode}` : name));
  return Array.from({ length: Math.ceil(names.length / NAMES_PER_BLOCK) }, (_, blockIndex) =>
    names.slice(blockIndex * NAMES_PER_BLOCK, (blockIndex + 1) * NAMES_PER_BLOCK).join('\n'),
  );
}

export function readPlace(placeIndex, rowIndex) {
  const names = placeIndex.nameBlocks[Math.floor(rowIndex / NAMES_PER_BLOCK)].split('\n');
  const [name, iataCode] = names[rowIndex % NAMES_PER_BLOCK].split('\t');
  const { regionName, countryCode, timezone } = readArea(placeIndex, rowIndex);
  return {
    name,
    regionName,
    countryCode,
    ...readPosition(placeIndex, rowIndex),
    timezone,
    kind: readKind(placeIndex, rowIndex),
    ...(iataCode && { iataCode }),
  };
}
