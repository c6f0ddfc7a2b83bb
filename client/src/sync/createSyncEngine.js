import { createMutationQueue } from './mutationQueue.js';
import { createMutationSender } from './mutationSender.js';
import { createPresence } from './presence.js';
import { createQueueStorage } from './queueStorage.js';
import { createScope, systemClock } from './scope.js';
import { createStorageTask } from './storageWriter.js';
import { createTripCaches } from './tripCaches.js';
import { createTripCacheStorage } from './tripCacheStorage.js';
import { restoreTripList, startTripList } from './tripList.js';
import { createTripSubscriptions } from './tripSubscriptions.js';
import { createUserStorage } from './userStorage.js';

/** Returns what every part of one run of the app shares. `scope.close()` ends the run. */
export function createSyncContext({ store, services, userId, clientId, clock = systemClock }) {
  const storage = createUserStorage(services.storage, userId);
  return { ...services, store, userId, clientId, clock, storage, scope: createScope(clock) };
}

/** Connects the store to device storage and the server. docs/sync.md states the protocol. */
export function createSyncEngine(context) {
  const { store, scope, connectivity, appState } = context;

  function settleTrip(tripId) {
    tripCaches.scheduleSave(tripId);
    sender.sendTrip(tripId);
  }

  const cacheStorage = createTripCacheStorage(context);
  const queueStorage = createQueueStorage(context, {
    freeSpace: cacheStorage.evictTrip,
    onStored: () => sender.sendAll(),
    onAdopted: settleTrip,
  });
  const sender = createMutationSender(context, {
    queueStorage,
    onUnconfirmed: (tripId) => subscriptions.restartListener(tripId),
  });
  const tripCaches = createTripCaches(context, { cacheStorage, queueStorage });
  const subscriptions = createTripSubscriptions(context, {
    tripCaches,
    cacheStorage,
    onSnapshot: settleTrip,
  });

  /** Resolves once the stored state is in the store. It never waits for the network. */
  async function startEngine() {
    const restoreTask = createStorageTask(context, 'cacheRead', () =>
      Promise.all([restoreTripList(context), cacheStorage.loadUsage()]),
    );
    await Promise.all([restoreTask.runNow(), queueStorage.start()]);
    await Promise.all(Object.keys(store.getState().sync.queues).map(tripCaches.restoreTrip));
    startTripList(context);
    subscriptions.start();
    scope.addCleanup(connectivity.subscribe(sender.retryAll));
    scope.addCleanup(
      appState.subscribe((isForeground) =>
        isForeground ? sender.retryAll() : tripCaches.flushSaves(),
      ),
    );
  }

  return {
    start: startEngine,
    ...createMutationQueue(context, { queueStorage, sender }),
    openTrip: subscriptions.openTrip,
    loadNextPage: subscriptions.loadNextPage,
    presence: createPresence(context),
  };
}
