import {
  convertEntryToValues,
  convertPositionToPlace,
  convertValuesToEntry,
  createEntryValues,
  entryFormSchema,
  groupEntriesByDate,
  mergeJournalPages,
} from '../journalViews/index.js';
import { createTestTrip, getThrownReason, LISBON_LEG } from '../testing/index.js';
import {
  createExcerpt,
  getJournalKind,
  getLookupTerm,
  listEntryEditMutations,
  listWords,
  matchesWords,
} from './index.js';

const createKeys = (count) => Array.from({ length: count }, (_, index) => `ana_photo-${index}`);

function createJournal(fields = {}) {
  const trip = createTestTrip();
  const applyMutation = ({ name, args }, options) => trip.runMutation(name, args, options);
  const entry = {
    id: 'entry',
    text: 'A secret',
    takenAt: '2027-06-02T07:00',
    timezone: 'Asia/Tokyo',
    ...fields,
  };
  applyMutation(getJournalKind(entry.visibility).createInsertMutation(entry));
  const getEntry = () =>
    trip.documents.get('journalEntries', 'entry') ??
    trip.documents.get('privateJournalEntries', 'entry');
  const listEditMutations = (changes) => {
    const baseEntry = getEntry();
    const values = { ...convertEntryToValues(baseEntry), ...changes };
    return listEntryEditMutations(
      baseEntry,
      convertValuesToEntry(values, { trip: trip.getTrip(), baseEntry }),
    );
  };
  return { ...trip, applyMutation, getEntry, listEditMutations };
}

test('only the author edits, moves or deletes an entry', () => {
  const { runMutation } = createJournal();
  for (const [name, args] of [
    ['updateJournalEntry', { changes: { text: 'Mine now' }, base: {} }],
    ['moveJournalEntry', { visibility: 'private' }],
    ['deleteJournalEntry', {}],
  ]) {
    const runAsMember = () => runMutation(name, { id: 'entry', ...args }, { userId: 'ben' });
    expect(getThrownReason(runAsMember)).toBe('author-only');
  }
});

test('an eleventh photo is refused on create and on edit, as is an empty entry', () => {
  expect(() => createJournal({ photoKeys: createKeys(11) })).toThrow('up to 10 photos');
  const { applyMutation, listEditMutations } = createJournal({ photoKeys: createKeys(10) });
  const editEntry = (changes) => () => applyMutation(listEditMutations(changes)[0]);
  expect(editEntry({ photoKeys: createKeys(11) })).toThrow('up to 10 photos');
  expect(getThrownReason(editEntry({ text: ' ', photoKeys: [] }))).toBe('invalid-input');
});

test('a key has one parent', () => {
  const [coverKey] = createKeys(1);
  const { runMutation } = createJournal({ photoKeys: [coverKey], visibility: 'private' });
  expect(getThrownReason(() => runMutation('setTripCover', { coverKey }))).toBe('photo-in-use');
});

test('Activity holds no journal text, and nothing of a private entry', () => {
  const listSummaries = (journal) =>
    journal.listDocuments('activityEntries').map(({ summary }) => summary);
  const journal = createJournal();
  journal.runMutation('deleteJournalEntry', { id: 'entry' });
  expect(JSON.stringify(journal.listDocuments('activityEntries'))).not.toContain('secret');
  expect(listSummaries(journal)).toContain('added a journal entry');
  expect(listSummaries(createJournal({ visibility: 'private' }))).toEqual(['created the trip']);
});

test.each([
  ['members', 'For all', 'private', 'For me'],
  ['private', 'For me', 'publishable', 'For all'],
])(
  'an edit from %s never shares the private text',
  (visibility, text, nextVisibility, nextText) => {
    const journal = createJournal({ visibility, text });
    for (const mutation of journal.listEditMutations({
      visibility: nextVisibility,
      text: nextText,
    })) {
      journal.applyMutation(mutation);
      expect(JSON.stringify(journal.listDocuments('journalEntries'))).not.toContain('For me');
    }
    expect(journal.getEntry()).toMatchObject({ visibility: nextVisibility, text: nextText });
    expect(journal.listDocuments('journalIndex')).toMatchObject([{ text: nextText }]);
  },
);

test('undoing a deletion attaches the photos again', () => {
  const journal = createJournal({ photoKeys: createKeys(1) });
  const entry = journal.getEntry();
  journal.runMutation('deleteJournalEntry', { id: entry.id });
  expect(journal.listDocuments('media')).toMatchObject([{ parentPath: null }]);
  journal.applyMutation(getJournalKind(entry.visibility).createInsertMutation(entry));
  expect(journal.listDocuments('media')).toMatchObject([
    { parentPath: 'trips/trip/journalEntries/entry', unreferencedAt: null },
  ]);
});

test('an entry at 07:00 in Tokyo has the Tokyo date on a European device, and keeps it', () => {
  const trip = createTestTrip({
    legs: [{ ...LISBON_LEG, timezone: 'Asia/Tokyo', dayCount: 5 }],
  }).getTrip();
  const now = new Date('2027-06-01T22:00Z');
  const values = {
    ...createEntryValues({ trip, now, deviceTimezone: 'Europe/Berlin' }),
    text: 'Dawn',
  };
  const entry = convertValuesToEntry(entryFormSchema.parse(values), { trip });
  expect(entry).toMatchObject({ takenAt: '2027-06-02T07:00', timezone: 'Asia/Tokyo' });
  expect(groupEntriesByDate([{ entry }], trip)).toMatchObject([
    { date: '2027-06-02', dayNumber: 2 },
  ]);
  expect(createJournal().listEditMutations({})).toEqual([]);
});

test('pages are merged newest first, and the least loaded list is next', () => {
  const createSource = (tripId, times, boundary) => ({
    tripId,
    boundary,
    entries: times.map((takenAt) => ({ takenAt })),
  });
  const { rows, nextSource } = mergeJournalPages([
    createSource('a', ['2', '6'], '2'),
    createSource('b', ['5', '7'], '5'),
    createSource('c', ['1'], null),
  ]);
  expect(rows.map(({ entry }) => entry.takenAt).join('')).toBe('76521');
  expect(nextSource.tripId).toBe('b');
});

test('a position is rounded, and named after the nearest town', () => {
  const position = { lat: 63.532149, lng: -19.511432 };
  const getPlace = (distanceKm) => convertPositionToPlace(position, { name: 'Vík', distanceKm });
  expect(getPlace(2)).toMatchObject({ name: 'Vík', lat: 63.532, lng: -19.511 });
  expect(getPlace(30).name).toBe('Near Vík');
  expect(convertPositionToPlace(position, null).name).toBe('63.532, -19.511');
});

test.each(['sao', 'SÃO pau', 'p', '京都', 'pastel feira'])(
  'the query %s finds its entry',
  (query) => {
    const text = 'We ate one more very hot pastel at the feira in São Paulo. 明日は京都へ';
    const [{ terms }] = createJournal({ text }).listDocuments('journalIndex');
    expect(terms).toContain(getLookupTerm(listWords(query)));
    expect(matchesWords(createExcerpt(text, listWords(query)), listWords(query))).toBe(true);
    expect(matchesWords(text, listWords(`${query} aulo`))).toBe(false);
  },
);
