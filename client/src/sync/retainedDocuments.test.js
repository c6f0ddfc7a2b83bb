import { journalEntryKind } from '@roamfold/domain/journal';
import { joinShards, splitIntoShards } from './cacheShards.js';
import { selectPageBoundary } from './pageBoundary.js';
import { syncEvents, syncSlice } from './syncSlice.js';

/** Returns entries newest first. */
const createEntries = (entryCount, text = 'A day') =>
  Array.from({ length: entryCount }, (_, index) => ({
    id: `entry-${index}`,
    takenAt: `${9000 - index}-01-01T10:00`,
    text,
  }));

function receiveWindow(state, entries, limit) {
  const windowEntries = entries.slice(0, limit);
  const documents = {
    journalEntries: Object.fromEntries(windowEntries.map((entry) => [entry.id, entry])),
    pages: {
      journalEntries: { documentCount: windowEntries.length, isFull: entries.length >= limit },
    },
  };
  const snapshot = { tripId: 'trip', documents, syncState: {} };
  return syncSlice.reducer(state, syncEvents.tripSnapshotReceived(snapshot));
}

function restartApp(state) {
  const shards = splitIntoShards(state.caches.trip.documents);
  const storedCache = { documents: joinShards([...shards.keys()], [...shards.values()]) };
  return syncSlice.reducer(
    undefined,
    syncEvents.tripCacheRestored({ tripId: 'trip', storedCache }),
  );
}

const getEntries = (state) => state.caches.trip.documents.journalEntries;
const getBoundary = (sync) => selectPageBoundary({ sync }, 'trip', journalEntryKind.collection);

test('a long journal stays whole through a visit that loads only its newest page', () => {
  const entries = createEntries(450);
  const firstVisit = restartApp(receiveWindow(undefined, entries, 480));
  const state = restartApp(receiveWindow(firstVisit, entries, 30));
  expect(Object.keys(getEntries(state))).toHaveLength(450);
  expect(getBoundary(state)).toBeNull();
});

test('a partly read journal keeps what was read, and knows that more exists', () => {
  const entries = createEntries(450);
  const state = restartApp(receiveWindow(receiveWindow(undefined, entries, 240), entries, 30));
  expect(getBoundary(state)).toBe(entries[239].takenAt);
});

test('a deleted entry leaves the device when a listener covers its time', () => {
  const entries = createEntries(450);
  const remainingEntries = entries.filter((_, index) => index !== 5 && index !== 300);
  let state = receiveWindow(receiveWindow(undefined, entries, 480), remainingEntries, 30);
  expect(getEntries(state)['entry-5']).toBeUndefined();
  expect(state.caches.trip.documents.pages.journalEntries.hasRetainedDocuments).toBe(true);
  state = receiveWindow(state, remainingEntries, 480);
  expect(Object.values(getEntries(state))).toEqual(remainingEntries);
  expect(state.caches.trip.documents.pages.journalEntries.hasRetainedDocuments).toBeUndefined();
});

test('a journal over the storage limit keeps its newest entries', () => {
  const entries = createEntries(400, 'a'.repeat(5000));
  const state = restartApp(restartApp(receiveWindow(undefined, entries, 480)));
  const storedCount = Object.keys(getEntries(state)).length;
  expect(JSON.stringify(Object.values(getEntries(state))).length).toBeLessThan(1_001_000);
  expect(storedCount).toBeGreaterThan(190);
  expect(getBoundary(state)).toBe(entries[storedCount - 1].takenAt);
  expect(getBoundary(receiveWindow(state, entries, 30))).toBe(entries[storedCount - 1].takenAt);
});

test('a snapshot that precedes the stored copy does not discard it', () => {
  const entries = createEntries(450);
  const storedCache = receiveWindow(undefined, entries, 480).caches.trip;
  const state = syncSlice.reducer(
    receiveWindow(undefined, entries, 30),
    syncEvents.tripCacheRestored({ tripId: 'trip', storedCache }),
  );
  expect(Object.keys(getEntries(state))).toHaveLength(450);
});
