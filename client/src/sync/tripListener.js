import { collectionsByName } from '@roamfold/domain/mutations';
import { listenToIncrementalCollection } from './incrementalCollection.js';
import { listenToPagedCollection } from './pagedCollection.js';
import { createSourceGroup, indexById } from './sourceGroup.js';

/**
 * Listens to one trip. `onSnapshot({ documents, syncState })` receives only states in which every
 * listener is current, so the sync state says exactly which mutations the documents contain.
 * Content is listened to only while the sync state grants membership. `getKnownDocuments()`
 * returns the documents on the device, which spare reading the unchanged ones again.
 */
export function listenToTrip(context, tripId, { onSnapshot, getKnownDocuments }) {
  const { database, userId } = context;
  /** Collection name to `{ getDocuments }` and the methods of its way of listening. */
  const readers = new Map();
  /** Paged collection name to `{ documentCount, isFull }`. It is cached with the trip. */
  let pages = {};
  let syncStateSource;
  let hasChanged = false;

  const groupObserver = {
    onChange: () => (hasChanged = true),
    // A denial can arrive without the change that explains it, so the sync state is read again.
    onError({ reason }) {
      if (reason === 'permission-denied' && syncStateSource.isCurrent) startSyncState();
    },
  };
  const accessGroup = createSourceGroup(context, groupObserver);
  const contentGroup = createSourceGroup(context, groupObserver);

  function startCollection({ name, getPath, getFilters, paging, isIncremental }) {
    const location = { tripId, userId };
    const query = { path: getPath(location), where: getFilters?.(location) ?? [] };
    if (isIncremental) {
      return listenToIncrementalCollection(contentGroup, query, getKnownDocuments()?.[name]);
    }
    if (paging) {
      return listenToPagedCollection(contentGroup, query, {
        paging,
        getPage: () => pages[name] ?? getKnownDocuments()?.pages?.[name],
        onPage: (page) => (pages = { ...pages, [name]: page }),
      });
    }
    const source = contentGroup.startQuery(query);
    return { getDocuments: () => source.value };
  }

  function startContent() {
    let trips;
    contentGroup.startDocument(
      `trips/${tripId}`,
      (trip) => (trips = indexById(trip ? [trip] : [])),
    );
    readers.set('trips', { getDocuments: () => trips });
    for (const collection of Object.values(collectionsByName)) {
      if (collection.isListened) readers.set(collection.name, startCollection(collection));
    }
  }

  function stopContent() {
    contentGroup.stopAll();
    readers.clear();
  }

  function startSyncState() {
    accessGroup.stopAll();
    const path = `trips/${tripId}/syncStates/${userId}`;
    syncStateSource = accessGroup.startDocument(path, (syncState) => {
      if (!syncState?.isMember) stopContent();
      else if (readers.size === 0) startContent();
    });
  }

  const isCurrent = () => syncStateSource.isCurrent && contentGroup.areAllCurrent();

  function emitSnapshot() {
    if (!hasChanged || !isCurrent()) return;
    const heads = readers.get('collectionHeads')?.getDocuments();
    readers.forEach((reader, name) => reader.restartOnMismatch?.(heads[name]));
    if (!isCurrent()) return;
    hasChanged = false;
    const entries = [...readers].map(([name, reader]) => [name, reader.getDocuments()]);
    const documents = { ...Object.fromEntries(entries), pages };
    onSnapshot({ documents, syncState: syncStateSource.value });
    readers.forEach((reader) => reader.narrowQuery?.());
  }

  startSyncState();
  const stopConsistencyListener = database.listenToConsistency(emitSnapshot);

  return {
    loadNextPage: (collectionName) => readers.get(collectionName)?.loadNextPage(),
    stop() {
      stopConsistencyListener();
      accessGroup.stopAll();
      stopContent();
    },
  };
}
