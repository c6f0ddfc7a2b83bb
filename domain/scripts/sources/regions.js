import { getDistanceKm, unwrapLongitude } from '../../src/geo/index.js';
import { createSearchKey } from '../../src/places/searchKeys.js';
import { findMinimum, groupBy } from '../collections.js';

const BASE_RANK = 10;

/** States with postal abbreviations (Montana, Victoria) are better known than towns of the name. */
const STATE_BONUS = 12;

/** Keeps the state of New York below the city. */
const NAMESAKE_TOWN_MARGIN = 8;
const MIN_CITY_POPULATION = 50_000;

const GENERIC_WORD_PATTERN =
  /^(State|Province|Region|Republic|Canton) of | (Province|Region|Department|District|County|Governorate|Prefecture|Oblast|State|Parish|Municipality|Division)$/;

/** Returns the town nearest to the mean position of `towns`, which is on land and in the area. */
export function findCentralTown(towns) {
  const sum = { lat: 0, lng: 0 };
  for (const { lat, lng } of towns) {
    sum.lat += lat;
    sum.lng += unwrapLongitude(lng, towns[0].lng);
  }
  const mean = { lat: sum.lat / towns.length, lng: sum.lng / towns.length };
  return findMinimum(towns, (town) => getDistanceKm(mean, town));
}

function buildRegion(towns) {
  const { regionName: name, regionCode, countryCode, lat, lng, timezone } = findCentralTown(towns);
  const shortName = name.replace(GENERIC_WORD_PATTERN, '');
  const population = towns.reduce((total, town) => total + town.population, 0);
  const rank = BASE_RANK + 6 * Math.log10(population + 500) + (regionCode ? STATE_BONUS : 0);

  const key = createSearchKey(shortName);
  const mainTown = findMinimum(towns, (town) => -town.rank);
  const namesakeTown = [
    mainTown,
    ...towns.filter((town) => town.population >= MIN_CITY_POPULATION),
  ].find((town) =>
    [town.name, ...(town.synonyms ?? [])]
      .concat(regionCode || town !== mainTown ? [] : town.aliases)
      .some((townName) => createSearchKey(townName) === key),
  );
  // The district of Lisbon would only repeat the city in the results.
  if (namesakeTown === mainTown && !regionCode) return null;

  return {
    kind: 'region',
    name,
    synonyms: regionCode ? [shortName, `${shortName} State`] : [shortName],
    regionName: '',
    countryCode,
    lat,
    lng,
    timezone,
    rank: namesakeTown ? Math.min(rank, namesakeTown.rank - NAMESAKE_TOWN_MARGIN) : rank,
  };
}

/** Returns the first-level administrative regions that contain `towns`. */
export function buildRegions(towns) {
  const townsByRegion = groupBy(
    towns.filter((town) => town.regionName),
    (town) => `${town.countryCode}.${town.regionName}`,
  );
  return [...townsByRegion.values()].map(buildRegion).filter(Boolean);
}
