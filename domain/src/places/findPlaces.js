import { getDistanceKm, hasPosition } from '../geo/index.js';
import { isGenericWord, removeAirportDescriptors } from './descriptors.js';
import { findNearbySightRows } from './nearbySights.js';
import { readKind, readPlace, readPosition, readRank } from './records.js';
import { scoreMatches } from './scoreMatches.js';
import { splitSearchWords } from './searchKeys.js';
import { listNearbyRows } from './spatialSearch.js';

const MAX_QUERY_LENGTH = 120;

/** Matches "GOA" and "GOA airport", but not a longer query typed in capitals. */
const IATA_CODE_PATTERN = /^[A-Z]{3}($| .*[a-z])/;

const PLACE_SOURCES = [
  {
    listName: 'prominent',
    phoneticListName: 'phonetic',
    penalty: 0,
    maxPrefixMatchCount: 800,
    typoPolicy: 'eager',
  },
  { listName: 'common', penalty: 0, maxPrefixMatchCount: 150, typoPolicy: 'eager' },
  { listName: 'rare', penalty: 0, maxPrefixMatchCount: 100, typoPolicy: 'fallback' },
  {
    listName: 'aliases',
    penalty: 15,
    minPrefixLength: 4,
    maxPrefixMatchCount: 150,
    typoPolicy: 'fallback',
  },
];
const AIRPORT_SOURCE = { listName: 'airports', penalty: 8, maxPrefixMatchCount: 100 };
const AIRPORT_CODE_SOURCE = { listName: 'airportCodes', penalty: 0, maxPrefixMatchCount: 0 };

/** `SAN` is probably a code, and `san` the start of a name, except in an airport search. */
const UPPER_CASE_CODE_BONUS = 12;
const LOWER_CASE_CODE_PENALTY = 7;
const AIRPORT_SEARCH_CODE_BONUS = 30;

const MAX_PROXIMITY_BONUS = 36;
const HALF_BONUS_DISTANCE_KM = 120;

/** Exceeds the proximity bonus, so that "Lyon" in Paris is the city before Gare de Lyon. */
const PARTIAL_NAME_PENALTY = 38;

const AIRPORT_CATCHMENT_KM = 100;
const CATCHMENT_PENALTY_PER_KM = 0.2;
const TOP_PLACE_SCORE = 70;

/** Of the airports named Florence, prefers the one that serves the best-known Florence. */
const NAMESAKE_AIRPORT_BONUS = 5;

const MIN_LARGE_AIRPORT_RANK = 50;

/** More matches than this come from a short prefix, and not from a complete name. */
const MAX_NAMESAKE_MATCH_COUNT = 50;

/** A village such as Home, Washington reaches this score only with the proximity bonus. */
const MIN_EXACT_PLACE_SCORE = 35;

function sortMatches(scores) {
  return [...scores].sort((a, b) => b[1] - a[1]);
}

function scorePlaces(placeIndex, words, query, isExactOnly) {
  const isCode = IATA_CODE_PATTERN.test(query.trim());
  const codePenalty = isCode ? -UPPER_CASE_CODE_BONUS : LOWER_CASE_CODE_PENALTY;
  const nameWords = removeAirportDescriptors(words);
  if (nameWords.length < words.length) {
    return scoreAirports(placeIndex, nameWords, codePenalty, isExactOnly);
  }
  const sources = [...PLACE_SOURCES, AIRPORT_SOURCE];
  // Words such as "gym" and "bus" are also airport codes.
  if (isCode || !isExactOnly) sources.push({ ...AIRPORT_CODE_SOURCE, penalty: codePenalty });
  const scores = scoreMatches(placeIndex, words, sources, isExactOnly);
  if (!isCode) demoteNamesakeAirport(placeIndex, scores);
  return scores;
}

/** A small airport outranks the village or island that it is named after; this swaps the two. */
function demoteNamesakeAirport(placeIndex, scores) {
  if (scores.size < 2 || scores.size > MAX_NAMESAKE_MATCH_COUNT) return;
  const [[airportRowIndex, airportScore], ...otherMatches] = sortMatches(scores);
  if (readKind(placeIndex, airportRowIndex) !== 'airport') return;
  if (readRank(placeIndex, airportRowIndex) >= MIN_LARGE_AIRPORT_RANK) return;
  const position = readPosition(placeIndex, airportRowIndex);
  const namesakeMatch = otherMatches.find(
    ([rowIndex]) =>
      readKind(placeIndex, rowIndex) !== 'airport' &&
      getDistanceKm(position, readPosition(placeIndex, rowIndex)) <= AIRPORT_CATCHMENT_KM,
  );
  if (!namesakeMatch) return;
  const [namesakeRowIndex, namesakeScore] = namesakeMatch;
  scores.set(namesakeRowIndex, airportScore).set(airportRowIndex, namesakeScore);
}

