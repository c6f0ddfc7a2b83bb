import { visitDoubleTypoMatches, visitKeyMatches, visitTypoMatches } from './keyLists.js';
import { listQueryParses } from './queryParses.js';
import { readRank } from './records.js';
import { createPhoneticKey, joinSearchWords } from './searchKeys.js';

/** Penalties are in rank points. Ten times the population is worth 6. */
const PREFIX_PENALTY = 22;
const TYPO_PENALTY = 30;

/** A complete name such as "North Hills" is unlikely to be a name and a descriptor. */
const SPLIT_NAME_PENALTY = 24;

const MIN_TYPO_KEY_LENGTH = 4;
const MIN_RARE_TYPO_KEY_LENGTH = 7;
const MIN_LEADING_NAME_KEY_LENGTH = 3;
const MIN_PHONETIC_KEY_LENGTH = 5;
const MIN_SHORTENED_NAME_KEY_LENGTH = 5;

/** A match with this score makes a typo unlikely. */
const CONFIDENT_SCORE = 38;

/**
 * Returns a Map from row index to score: the place's rank minus the penalties of its best match.
 *
 * @param sources `{ listName, penalty, minPrefixLength, maxPrefixMatchCount, typoPolicy }`.
 *   A `typoPolicy` of 'eager' searches for typos unless a match is confident; 'fallback' only when
 *   nothing matches. The first source may also have a `phoneticListName`.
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

  function addParseMatches({ key, isQualified, matchesRow, penalty }) {
    for (const source of sources) {
      const keyList = placeIndex.keyLists[source.listName];
      const isCompleteKey =
        isExactOnly || isQualified || key.length < (source.minPrefixLength ?? 1);
      const maxPrefixMatchCount = isCompleteKey ? 0 : source.maxPrefixMatchCount;
      visitKeyMatches(keyList, key, maxPrefixMatchCount, (rowIndex, isExact) => {
        if (!matchesRow(rowIndex)) return;
        addMatch(rowIndex, penalty + source.penalty + (isExact ? 0 : PREFIX_PENALTY));
      });
    }
  }

  const parses = listQueryParses(placeIndex, words);
  const [wholeParse, ...splitParses] = parses;
  const nameSources = sources.filter(({ penalty }) => penalty === 0);
  const isCompleteName = countExactMatches(placeIndex, wholeParse.key, nameSources) > 0;
  const splitPenalty = isCompleteName ? SPLIT_NAME_PENALTY : 0;
  addParseMatches(wholeParse);
  for (const parse of splitParses) {
    addParseMatches({ ...parse, penalty: parse.penalty + splitPenalty });
  }
  if (isExactOnly) return scores;

  // "Opera House Sydney": the name has the same words, starting at a later one.
  for (let startIndex = 1; startIndex < words.length && scores.size === 0; startIndex += 1) {
    const key = joinSearchWords([...words.slice(startIndex), ...words.slice(0, startIndex)]);
    addParseMatches({ ...wholeParse, key, isQualified: true });
  }
  // "Lake Viverone": the index has no such lake, but has the town that it is named after.
  for (const { namesakeParse } of parses) {
    if (!namesakeParse || scores.size > 0) continue;
    const { key, requiresUniqueName } = namesakeParse;
    if (requiresUniqueName && countExactMatches(placeIndex, key, sources) !== 1) continue;
    addParseMatches(namesakeParse);
  }
  // "Garmisch Germany": the name before the qualifier is shortened.
  for (const parse of parses) {
    if (scores.size > 0 || parse.key.length < MIN_SHORTENED_NAME_KEY_LENGTH) continue;
    if (parse.isNameFirst || parse.namesakeParse) addParseMatches({ ...parse, isQualified: false });
  }
  if (bestScore >= CONFIDENT_SCORE) return scores;

  for (const source of sources.filter(({ typoPolicy }) => typoPolicy)) {
    const isFallback = source.typoPolicy === 'fallback';
    if (isFallback && scores.size > 0) continue;
    for (const { key, matchesRow, penalty } of isFallback ? [wholeParse] : parses) {
      if (key.length < (isFallback ? MIN_RARE_TYPO_KEY_LENGTH : MIN_TYPO_KEY_LENGTH)) continue;
      visitTypoMatches(placeIndex.keyLists[source.listName], key, (rowIndex) => {
        if (matchesRow(rowIndex)) addMatch(rowIndex, penalty + source.penalty + TYPO_PENALTY);
      });
    }
  }
  if (scores.size > 0) return scores;

  const primaryKeyList = placeIndex.keyLists[sources[0].listName];
  const addWeakMatch = (rowIndex) => addMatch(rowIndex, TYPO_PENALTY);
  if (wholeParse.key.length >= MIN_RARE_TYPO_KEY_LENGTH) {
    visitDoubleTypoMatches(primaryKeyList, wholeParse.key, addWeakMatch);
  }
  if (sources[0].phoneticListName && wholeParse.key.length >= MIN_PHONETIC_KEY_LENGTH) {
    const phoneticKeyList = placeIndex.keyLists[sources[0].phoneticListName];
    visitKeyMatches(phoneticKeyList, createPhoneticKey(wholeParse.key), 0, addWeakMatch);
  }

  // "Patagonia Chile": the name is known, although the index puts it elsewhere.
  for (const { key } of parses.filter(({ isNameFirst }) => isNameFirst)) {
    // The article in "La Ventana" must not match Los Angeles.
    if (scores.size > 0 || key.length < MIN_LEADING_NAME_KEY_LENGTH) break;
    visitKeyMatches(primaryKeyList, key, 0, addWeakMatch);
  }
  return scores;
}

function countExactMatches(placeIndex, key, sources) {
  const rowIndexes = new Set();
  for (const { listName } of sources) {
    visitKeyMatches(placeIndex.keyLists[listName], key, 0, (rowIndex) => rowIndexes.add(rowIndex));
  }
  return rowIndexes.size;
}
