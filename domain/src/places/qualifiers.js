import { getDistanceKm } from '../geo/index.js';
import { visitKeyMatches } from './keyLists.js';
import { readArea, readKind, readPosition, readRank } from './records.js';
import { joinSearchWords } from './searchKeys.js';

const MAX_REFERENCE_DISTANCE_KM = 80;

/** A city is not located by a much smaller neighbour: "London Southend" is not London. */
const MAX_REFERENCE_RANK_GAP = 20;

/** Introduce a qualifier without being part of it: "Co. Cork", "near Siena". */
const CONNECTIVES = new Set(['co', 'county', 'in', 'near']);

const WORDS_BY_KIND = {
  town: 'city old town village centre center downtown',
  airport: 'international airport',
  country: 'country islands',
  region: 'region state province county district islands',
  island: 'islands',
  nature: 'national park np mountains',
  landmark: 'temple museum ruins',
};

function listReferenceRows(placeIndex, key, listNames) {
  const rowIndexes = [];
  for (const listName of listNames) {
    // "Holland" is the country, and not also the town in Michigan.
    if (rowIndexes.length > 0) break;
    visitKeyMatches(placeIndex.keyLists[listName], key, 0, (rowIndex) => rowIndexes.push(rowIndex));
  }
  return rowIndexes.filter(
    (rowIndex) => !['country', 'landmark'].includes(readKind(placeIndex, rowIndex)),
  );
}

function isNearReference(placeIndex, rowIndex, referenceRowIndex) {
  const rankGap = readRank(placeIndex, rowIndex) - readRank(placeIndex, referenceRowIndex);
  const distanceKm = getDistanceKm(
    readPosition(placeIndex, rowIndex),
    readPosition(placeIndex, referenceRowIndex),
  );
  return rankGap <= MAX_REFERENCE_RANK_GAP && distanceKm <= MAX_REFERENCE_DISTANCE_KM;
}

/**
 * Returns a predicate on row indexes for the words beside a name. They may give the place's
 * region, country or kind ("Paris TX", "Lisbon airport"), or a nearby place ("Oia Santorini") from
 * the first of `referenceListNames` that has the name.
 */
export function createQualifierPredicate(placeIndex, words, referenceListNames) {
  const qualifierWords = words.length > 1 && CONNECTIVES.has(words[0]) ? words.slice(1) : words;
  const referenceRowIndexes = listReferenceRows(
    placeIndex,
    joinSearchWords(qualifierWords),
    referenceListNames,
  );
  // Two letters are a complete code: "CA" must not match "North Carolina".
  const patterns = qualifierWords.map((word) => (word.length === 2 ? ` ${word} ` : ` ${word}`));

  return (rowIndex) => {
    const { regionWords, countryCode } = readArea(placeIndex, rowIndex);
    const kind = readKind(placeIndex, rowIndex);
    const countryWords = placeIndex.countryWords[countryCode];
    const context = ` ${regionWords} ${countryWords} ${WORDS_BY_KIND[kind]} `;
    if (patterns.every((pattern) => context.includes(pattern))) return true;
    return (
      kind !== 'country' &&
      referenceRowIndexes.some((index) => isNearReference(placeIndex, rowIndex, index))
    );
  };
}
