import { createStorageTask } from './storageWriter.js';
import { syncEvents } from './syncSlice.js';

/** Keeps serialization out of the frame that paints a change, and merges bursts. */
const SAVE_DELAY_MS = 200;

/** Moves each trip's server state between the store and device storage. */
export function createTripCaches(context, { cacheStorage, queueStorage }) {
  const { store } = context;
  /** Trip id to the `{ cache, settledEntries }` that storage does not hold yet. */
  const unsavedTrips = new Map();

  async function saveTrip(tripId, unsavedTrip) {
    try {
      await cacheStorage.saveTrip(tripId, unsavedTrip.cache);
      if (unsavedTrips.get(tripId) === unsavedTrip) unsavedTrips.delete(tripId);
      if (!store.getState().sync.caches[tripId]) cacheStorage.releaseTrip(tripId);
    } catch (error) {
      await cacheStorage.evictTrip();
      throw error;
    } finally {
      // Also after a failure: the server has these edits, and their keys may be what fills storage.
      unsavedTrip.settledEntries.splice(0).forEach(queueStorage.removeEntry);
    }
  }

  const saveTask = createStorageTask(context, 'cacheWrite', async () => {
    for (const [tripId, unsavedTrip] of [...unsavedTrips]) await saveTrip(tripId, unsavedTrip);
  });

  return {
    flushSaves: saveTask.runNow,

    /** An unreadable copy counts as missing: the next snapshot replaces it. */
    async restoreTrip(tripId) {
      if (store.getState().sync.caches[tripId]?.isRestored) return;
      const unsavedCache = unsavedTrips.get(tripId)?.cache;
      const storedCache = unsavedCache ?? (await cacheStorage.readTrip(tripId).catch(() => null));
      store.dispatch(syncEvents.tripCacheRestored({ tripId, storedCache }));
    },

    /** Stores the trip's confirmed state, then removes the queue keys that it makes redundant. */
    scheduleSave(tripId) {
      const { documents, syncState, isConfirmed } = store.getState().sync.caches[tripId] ?? {};
      if (!isConfirmed) return;
      const settledEntries = queueStorage.reconcileTrip(tripId);
      unsavedTrips.set(tripId, { cache: { documents, syncState }, settledEntries });
      saveTask.schedule(cacheStorage.getSavedAt(tripId) ? SAVE_DELAY_MS : 0);
    },
  };
}
