import { splitDescriptors } from './descriptors.js';
import { createQualifierPredicate } from './qualifiers.js';
import { readKind } from './records.js';
import { joinSearchWords } from './searchKeys.js';

/** Penalties are in rank points. */
const TRAILING_QUALIFIER_PENALTY = 6;
const LEADING_QUALIFIER_PENALTY = 24;
const DESCRIPTOR_PENALTY = 10;

const MAX_QUALIFIER_WORD_COUNT = 5;

/** Only a well-known place qualifies the name after it: "Alleppey Kerala" is not the state. */
const LEADING_REFERENCE_LISTS = ['prominent'];
const TRAILING_REFERENCE_LISTS = ['prominent', 'common', 'aliases'];

/**
 * Lists the readings of a query as `{ key, matchesRow, penalty }`: a name alone, then each split
 * into name and qualifier, then each of those without the name's descriptors.
 */
export function listQueryParses(placeIndex, words) {
  const createQualifiedParse = (nameWords, qualifierWords, isNameFirst) => ({
    nameWords,
    key: joinSearchWords(nameWords),
    isQualified: true,
    isNameFirst,
    matchesRow: createQualifierPredicate(
      placeIndex,
      qualifierWords,
      isNameFirst ? TRAILING_REFERENCE_LISTS : LEADING_REFERENCE_LISTS,
    ),
    penalty: isNameFirst ? TRAILING_QUALIFIER_PENALTY : LEADING_QUALIFIER_PENALTY,
  });
  const parses = [
    { nameWords: words, key: joinSearchWords(words), matchesRow: () => true, penalty: 0 },
  ];
  const maxWordCount = Math.min(words.length - 1, MAX_QUALIFIER_WORD_COUNT);
  for (let wordCount = 1; wordCount <= maxWordCount; wordCount += 1) {
    parses.push(
      createQualifiedParse(words.slice(0, -wordCount), words.slice(-wordCount), true),
      createQualifiedParse(words.slice(wordCount), words.slice(0, wordCount), false),
    );
  }
  return [...parses, ...parses.flatMap((parse) => createDescriptorParse(placeIndex, parse) ?? [])];
}

/**
 * Reads "Isle of Capri" as an island named Capri; its `namesakeParse` accepts any kind of place.
 * Returns null if the name in `parse` has no descriptor.
 */
function createDescriptorParse(placeIndex, parse) {
  const { nameWords, kinds, isNameAfterDescriptor } = splitDescriptors(parse.nameWords);
  if (kinds.length === 0) return null;
  const namesakeParse = {
    key: joinSearchWords(nameWords),
    isQualified: true,
    // "Lake George" may be named after a person, unlike "Lago di Bolsena" or "Heidelberg Castle".
    requiresUniqueName: isNameAfterDescriptor && !parse.isQualified,
    matchesRow: parse.matchesRow,
    penalty: parse.penalty + DESCRIPTOR_PENALTY,
  };
  return {
    ...namesakeParse,
    namesakeParse,
    matchesRow: (rowIndex) =>
      kinds.includes(readKind(placeIndex, rowIndex)) && parse.matchesRow(rowIndex),
  };
}
