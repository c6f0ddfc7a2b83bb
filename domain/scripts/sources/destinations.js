import { createSearchKey } from '../../src/places/searchKeys.js';
import { findMinimum, groupBy } from '../collections.js';
import { filterAliases } from './towns.js';

/** A rank moves most of the way to its tier's target, which keeps destinations in size order. */
const TARGET_RANKS_BY_TIER = { 1: 70, 2: 56, 3: 48 };
const PROMOTION_RATIO = 0.75;

/** Raises the rank of the towns in destinations.csv above that of their larger namesakes. */
export function promoteDestinations(destinationRows, townsByCountry) {
  const unmatchedNames = [];
  const rowsByCountry = groupBy(destinationRows, (row) => row.countryCode);
  for (const [countryCode, rows] of rowsByCountry) {
    const townsByKey = groupBy(townsByCountry.get(countryCode), ({ name }) =>
      createSearchKey(name),
    );
    for (const { name, region, tier, synonyms } of rows) {
      const names = [name, ...synonyms];
      const candidates = names
        .flatMap((text) => townsByKey.get(createSearchKey(text)) ?? [])
        .filter((town) => !region || [town.regionCode, town.regionName].includes(region));
      if (candidates.length === 0) {
        unmatchedNames.push(`${name} (${countryCode})`);
        continue;
      }
      const town = findMinimum(candidates, ({ rank }) => -rank);
      Object.assign(town, {
        name,
        synonyms,
        aliases: filterAliases(town.sourceAliases),
        rank: town.rank + Math.max(0, TARGET_RANKS_BY_TIER[tier] - town.rank) * PROMOTION_RATIO,
        isDestination: true,
      });
    }
  }
  if (unmatchedNames.length > 0) {
    throw new Error(`destinations.csv rows match no town: ${unmatchedNames.join(', ')}`);
  }
}
