import { defineCollection } from '../records/index.js';

export const MAX_SEARCH_QUERY_LENGTH = 100;
const MAX_TERM_LENGTH = 4;
const EXCERPT_LENGTH = 200;
const EXCERPT_LEADING_WORD_COUNT = 4;
/** Thai, Japanese and Chinese have no spaces, so each character is a term. */
const UNSPACED_CHARACTER_PATTERN = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]/g;

/** One server-only document per entry, so that search terms never reach a listener or a cache. */
export const journalIndexCollection = defineCollection('journalIndex', { isListened: false });

/** Splits `text` into lowercase words without accents. */
export function listWords(text) {
  return (
    text
      .normalize('NFKD')
      .replace(/\p{M}/gu, '')
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** Returns the index terms of one word. */
export function listTerms(word) {
  const characters = [...word].slice(0, MAX_TERM_LENGTH);
  const prefixes = characters.map((_, index) => characters.slice(0, index + 1).join(''));
  return [...prefixes, ...(word.match(UNSPACED_CHARACTER_PATTERN) ?? [])];
}

/** Returns the index term that every text which matches the non-empty `queryWords` has. */
export function getLookupTerm(queryWords) {
  const longestWord = queryWords.reduce((best, word) => (word.length > best.length ? word : best));
  return listTerms(longestWord).at(-1);
}

/** Whether each of `queryWords` starts a word of `text`. */
export function matchesWords(text, queryWords) {
  const joinedWords = ` ${listWords(text).join(' ')}`;
  return queryWords.every((word) =>
    joinedWords.includes(word.match(UNSPACED_CHARACTER_PATTERN) ? word : ` ${word}`),
  );
}

/** Returns the start of `text` on one line, or the part around the first of `queryWords`. */
export function createExcerpt(text, queryWords) {
  const words = text.split(/\s+/);
  const matchIndex = words.findIndex((word) => matchesWords(word, queryWords.slice(0, 1)));
  const startIndex = Math.max(0, matchIndex - EXCERPT_LEADING_WORD_COUNT);
  const excerpt = [...words.slice(startIndex).join(' ')].slice(0, EXCERPT_LENGTH).join('');
  return startIndex > 0 ? `…${excerpt}` : excerpt;
}

/** Makes the index document of the entry `id` describe `entry`, which is null once deleted. */
export function updateJournalIndex({ documents, tripId }, { id, authorId, entry }) {
  const words = entry && listWords(`${entry.text} ${entry.placeName ?? ''}`);
  const documentId = `${authorId}_${id}`;
  // The server replaces or deletes only a document that the mutation has read.
  documents.get(journalIndexCollection.name, documentId);
  documents.set(
    journalIndexCollection.name,
    documentId,
    entry && {
      authorId,
      tripId,
      entryId: id,
      text: entry.text,
      placeName: entry.placeName,
      photoKey: entry.photoKeys[0] ?? null,
      takenAt: entry.takenAt,
      monthDay: entry.takenAt.slice(5, 10),
      terms: [...new Set(words.flatMap(listTerms))],
    },
  );
}