/** Scores airports by code and name, and those that serve the best place for `words` (Kyoto). */
function scoreAirports(placeIndex, words, codePenalty, isExactOnly) {
  const sources = [
    { ...AIRPORT_SOURCE, penalty: 0, maxPrefixMatchCount: 800, typoPolicy: 'eager' },
    { ...AIRPORT_CODE_SOURCE, penalty: codePenalty },
  ];
  const scores = scoreMatches(placeIndex, words, sources, isExactOnly);
  const [placeMatch] = sortMatches(scoreMatches(placeIndex, words, PLACE_SOURCES, isExactOnly));
  if (!placeMatch) return scores;

  const [placeRowIndex, placeScore] = placeMatch;
  const position = readPosition(placeIndex, placeRowIndex);
  const isCountry = readKind(placeIndex, placeRowIndex) === 'country';
  const airportRows = listNearbyRows(placeIndex, ['airport'], position, AIRPORT_CATCHMENT_KM);
  for (const { rowIndex, distanceKm } of airportRows) {
    const distancePenalty = isCountry ? 0 : distanceKm * CATCHMENT_PENALTY_PER_KM;
    const placePenalty = Math.max(0, TOP_PLACE_SCORE - placeScore);
    const score = readRank(placeIndex, rowIndex) - placePenalty - distancePenalty;
    const nameScore = (scores.get(rowIndex) ?? -Infinity) + NAMESAKE_AIRPORT_BONUS;
    scores.set(rowIndex, Math.max(score, nameScore));
  }
  return scores;
}

function addNearbySights(placeIndex, scores, words, near) {
  for (const rowIndex of findNearbySightRows(placeIndex, words, near)) {
    const score = readRank(placeIndex, rowIndex) - PARTIAL_NAME_PENALTY;
    scores.set(rowIndex, Math.max(score, scores.get(rowIndex) ?? score));
  }
}

function scoreQuery(placeIndex, query, { near, isAirportOnly, isExactOnly }) {
  const words = splitSearchWords(query.slice(0, MAX_QUERY_LENGTH));
  if (words.length === 0) return new Map();

  const scores = isAirportOnly
    ? scoreAirports(placeIndex, words, -AIRPORT_SEARCH_CODE_BONUS, isExactOnly)
    : scorePlaces(placeIndex, words, query, isExactOnly);
  if (hasPosition(near)) {
    if (!isAirportOnly && !isExactOnly) addNearbySights(placeIndex, scores, words, near);
    scores.forEach((score, rowIndex) => {
      const distanceKm = getDistanceKm(near, readPosition(placeIndex, rowIndex));
      scores.set(rowIndex, score + MAX_PROXIMITY_BONUS / (1 + distanceKm / HALF_BONUS_DISTANCE_KM));
    });
  }
  return scores;
}

/**
 * Returns the places that `query` most likely means, best first, as
 * `{ name, regionName, countryCode, lat, lng, timezone, kind, iataCode? }`.
 *
 * @param {{ near?: { lat: number, lng: number }, isAirportOnly?: boolean }} [options]
 *   `near` prefers that position's surroundings.
 */
export function findPlaces(placeIndex, query, maxResultCount, options = {}) {
  return sortMatches(scoreQuery(placeIndex, query, options))
    .slice(0, maxResultCount)
    .map(([rowIndex]) => readPlace(placeIndex, rowIndex));
}

/**
 * Returns the first result of `findPlaces` if it is safe to select unseen, and otherwise null.
 * `query` must name it in full, and it must be well known or close to `options.near`.
 */
export function findExactPlace(placeIndex, query, options = {}) {
  const [bestMatch] = sortMatches(scoreQuery(placeIndex, query, options));
  if (!bestMatch || splitSearchWords(query).every(isGenericWord)) return null;
  const [rowIndex] = bestMatch;
  const exactScores = scoreQuery(placeIndex, query, { ...options, isExactOnly: true });
  return exactScores.get(rowIndex) >= MIN_EXACT_PLACE_SCORE
    ? readPlace(placeIndex, rowIndex)
    : null;
}
