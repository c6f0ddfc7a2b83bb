import { getDistanceKm } from '../../src/geo/index.js';
import { createSearchKey } from '../../src/places/searchKeys.js';
import { findMinimum, groupBy } from '../collections.js';
import { getCellId, readRecentTowns } from './towns.js';

const TOURIST_AREA_RADIUS_KM = 15;

/** Wider than `TOURIST_AREA_RADIUS_KM` up to 63° of latitude. */
const CELL_DEGREES = 0.3;
const CELL_OFFSETS = [-CELL_DEGREES, 0, CELL_DEGREES];

/** The rank of a town with 5,000 people and no aliases. */
const RECENT_TOWN_RANK = 22;

/** Returns a function that lists the `places` within `TOURIST_AREA_RADIUS_KM` of a position. */
function createNeighbourLookup(places) {
  const placesByCell = groupBy(places, (place) => getCellId(place, CELL_DEGREES));
  const listCellPlaces = (lat, lng) =>
    placesByCell.get(getCellId({ lat, lng }, CELL_DEGREES)) ?? [];
  return (position) =>
    CELL_OFFSETS.flatMap((latOffset) =>
      CELL_OFFSETS.flatMap((lngOffset) =>
        listCellPlaces(position.lat + latOffset, position.lng + lngOffset),
      ),
    ).filter((place) => getDistanceKm(place, position) <= TOURIST_AREA_RADIUS_KM);
}

function hasName(town, name) {
  return town.sourceAliases.includes(name) || createSearchKey(town.name) === createSearchKey(name);
}

/**
 * Returns the villages and districts near `attractions` that `indexedTowns` lacks: the smallest of
 * `towns`, and those that only the newer GeoNames dump has.
 */
export function selectTouristAreaTowns(towns, indexedTowns, attractions) {
  const listNearbyAttractions = createNeighbourLookup(attractions);
  const listNearbyTowns = createNeighbourLookup(towns);
  const isInTouristArea = (town) => listNearbyAttractions(town).length > 0;

  const townIds = new Set(towns.map(({ lat, lng }) => `${lat},${lng}`));
  const recentTowns = readRecentTowns()
    .filter((town) => !townIds.has(`${town.lat},${town.lng}`) && isInTouristArea(town))
    .flatMap((town) => {
      const neighbours = listNearbyTowns(town);
      if (neighbours.length === 0 || neighbours.some((other) => hasName(other, town.name)))
        return [];
      // Beside a border, the nearest town may be in another time zone.
      if (neighbours.some((other) => other.countryCode !== town.countryCode)) return [];
      const { regionCode, timezone } = findMinimum(neighbours, (other) =>
        getDistanceKm(other, town),
      );
      return { ...town, kind: 'town', timezone, regionCode, rank: RECENT_TOWN_RANK, aliases: [] };
    });

  const indexedTownSet = new Set(indexedTowns);
  return [
    ...towns.filter((town) => !indexedTownSet.has(town) && isInTouristArea(town)),
    ...recentTowns,
  ];
}
