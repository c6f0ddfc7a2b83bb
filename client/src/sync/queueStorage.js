import { getMutationId } from '@roamfold/domain/mutations';
import { createStorageTask, createStorageWriter } from './storageWriter.js';
import { syncEvents } from './syncSlice.js';

const KEY_PREFIX = 'queue:';
const ADOPTION_INTERVAL_MS = 3000;

const getKey = (mutationId) => KEY_PREFIX + mutationId;
const getClientId = (key) => key.slice(KEY_PREFIX.length, key.lastIndexOf('_'));

/**
 * Stores each queued mutation under a key of its own, so no write can erase another edit.
 *
 * Each run of the app is a new client, so a sequence number is never reused. A run holds a lock
 * named after its client, and adopts the stored mutations of every client whose lock is free.
 */
export function createQueueStorage(context, writerOptions) {
  const { storage, locks, scope, store } = context;
  const writer = createStorageWriter(context, 'queueWrite', writerOptions);
  const ownedClientIds = new Set();

  async function readClientEntries(clientId) {
    const keys = await storage.listKeys(getKey(`${clientId}_`));
    return Promise.all(keys.map(storage.readState));
  }

  /** Adopts all of `clientIds` that are free or none, since later edits depend on earlier ones. */
  async function adoptClients(clientIds) {
    const clientLocks = await Promise.all(
      clientIds.map((clientId) => locks.tryAcquire(`roamfold-client-${clientId}`)),
    );
    const lockReleases = clientLocks.filter(Boolean).map((lock) => scope.addCleanup(lock.release));
    const freeClientIds = clientIds.filter((_, index) => clientLocks[index]);
    try {
      const entries = (await Promise.all(freeClientIds.map(readClientEntries))).flat();
      freeClientIds.forEach((clientId) => ownedClientIds.add(clientId));
      return entries;
    } catch (error) {
      lockReleases.forEach((releaseLock) => releaseLock());
      throw error;
    }
  }

  /** The queue entry that each key holds or will hold, by trip and mutation id. */
  const storedEntriesByTrip = new Map();

  function getStoredEntries(tripId) {
    if (!storedEntriesByTrip.has(tripId)) storedEntriesByTrip.set(tripId, new Map());
    return storedEntriesByTrip.get(tripId);
  }

  function saveEntry(entry) {
    getStoredEntries(entry.tripId).set(getMutationId(entry), entry);
    writer.setState(getKey(getMutationId(entry)), entry);
  }

  function removeEntry(entry) {
    getStoredEntries(entry.tripId).delete(getMutationId(entry));
    writer.setState(getKey(getMutationId(entry)), null);
  }

  const adoptionTask = createStorageTask(context, 'queueRead', async () => {
    const storedClientIds = (await storage.listKeys(KEY_PREFIX)).map(getClientId);
    const entries = await adoptClients(
      [...new Set(storedClientIds)].filter((clientId) => !ownedClientIds.has(clientId)),
    );
    if (entries.length === 0 || scope.isClosed) return;
    entries.forEach((entry) => getStoredEntries(entry.tripId).set(getMutationId(entry), entry));
    const replacedIds = new Set(entries.map(({ replacedMutationId }) => replacedMutationId));
    const currentEntries = entries.filter((entry) => !replacedIds.has(getMutationId(entry)));
    store.dispatch(syncEvents.storedMutationsAdopted(currentEntries));
    new Set(entries.map(({ tripId }) => tripId)).forEach(writerOptions.onAdopted);
  });

  return {
    async start() {
      const lock = await locks.tryAcquire(`roamfold-client-${context.clientId}`);
      scope.addCleanup(lock.release);
      ownedClientIds.add(context.clientId);
      if (locks.isStorageShared) {
        scope.setRepeatingTimer(adoptionTask.schedule, ADOPTION_INTERVAL_MS);
      }
      await adoptionTask.runNow();
    },
    saveEntry,
    removeEntry,
    /** Stores the trip's new refusals, and returns the stored entries that have left its queue. */
    reconcileTrip(tripId) {
      const settledEntries = new Map(getStoredEntries(tripId));
      for (const entry of store.getState().sync.queues[tripId] ?? []) {
        const mutationId = getMutationId(entry);
        if (entry.rejection && !settledEntries.get(mutationId)?.rejection) saveEntry(entry);
        settledEntries.delete(mutationId);
        if (!writer.isStored(getKey(mutationId))) settledEntries.delete(entry.replacedMutationId);
      }
      return [...settledEntries.values()];
    },
    /** Whether this run answers for the mutation and storage holds its latest state. */
    isDurable: (mutationId) =>
      ownedClientIds.has(getClientId(getKey(mutationId))) && writer.isStored(getKey(mutationId)),
  };
}
