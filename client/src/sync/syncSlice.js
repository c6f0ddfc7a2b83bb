import { createSlice, original } from '@reduxjs/toolkit';
import { getMutationId, isMutationProcessed } from '@roamfold/domain/mutations';
import { retainOlderDocuments } from './retainedDocuments.js';
import { selectTripDocuments } from './tripView.js';

const initialState = {
  /** Trip documents by id; null until a stored or live list has arrived. */
  listedTrips: null,
  /** Per trip, the last consistent server state: `{ documents, syncState, isRestored }`. */
  caches: {},
  /** Per trip, its unconfirmed mutations in order. One that has a `rejection` was refused. */
  queues: {},
  /** Trips that left the list: `{ title, ownerId, reason }`, with a null reason until it is known. */
  departures: {},
  /** Trips whose last push failed. */
  failingTripIds: {},
  /** Storage areas whose last operation failed. */
  storageFailures: {},
};

function ensureCache(state, tripId) {
  state.caches[tripId] ??= { documents: {}, syncState: null, isRestored: false };
  return state.caches[tripId];
}

/** Reads the queue without creating a draft for each of its entries. */
function getQueue(state, tripId) {
  return original(state).queues[tripId] ?? [];
}

function setQueue(state, tripId, entries) {
  if (entries.length > 0) state.queues[tripId] = Object.freeze(entries);
  else delete state.queues[tripId];
}

/** Drops the entries that the cached server state contains, and marks the refused ones. */
function settleQueue(state, tripId, entries, syncState) {
  if (!entries.some((entry) => !entry.rejection && isMutationProcessed(syncState, entry))) return;
  const remainingEntries = entries.flatMap((entry) => {
    if (entry.rejection || !isMutationProcessed(syncState, entry)) return entry;
    const rejection = syncState.rejections[getMutationId(entry)];
    return rejection ? { ...entry, rejection } : [];
  });
  setQueue(state, tripId, remainingEntries);
}

function setFlag(flags, key, isSet) {
  if (isSet) flags[key] = true;
  else delete flags[key];
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    tripListRestored(state, { payload: { listedTrips, departures } }) {
      if (!state.listedTrips) Object.assign(state, { listedTrips, departures });
    },
    tripListReceived(state, { payload: listedTrips }) {
      for (const { id, title, ownerId } of Object.values(original(state).listedTrips ?? {})) {
        if (!listedTrips[id]) state.departures[id] ??= { title, ownerId, reason: null };
      }
      Object.keys(listedTrips).forEach((tripId) => delete state.departures[tripId]);
      state.listedTrips = listedTrips;
    },
    tripCacheRestored(state, { payload: { tripId, storedCache } }) {
      const cache = ensureCache(state, tripId);
      if (!cache.isRestored) Object.assign(cache, storedCache, { isRestored: true });
      else if (cache.isConfirmed && storedCache) {
        cache.documents = retainOlderDocuments(storedCache.documents, original(cache).documents);
      }
    },
    tripCacheReleased(state, { payload: tripId }) {
      delete state.caches[tripId];
    },
    tripSnapshotReceived(state, { payload: { tripId, documents, syncState } }) {
      const knownTrip =
        state.departures[tripId] ??
        state.listedTrips?.[tripId] ??
        state.caches[tripId]?.documents.trips?.[tripId];
      if (!syncState?.accessEndReason) delete state.departures[tripId];
      else if (knownTrip) {
        const { title, ownerId } = knownTrip;
        state.departures[tripId] = { title, ownerId, reason: syncState.accessEndReason };
        delete state.listedTrips?.[tripId];
      }
      // With the pending edits, since no listener reports their effect on a retained document.
      const knownDocuments = selectTripDocuments({ sync: original(state) }, tripId);
      state.caches[tripId] = {
        documents: retainOlderDocuments(knownDocuments, documents),
        syncState,
        isRestored: true,
        isConfirmed: true,
      };
      settleQueue(state, tripId, getQueue(state, tripId), syncState);
    },
    departureDismissed(state, { payload: tripId }) {
      delete state.departures[tripId];
    },
    mutationEnqueued(state, { payload: entry }) {
      ensureCache(state, entry.tripId);
      setQueue(state, entry.tripId, [...getQueue(state, entry.tripId), entry]);
    },
    storedMutationsAdopted(state, { payload: adoptedEntries }) {
      for (const tripId of new Set(adoptedEntries.map((entry) => entry.tripId))) {
        ensureCache(state, tripId);
        const { syncState, isConfirmed } = original(state).caches[tripId] ?? {};
        const entries = getQueue(state, tripId)
          .concat(adoptedEntries.filter((entry) => entry.tripId === tripId))
          .sort((a, b) => a.clientOrder - b.clientOrder || a.sequence - b.sequence);
        setQueue(state, tripId, entries);
        if (isConfirmed) settleQueue(state, tripId, entries, syncState);
      }
    },
    mutationDiscarded(state, { payload: { tripId, mutationId } }) {
      const entries = getQueue(state, tripId).filter(
        (entry) => getMutationId(entry) !== mutationId,
      );
      setQueue(state, tripId, entries);
    },
    pushFinished(state, { payload: { tripId, hasFailed } }) {
      setFlag(state.failingTripIds, tripId, hasFailed);
    },
    storageOperationFinished(state, { payload: { area, hasFailed } }) {
      setFlag(state.storageFailures, area, hasFailed);
    },
  },
});

export const syncEvents = syncSlice.actions;
