import { getDistanceKm } from '../geo/index.js';
import { visitKeyMatches } from './keyLists.js';
import { readArea, readKind, readPosition } from './records.js';
import { joinSearchWords } from './searchKeys.js';

const MAX_REFERENCE_DISTANCE_KM = 80;

const WORDS_BY_KIND = {
  town: 'city old town village centre center downtown',
  airport: 'international airport',
  country: 'country islands',
  region: 'region state province county district islands',
  island: 'islands',
  nature: 'national park np mountains',
  landmark: 'temple museum ruins',
};

/**
 * Returns a predicate on row indexes for the words beside a name. They may give the place's
 * region, country or kind ("Paris TX", "Lisbon airport"), or a well-known place nearby
 * ("Oia Santorini").
 */
export function createQualifierPredicate(placeIndex, qualifierWords) {
  const referencePositions = [];
  visitKeyMatches(placeIndex.keyLists.prominent, joinSearchWords(qualifierWords), 0, (rowIndex) => {
    if (['country', 'landmark'].includes(readKind(placeIndex, rowIndex))) return;
    referencePositions.push(readPosition(placeIndex, rowIndex));
  });
  // Two letters are a complete code: "CA" must not match "North Carolina".
  const patterns = qualifierWords.map((word) => (word.length === 2 ? ` ${word} ` : ` ${word}`));

  return (rowIndex) => {
    const { regionWords, countryCode } = readArea(placeIndex, rowIndex);
    const kindWords = WORDS_BY_KIND[readKind(placeIndex, rowIndex)];
    const context = ` ${regionWords} ${placeIndex.countryWords[countryCode]} ${kindWords} `;
    return (
      patterns.every((pattern) => context.includes(pattern)) ||
      referencePositions.some(
        (position) =>
          getDistanceKm(position, readPosition(placeIndex, rowIndex)) <= MAX_REFERENCE_DISTANCE_KM,
      )
    );
  };
}
