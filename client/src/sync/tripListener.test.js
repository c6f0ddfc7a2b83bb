import { systemClock } from './scope.js';
import { listenToTrip } from './tripListener.js';

/** Returns `deliverJournal(entryCount)`, which answers every listener and returns the documents. */
function startListening(knownDocuments) {
  const listeners = new Set();
  let documents = knownDocuments;
  let reportConsistency;
  function addListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }
  const database = {
    listenToDocument: (_path, { onData }) =>
      addListener(() => onData({ id: 'trip', isMember: true })),
    listenToQuery: ({ path, limit }, { onData }) =>
      addListener((entries) =>
        onData(path === 'trips/trip/journalEntries' ? entries.slice(0, limit) : []),
      ),
    listenToConsistency(callback) {
      reportConsistency = callback;
      return () => {};
    },
  };
  listenToTrip({ database, clock: systemClock, userId: 'ana' }, 'trip', {
    getKnownDocuments: () => documents,
    onSnapshot: (snapshot) => (documents = snapshot.documents),
  });
  return function deliverJournal(entryCount) {
    const entries = Array.from({ length: entryCount }, (_, index) => ({ id: `entry-${index}` }));
    listeners.forEach((listener) => listener(entries));
    reportConsistency();
    return documents;
  };
}

const countEntries = ({ journalEntries }) => Object.keys(journalEntries).length;

test('a journal that grows past its first page stays whole, also after a restart', () => {
  const deliverJournal = startListening();
  deliverJournal(29);
  const documents = deliverJournal(63);
  expect(countEntries(documents)).toBe(63);
  expect(countEntries(startListening(documents)(64))).toBe(64);
});

test('a long journal opens with one page each time', () => {
  const documents = startListening()(1000);
  expect(countEntries(documents)).toBe(30);
  expect(countEntries(startListening(documents)(1000))).toBe(30);
});
