import { collectionsByName } from '@roamfold/domain/mutations';
import { isMatchingHead } from '@roamfold/domain/records';
import { listenWithRetry } from './listenWithRetry.js';
import { describePage } from './pageBoundary.js';
import { createScope } from './scope.js';

const SYNC_STATE = 'syncState';
const MIN_INCREMENTAL_RECORD_COUNT = 10;

export function indexById(documents) {
  return Object.fromEntries(documents.map((document) => [document.id, document]));
}

/**
 * Listens to one trip. `onSnapshot({ documents, syncState })` receives only states in which every
 * listener is current, so the sync state says exactly which mutations the documents contain.
 * Content is listened to only while the sync state grants membership. `getKnownDocuments()`
 * returns the documents on the device, which spare reading the unchanged ones again.
 */
export function listenToTrip(
  { database, clock, userId },
  tripId,
  { onSnapshot, getKnownDocuments },
) {
  const scope = createScope(clock);
  /** Name to `{ value, isCurrent, stop, limit?, isIncremental?, canBeIncremental? }`. */
  const sources = new Map();
  let hasChanged = false;
  let pages = {};

  function startSource(name, { listen, convertData, onValue, ...properties }) {
    sources.get(name)?.stop();
    const source = { ...properties, isCurrent: false };
    sources.set(name, source);
    const observer = {
      onStale: () => (source.isCurrent = false),
      // A denial can arrive without the change that explains it, so the sync state is read again.
      onError({ reason }) {
        if (reason === 'permission-denied' && sources.get(SYNC_STATE).isCurrent) startSyncState();
      },
      onData(data) {
        Object.assign(source, { value: convertData(data), isCurrent: true });
        hasChanged = true;
        onValue?.(source.value);
      },
    };
    source.stop = scope.addCleanup(listenWithRetry(clock, listen, observer));
  }

  /** A collection that the device holds whole stays whole, up to its `paging.completeSize`. */
  function getDefaultLimit({ name, paging }) {
    const page = pages[name] ?? getKnownDocuments()?.pages?.[name];
    return (page && !page.isFull && paging.completeSize) || paging?.size;
  }

  function startCollection(collection, limit = getDefaultLimit(collection)) {
    const { name, getPath, getFilters, paging } = collection;
    const query = {
      path: getPath({ tripId, userId }),
      where: getFilters?.({ tripId, userId }),
      ...(paging && { orderBy: [[paging.field, 'desc']], limit }),
    };
    const listen = (observer) => database.listenToQuery(query, observer);
    function updatePage(value) {
      const page = describePage(value, limit);
      if (page.isFull && limit < getDefaultLimit(collection)) startCollection(collection);
      else pages = { ...pages, [name]: page };
    }
    startSource(name, { listen, convertData: indexById, limit, onValue: paging && updatePage });
  }

  /** Listens only for records saved after `knownRecords`, if these are many. Returns whether it does. */
  function startIncrementally({ name, getPath }, knownRecords = {}) {
    const savedTimes = Object.values(knownRecords).map(({ savedAt }) => savedAt);
    if (savedTimes.length < MIN_INCREMENTAL_RECORD_COUNT) return false;
    const query = { path: getPath({ tripId }), where: [['savedAt', '>', Math.max(...savedTimes)]] };
    startSource(name, {
      listen: (observer) => database.listenToQuery(query, observer),
      convertData: (records) => ({ ...knownRecords, ...indexById(records) }),
      isIncremental: true,
    });
    return true;
  }

  /** A deletion, a commit out of time order or a damaged cache shows as a mismatch with the head. */
  function restartMismatchedSources() {
    for (const [name, { isIncremental, value }] of sources) {
      if (!isIncremental) continue;
      const head = sources.get('collectionHeads').value[name];
      if (!isMatchingHead(head, Object.values(value))) startCollection(collectionsByName[name]);
    }
  }

  function startContent() {
    startSource('trips', {
      listen: (observer) => database.listenToDocument(`trips/${tripId}`, observer),
      convertData: (trip) => indexById(trip ? [trip] : []),
    });
    for (const collection of Object.values(collectionsByName)) {
      const { name, isListened, isIncremental } = collection;
      if (
        !isListened ||
        (isIncremental && startIncrementally(collection, getKnownDocuments()?.[name]))
      )
        continue;
      startCollection(collection);
      sources.get(name).canBeIncremental = isIncremental;
    }
  }

  function stopContent() {
    for (const [name, source] of sources) {
      if (name === SYNC_STATE) continue;
      source.stop();
      sources.delete(name);
    }
  }

  const areSourcesCurrent = () => [...sources.values()].every(({ isCurrent }) => isCurrent);

  function emitSnapshot() {
    if (!hasChanged || !areSourcesCurrent()) return;
    restartMismatchedSources();
    if (!areSourcesCurrent()) return;
    hasChanged = false;
    const { syncState, ...documents } = Object.fromEntries(
      [...sources].map(([name, { value }]) => [name, value]),
    );
    onSnapshot({ documents: { ...documents, pages }, syncState });
    for (const [name, { canBeIncremental, value }] of sources) {
      if (canBeIncremental) startIncrementally(collectionsByName[name], value);
    }
  }

  function startSyncState() {
    startSource(SYNC_STATE, {
      listen: (observer) =>
        database.listenToDocument(`trips/${tripId}/syncStates/${userId}`, observer),
      convertData: (syncState) => syncState,
      onValue(syncState) {
        if (!syncState?.isMember) stopContent();
        else if (!sources.has('trips')) startContent();
      },
    });
  }

  startSyncState();
  scope.addCleanup(database.listenToConsistency(emitSnapshot));

  return {
    stop: scope.close,
    /** Doubles a paged collection's window, so total reads stay linear in what is shown. */
    loadNextPage(collectionName) {
      const { isCurrent, value, limit } = sources.get(collectionName) ?? {};
      if (!isCurrent || Object.keys(value).length < limit) return;
      startCollection(collectionsByName[collectionName], limit * 2);
    },
  };
}
