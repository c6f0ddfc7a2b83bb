import lookUpTimezone from '@photostructure/tz-lookup';

import { getDistanceKm } from '../../src/geo/index.js';
import { splitDescriptors } from '../../src/places/descriptors.js';
import { splitSearchWords } from '../../src/places/searchKeys.js';
import { findMinimum } from '../collections.js';

const RANKS_BY_KIND = { region: 64, island: 64, nature: 63, landmark: 61, town: 56 };

/** Tier 2 villages stay off small-scale maps, and tier 3 places rank below a namesake city. */
const PENALTIES_BY_TIER = { 1: 0, 2: 6, 3: 14 };

/** Within this distance a town's zone is more reliable than tz-lookup's simplified borders. */
const MAX_TOWN_TIMEZONE_DISTANCE_KM = 20;

const PARK_SUFFIX_PATTERN = / (National|State|Provincial|Game) (Park|Reserve|Monument)$/;

function removeDescriptors(name) {
  return splitDescriptors(splitSearchWords(name)).nameWords.join(' ');
}

function getTimezone(position, nearestTown, countryTowns) {
  if (getDistanceKm(position, nearestTown) <= MAX_TOWN_TIMEZONE_DISTANCE_KM) {
    return nearestTown.timezone;
  }
  const timezone = lookUpTimezone(position.lat, position.lng);
  return countryTowns.some((town) => town.timezone === timezone) ? timezone : nearestTown.timezone;
}

/** Returns the parks, islands, landmarks and informal regions of domain/data/supplement. */
export function buildSupplement(rows, townsByCountry) {
  return rows.map((row) => {
    const { kind, name, regionName, countryCode, tier, synonyms } = row;
    const position = { lat: Number(row.lat), lng: Number(row.lng) };
    const countryTowns = townsByCountry.get(countryCode);
    const nearestTown = findMinimum(countryTowns, (town) => getDistanceKm(position, town));
    const shortName = name.replace(PARK_SUFFIX_PATTERN, '');
    return {
      kind,
      name,
      synonyms: [shortName, ...synonyms],
      aliases: [name, ...synonyms].map(removeDescriptors),
      regionName,
      regionCode: nearestTown.regionCode,
      countryCode,
      ...position,
      timezone: getTimezone(position, nearestTown, countryTowns),
      rank: RANKS_BY_KIND[kind] - PENALTIES_BY_TIER[tier],
    };
  });
}
