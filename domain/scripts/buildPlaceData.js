import path from 'node:path';

import { getDistanceKm } from '../src/geo/index.js';
import { encodeKeyList } from '../src/places/keyLists.js';
import { encodeArea, encodeNameBlocks, encodeRecord } from '../src/places/records.js';
import { createPhoneticKey, createSearchKey, splitSearchWords } from '../src/places/searchKeys.js';
import { groupBy } from './collections.js';
import { readAirports } from './sources/airports.js';
import { buildCountries, buildCountryWords } from './sources/countries.js';
import { readDataDirectory, readDataFile } from './sources/dataFiles.js';
import { promoteDestinations } from './sources/destinations.js';
import { buildRegions } from './sources/regions.js';
import { buildSupplement } from './sources/supplement.js';
import { selectTouristAreaTowns } from './sources/touristAreaTowns.js';
import { readTowns, selectIndexedTowns } from './sources/towns.js';

const MIN_PROMINENT_RANK = 51;
const MIN_COMMON_RANK = 41;
const MAX_DUPLICATE_DISTANCE_KM = 25;

/**
 * Every source yields `{ kind, name, regionName, countryCode, lat, lng, timezone, rank }`, and
 * optionally `synonyms` (as good as the name), `aliases` (weaker), `regionCode` and `iataCode`.
 */
function collectPlaces(dataDirectory) {
  const towns = readTowns();
  const townsByCountry = groupBy(towns, (town) => town.countryCode);
  promoteDestinations(readDataFile(path.join(dataDirectory, 'destinations.csv')), townsByCountry);

  const supplementRows = readDataDirectory(path.join(dataDirectory, 'supplement'));
  const supplement = buildSupplement(supplementRows, townsByCountry);
  const supplementByKey = groupBy(supplement, (place) => createSearchKey(place.name));
  const findInSupplement = (place) =>
    supplementByKey
      .get(createSearchKey(place.name))
      ?.find((row) =>
        place.kind === 'region'
          ? row.countryCode === place.countryCode
          : getDistanceKm(row, place) < MAX_DUPLICATE_DISTANCE_KM,
      );
  const countries = buildCountries(townsByCountry);
  const countryNames = new Map(countries.map(({ countryCode, name }) => [countryCode, name]));

  const notableTowns = selectIndexedTowns(towns);
  const attractions = [...supplement, ...towns.filter((town) => town.isDestination)];
  const indexedTowns = notableTowns.concat(
    selectTouristAreaTowns(towns, notableTowns, attractions),
  );

  // A duplicate town (Capri, Singapore) still names positions, but is not a second search result.
  // The supplement row that replaces it takes over its names in other languages.
  for (const town of indexedTowns) {
    const supplementPlace = findInSupplement(town);
    supplementPlace?.aliases.push(...town.aliases);
    town.isUnlisted = Boolean(supplementPlace) || town.name === countryNames.get(town.countryCode);
  }

  return [
    ...indexedTowns,
    ...buildRegions(towns).filter((region) => !findInSupplement(region)),
    ...countries,
    ...readAirports(),
    ...supplement,
  ];
}

function getNameListName({ kind, rank }) {
  if (kind === 'airport') return 'airports';
  if (rank >= MIN_PROMINENT_RANK) return 'prominent';
  return rank >= MIN_COMMON_RANK ? 'common' : 'rare';
}

function buildKeyLists(places) {
  const entriesByListName = {};
  places.forEach((place, rowIndex) => {
    if (place.isUnlisted) return;
    const addedKeys = new Set(['']);
    function addEntry(text, listName) {
      const key = createSearchKey(text);
      if (addedKeys.has(key)) return;
      addedKeys.add(key);
      (entriesByListName[listName] ??= []).push([key, rowIndex]);
    }
    if (place.iataCode) addEntry(place.iataCode, 'airportCodes');
    for (const name of [place.name, ...(place.synonyms ?? [])]) {
      addEntry(name, getNameListName(place));
    }
    for (const alias of place.aliases ?? []) addEntry(alias, 'aliases');
  });
  entriesByListName.phonetic = entriesByListName.prominent.map(([key, rowIndex]) => [
    createPhoneticKey(key),
    rowIndex,
  ]);
  return Object.fromEntries(
    Object.entries(entriesByListName).map(([name, entries]) => [name, encodeKeyList(entries)]),
  );
}

/** Returns the data that `loadPlaceIndex` loads. */
export function buildPlaceData(dataDirectory) {
  const areas = [];
  const areaIndexesById = new Map();
  function getAreaIndex({ regionName, regionCode = '', countryCode, timezone }) {
    const areaId = [regionName, regionCode, countryCode, timezone].join();
    if (!areaIndexesById.has(areaId)) {
      const regionWords = [...splitSearchWords(regionName), regionCode.toLowerCase()].join(' ');
      areaIndexesById.set(areaId, areas.length);
      areas.push(encodeArea({ regionName, countryCode, timezone, regionWords }));
    }
    return areaIndexesById.get(areaId);
  }

  const rows = collectPlaces(dataDirectory)
    .map((place) => {
      const { kind, lat, lng, rank } = place;
      const layer = kind === 'town' && rank >= MIN_PROMINENT_RANK ? 'city' : kind;
      const record = encodeRecord({ layer, lat, lng, rank, areaIndex: getAreaIndex(place) });
      return { place, record };
    })
    .sort((a, b) => (a.record < b.record ? -1 : Number(a.record > b.record)));
  const places = rows.map(({ place }) => place);

  return {
    records: rows.map(({ record }) => record).join(''),
    nameBlocks: encodeNameBlocks(places),
    areas: areas.join('\n'),
    keyLists: buildKeyLists(places),
    countryWords: buildCountryWords(),
  };
}
