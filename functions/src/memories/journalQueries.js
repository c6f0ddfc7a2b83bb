import {
  createExcerpt,
  getLookupTerm,
  listWords,
  matchesWords,
  MAX_SEARCH_QUERY_LENGTH,
} from '@roamfold/domain/journal';
import { pickFields } from '@roamfold/domain/records';
import { calendarDateSchema } from '@roamfold/domain/validation';
import { z } from 'zod/v3';
import { defineCallable } from '../platform/defineCallable.js';
import { HOUR_MS } from '../platform/rateLimit.js';

const MAX_SCANNED_ENTRY_COUNT = 500;
const MAX_RESULT_COUNT = 50;
const RESULT_FIELDS = ['tripId', 'entryId', 'takenAt', 'placeName', 'photoKey'];
const rateLimit = { name: 'journalQueries', maxCallCount: 600, windowMs: HOUR_MS };

function queryOwnEntries(firestore, userId) {
  return firestore
    .collectionGroup('journalIndex')
    .where('authorId', '==', userId)
    .orderBy('takenAt', 'desc')
    .select('text', ...RESULT_FIELDS);
}

/** A former member's entries stay in the trip, but they can no longer read them. */
async function createResults(firestore, { userId, entries, queryWords = [] }) {
  if (entries.length === 0) return [];
  const tripIds = [...new Set(entries.map(({ tripId }) => tripId))];
  const trips = await firestore.getAll(...tripIds.map((id) => firestore.doc(`trips/${id}`)), {
    fieldMask: ['memberIds'],
  });
  return entries
    .filter(({ tripId }) => trips[tripIds.indexOf(tripId)].get('memberIds').includes(userId))
    .map((entry) => ({
      ...pickFields(entry, RESULT_FIELDS),
      excerpt: createExcerpt(entry.text, queryWords),
    }));
}

/** Most candidates match, so the rest are read only if the first ones do not fill the result. */
async function scanForMatches(query, queryWords) {
  const listMatches = (snapshots) =>
    snapshots
      .map((snapshot) => snapshot.data())
      .filter(({ text, placeName }) => matchesWords(`${text} ${placeName ?? ''}`, queryWords));
  let { docs } = await query.limit(MAX_RESULT_COUNT + 1).get();
  if (docs.length > MAX_RESULT_COUNT && listMatches(docs).length < docs.length) {
    const remainder = query.startAfter(docs.at(-1)).limit(MAX_SCANNED_ENTRY_COUNT - docs.length);
    docs = [...docs, ...(await remainder.get()).docs];
  }
  return { matches: listMatches(docs), scannedCount: docs.length };
}

/** Finds the caller's own entries, newest first. `isPartial` says that there may be more. */
export const searchJournal = defineCallable({
  access: 'account',
  schema: z.object({ query: z.string().max(MAX_SEARCH_QUERY_LENGTH) }),
  rateLimit,
  async handle({ firestore }, { userId, input }) {
    const queryWords = listWords(input.query);
    if (queryWords.length === 0) return { entries: [], isPartial: false };
    const query = queryOwnEntries(firestore, userId).where(
      'terms',
      'array-contains',
      getLookupTerm(queryWords),
    );
    const { matches, scannedCount } = await scanForMatches(query, queryWords);
    const entries = matches.slice(0, MAX_RESULT_COUNT);
    return {
      entries: await createResults(firestore, { userId, entries, queryWords }),
      isPartial: matches.length > MAX_RESULT_COUNT || scannedCount === MAX_SCANNED_ENTRY_COUNT,
    };
  },
});

/** Lists what the caller wrote on the month and day of `date` in earlier years. */
export const listAnniversaryEntries = defineCallable({
  access: 'account',
  schema: z.object({ date: calendarDateSchema }),
  rateLimit,
  async handle({ firestore }, { userId, input: { date } }) {
    const { docs } = await queryOwnEntries(firestore, userId)
      .where('monthDay', '==', date.slice(5))
      .where('takenAt', '<', date)
      .limit(MAX_RESULT_COUNT)
      .get();
    const entries = docs.map((snapshot) => snapshot.data());
    return { entries: await createResults(firestore, { userId, entries }) };
  },
});
