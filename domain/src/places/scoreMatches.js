import { splitDescriptors } from './descriptors.js';
import { visitDoubleTypoMatches, visitKeyMatches, visitTypoMatches } from './keyLists.js';
import { createQualifierPredicate } from './qualifiers.js';
import { readKind, readRank } from './records.js';
import { joinSearchWords } from './searchKeys.js';

/** Penalties are in rank points. Ten times the population is worth 6. */
const PREFIX_PENALTY = 22;
const TYPO_PENALTY = 30;
const TRAILING_QUALIFIER_PENALTY = 6;
const LEADING_QUALIFIER_PENALTY = 24;
const DESCRIPTOR_PENALTY = 10;

const MIN_TYPO_KEY_LENGTH = 4;
const MIN_RARE_TYPO_KEY_LENGTH = 7;
const MIN_LEADING_NAME_KEY_LENGTH = 3;
const MAX_QUALIFIER_WORD_COUNT = 5;

/** A match with this score makes a typo unlikely. */
const CONFIDENT_SCORE = 38;

/**
 * Returns a Map from row index to score: the place's rank minus the penalties of its best match.
 *
 * @param sources `{ listName, penalty, minPrefixLength, maxPrefixMatchCount, typoPolicy }`.
 *   A `typoPolicy` of 'eager' searches for typos unless a match is confident; 'fallback' only when
 *   nothing matches.
 * @param isExactOnly Excludes prefixes, typos and the matches that ignore a word of the query.
 */
export function scoreMatches(placeIndex, words, sources, isExactOnly) {
  const scores = new Map();
  let bestScore = -Infinity;

  function addMatch(rowIndex, penalty) {
    const score = readRank(placeIndex, rowIndex) - penalty;
    if (score > (scores.get(rowIndex) ?? -Infinity)) scores.set(rowIndex, score);
    if (score > bestScore) bestScore = score;
  }

  function addParseMatches({ key, isQualified, matchesQualifier, penalty }) {
    for (const source of sources) {
      const keyList = placeIndex.keyLists[source.listName];
      const isCompleteKey =
        isExactOnly || isQualified || key.length < (source.minPrefixLength ?? 1);
      const maxPrefixMatchCount = isCompleteKey ? 0 : source.maxPrefixMatchCount;
      visitKeyMatches(keyList, key, maxPrefixMatchCount, (rowIndex, isExact) => {
        if (!matchesQualifier(rowIndex)) return;
        addMatch(rowIndex, penalty + source.penalty + (isExact ? 0 : PREFIX_PENALTY));
      });
    }
  }

  const parses = listQueryParses(placeIndex, words);
  const descriptorParse = createDescriptorParse(placeIndex, words);
  if (descriptorParse) parses.push(descriptorParse);
  parses.forEach(addParseMatches);
  if (isExactOnly) return scores;
  if (
    descriptorParse &&
    scores.size === 0 &&
    allowsNamesake(placeIndex, descriptorParse, sources)
  ) {
    // "Lake Viverone": the index has no such lake, but has the town that it is named after.
    addParseMatches({ ...descriptorParse, matchesQualifier: () => true });
  }
  if (bestScore >= CONFIDENT_SCORE) return scores;

  for (const source of sources.filter(({ typoPolicy }) => typoPolicy)) {
    const isFallback = source.typoPolicy === 'fallback';
    if (isFallback && scores.size > 0) continue;
    for (const { key, matchesQualifier, penalty } of isFallback ? parses.slice(0, 1) : parses) {
      if (key.length < (isFallback ? MIN_RARE_TYPO_KEY_LENGTH : MIN_TYPO_KEY_LENGTH)) continue;
      visitTypoMatches(placeIndex.keyLists[source.listName], key, (rowIndex) => {
        if (matchesQualifier(rowIndex)) addMatch(rowIndex, penalty + source.penalty + TYPO_PENALTY);
      });
    }
  }
  if (scores.size > 0) return scores;

  const primaryKeyList = placeIndex.keyLists[sources[0].listName];
  const addWeakMatch = (rowIndex) => addMatch(rowIndex, TYPO_PENALTY);
  if (parses[0].key.length >= MIN_RARE_TYPO_KEY_LENGTH) {
    visitDoubleTypoMatches(primaryKeyList, parses[0].key, addWeakMatch);
  }

  // "Patagonia Chile": the name is known, although the index puts it elsewhere.
  for (const { key } of parses.filter(({ isNameFirst }) => isNameFirst)) {
    // The article in "La Ventana" must not match Los Angeles.
    if (scores.size > 0 || key.length < MIN_LEADING_NAME_KEY_LENGTH) break;
    visitKeyMatches(primaryKeyList, key, 0, addWeakMatch);
  }
  return scores;
}

/**
 * "Heidelberg Castle" and "Lago di Bolsena" name their town. "Lake George" may be named after a
 * person, so that form requires a name that only one place has.
 */
function allowsNamesake(placeIndex, { key, isNameAfterDescriptor }, sources) {
  if (!isNameAfterDescriptor) return true;
  const rowIndexes = new Set();
  for (const { listName } of sources) {
    visitKeyMatches(placeIndex.keyLists[listName], key, 0, (rowIndex) => rowIndexes.add(rowIndex));
  }
  return rowIndexes.size === 1;
}

/** Reads "Isle of Capri" as an island named Capri. Returns null if `words` has no descriptor. */
function createDescriptorParse(placeIndex, words) {
  const { nameWords, kinds, isNameAfterDescriptor } = splitDescriptors(words);
  if (kinds.length === 0) return null;
  return {
    key: joinSearchWords(nameWords),
    isQualified: true,
    isNameAfterDescriptor,
    matchesQualifier: (rowIndex) => kinds.includes(readKind(placeIndex, rowIndex)),
    penalty: DESCRIPTOR_PENALTY,
  };
}

/** Lists the readings of a query: a name alone, then each split into name and qualifier. */
function listQueryParses(placeIndex, words) {
  const createQualifiedParse = (nameWords, qualifierWords, isNameFirst) => ({
    key: joinSearchWords(nameWords),
    isQualified: true,
    isNameFirst,
    matchesQualifier: createQualifierPredicate(placeIndex, qualifierWords),
    penalty: isNameFirst ? TRAILING_QUALIFIER_PENALTY : LEADING_QUALIFIER_PENALTY,
  });
  const parses = [{ key: joinSearchWords(words), matchesQualifier: () => true, penalty: 0 }];
  const maxWordCount = Math.min(words.length - 1, MAX_QUALIFIER_WORD_COUNT);
  for (let wordCount = 1; wordCount <= maxWordCount; wordCount += 1) {
    parses.push(
      createQualifiedParse(words.slice(0, -wordCount), words.slice(-wordCount), true),
      createQualifiedParse(words.slice(wordCount), words.slice(0, wordCount), false),
    );
  }
  return parses;
}
