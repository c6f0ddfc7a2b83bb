import { getTripStatus } from '@roamfold/domain/time';
import { syncEvents } from './syncSlice.js';
import { listenToTrip } from './tripListener.js';
import { watchSyncState } from './watchSyncState.js';

/** The nearest trips stay live without being open. Later ones are downloaded one at a time. */
const LIVE_TRIP_COUNT = 3;
const MAX_PREFETCHED_TRIP_COUNT = 30;
const PREFETCH_INTERVAL_MS = 60 * 60 * 1000;

/** Decides which trips have listeners and a copy in memory. */
export function createTripSubscriptions(context, { tripCaches, cacheStorage, onSnapshot }) {
  const { store, scope, clock } = context;
  const listeners = new Map();
  const openCounts = new Map();
  const receivedTimes = new Map();
  let activeTripIds = [];
  let isUpdateScheduled = false;

  function updateActiveTripIds({ listedTrips }) {
    const now = new Date(clock.getNow());
    activeTripIds = Object.values(listedTrips ?? {})
      .filter((trip) => getTripStatus(trip, now) !== 'past')
      .sort((first, second) => first.startDate.localeCompare(second.startDate))
      .slice(0, MAX_PREFETCHED_TRIP_COUNT)
      .map(({ id }) => id);
  }

  function isOutdated(tripId) {
    const updatedAt = receivedTimes.get(tripId) ?? cacheStorage.getSavedAt(tripId);
    return Math.abs(clock.getNow() - updatedAt) > PREFETCH_INTERVAL_MS;
  }

  function listRequiredTripIds() {
    const { queues, departures } = store.getState().sync;
    return new Set([
      ...[...openCounts.keys()].filter((tripId) => openCounts.get(tripId) > 0),
      ...Object.keys(queues),
      ...Object.keys(departures).filter((tripId) => !departures[tripId].reason),
      ...activeTripIds.slice(0, LIVE_TRIP_COUNT),
      ...activeTripIds.filter(isOutdated).slice(0, 1),
    ]);
  }

  function startListener(tripId) {
    tripCaches.restoreTrip(tripId);
    const listener = listenToTrip(context, tripId, {
      getKnownDocuments: () => store.getState().sync.caches[tripId]?.documents,
      onSnapshot(snapshot) {
        receivedTimes.set(tripId, clock.getNow());
        store.dispatch(syncEvents.tripSnapshotReceived({ tripId, ...snapshot }));
        onSnapshot(tripId);
        scheduleUpdate();
      },
    });
    listeners.set(tripId, { ...listener, stop: scope.addCleanup(listener.stop) });
  }

  function updateListeners() {
    isUpdateScheduled = false;
    const requiredTripIds = listRequiredTripIds();
    for (const [tripId, listener] of listeners) {
      if (requiredTripIds.has(tripId)) continue;
      listener.stop();
      listeners.delete(tripId);
      store.dispatch(syncEvents.tripCacheReleased(tripId));
    }
    requiredTripIds.forEach((tripId) => listeners.has(tripId) || startListener(tripId));
  }

  /** Deferred, so that one screen can hand a trip to the next without restarting its listeners. */
  function scheduleUpdate() {
    if (!isUpdateScheduled) scope.setTimer(updateListeners, 0);
    isUpdateScheduled = true;
  }

  return {
    start() {
      updateActiveTripIds(store.getState().sync);
      watchSyncState(context, ['listedTrips'], updateActiveTripIds);
      watchSyncState(context, ['listedTrips', 'queues', 'departures'], scheduleUpdate);
      scope.setRepeatingTimer(scheduleUpdate, PREFETCH_INTERVAL_MS);
      scheduleUpdate();
    },
    /** Keeps the trip live until the returned function is called. */
    openTrip(tripId) {
      openCounts.set(tripId, (openCounts.get(tripId) ?? 0) + 1);
      if (!listeners.has(tripId)) startListener(tripId);
      return () => {
        openCounts.set(tripId, openCounts.get(tripId) - 1);
        scheduleUpdate();
      };
    },
    restartListener(tripId) {
      listeners.get(tripId)?.stop();
      startListener(tripId);
    },
    loadNextPage: (tripId, collectionName) => listeners.get(tripId)?.loadNextPage(collectionName),
  };
}
