import lookUpTimezone from '@photostructure/tz-lookup';

import { getDistanceKm } from '../../src/geo/index.js';
import { findMinimum } from '../collections.js';

const RANKS_BY_KIND = { region: 64, island: 64, nature: 63, landmark: 61, town: 56 };

/** Within this distance a town's zone is more reliable than tz-lookup's simplified borders. */
const MAX_TOWN_TIMEZONE_DISTANCE_KM = 20;

const PARK_SUFFIX_PATTERN = / (National|State|Provincial|Game) (Park|Reserve|Monument)$/;
const GENERIC_WORD_PATTERN =
  /^(Mount|Lake|Isle of|Koh) | (Islands?|Desert|Mountains|Valley|Falls|Bay|Beach|Glacier|Peninsula|Museum|Castle|Palace|Temple|Crater|Lakes?|Gorge|Caves?|Delta|Volcano)$/;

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
    const { kind, name, regionName, countryCode, synonyms } = row;
    const position = { lat: Number(row.lat), lng: Number(row.lng) };
    const countryTowns = townsByCountry.get(countryCode);
    const nearestTown = findMinimum(countryTowns, (town) => getDistanceKm(position, town));
    const shortName = name.replace(PARK_SUFFIX_PATTERN, '');
    return {
      kind,
      name,
      synonyms: [shortName, ...synonyms],
      aliases: [shortName.replace(GENERIC_WORD_PATTERN, '')],
      regionName,
      regionCode: nearestTown.regionCode,
      countryCode,
      ...position,
      timezone: getTimezone(position, nearestTown, countryTowns),
      rank: RANKS_BY_KIND[kind],
    };
  });
}
