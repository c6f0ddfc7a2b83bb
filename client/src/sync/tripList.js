import { listenWithRetry } from './listenWithRetry.js';
import { createStorageWriter } from './storageWriter.js';
import { syncEvents } from './syncSlice.js';
import { indexById } from './sourceGroup.js';
import { watchSyncState } from './watchSyncState.js';

const STORAGE_KEY = 'tripList';

export async function restoreTripList({ storage, store }) {
  const storedList = await storage.readState(STORAGE_KEY);
  if (storedList) store.dispatch(syncEvents.tripListRestored(storedList));
}

/** Keeps the user's trip documents current in the store and in device storage. */
export function startTripList(context) {
  const { database, clock, scope, store, userId } = context;
  const writer = createStorageWriter(context, 'tripListWrite');
  watchSyncState(context, ['listedTrips', 'departures'], ({ listedTrips, departures }) => {
    if (listedTrips) writer.setState(STORAGE_KEY, { listedTrips, departures });
  });

  const query = { path: 'trips', where: [['memberIds', 'array-contains', userId]] };
  const onData = (trips) => store.dispatch(syncEvents.tripListReceived(indexById(trips)));
  scope.addCleanup(
    listenWithRetry(clock, (observer) => database.listenToQuery(query, observer), { onData }),
  );
}
