import { systemClock } from './scope.js';
import { listenToTrip } from './tripListener.js';

const OPERATORS = {
  '>=': (first, second) => first >= second,
  '<': (first, second) => first < second,
};

/** Returns entries newest first, in groups of seven that have the same time. */
function createEntries(entryCount) {
  const createEntry = (_, index) => ({ id: `entry-${index}`, takenAt: Math.floor(index / 7) });
  return Array.from({ length: entryCount }, createEntry).reverse();
}

function runQuery(entries, { path, where, limit }) {
  if (path !== 'trips/trip/journalEntries') return [];
  const isMatch = (entry) =>
    where.every(([field, operator, value]) => OPERATORS[operator](entry[field], value));
  return entries.filter(isMatch).slice(0, limit);
}

/** `deliverJournal(entries)` answers every listener and returns the trip's documents. */
function startListening(knownDocuments) {
  const listeners = new Set();
  const resultSizes = [];
  let documents = knownDocuments;
  let reportConsistency;
  function addListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }
  const database = {
    listenToDocument: (_path, { onData }) =>
      addListener(() => onData({ id: 'trip', isMember: true })),
    listenToQuery: (query, { onData }) =>
      addListener((entries) => {
        const result = runQuery(entries, query);
        resultSizes.push(result.length);
        onData(result);
      }),
    listenToConsistency(callback) {
      reportConsistency = callback;
      return () => {};
    },
  };
  const { loadNextPage } = listenToTrip({ database, clock: systemClock, userId: 'ana' }, 'trip', {
    getKnownDocuments: () => documents,
    onSnapshot: (snapshot) => (documents = snapshot.documents),
  });
  function deliverJournal(entries) {
    listeners.forEach((listener) => listener(entries));
    reportConsistency();
    return documents;
  }
  return { deliverJournal, loadNextPage, resultSizes };
}

const countEntries = ({ journalEntries }) => Object.keys(journalEntries).length;

test('a journal that grows past its first page stays whole, also after a restart', () => {
  const { deliverJournal } = startListening();
  deliverJournal(createEntries(29));
  const documents = deliverJournal(createEntries(63));
  expect(countEntries(documents)).toBe(63);
  expect(countEntries(startListening(documents).deliverJournal(createEntries(64)))).toBe(64);
});

test('a long journal opens with one page each time', () => {
  const entries = createEntries(1000);
  const documents = startListening().deliverJournal(entries);
  expect(countEntries(documents)).toBe(30);
  expect(countEntries(startListening(documents).deliverJournal(entries))).toBe(30);
});

test('a long journal loads in bounded results, and changes leave no gap between them', () => {
  const { deliverJournal, loadNextPage, resultSizes } = startListening();
  const entries = createEntries(1000);
  while (deliverJournal(entries).pages.journalEntries.isFull) loadNextPage('journalEntries');
  expect(Object.values(deliverJournal(entries).journalEntries)).toEqual(entries);
  expect(Math.max(...resultSizes)).toBeLessThan(70);

  const changedEntries = createEntries(1050).filter((_, index) => index % 3 > 0);
  const { journalEntries, pages } = deliverJournal(changedEntries);
  expect(Object.values(journalEntries)).toEqual(changedEntries);
  expect(pages.journalEntries).toEqual({ documentCount: 700, isFull: false });
});
