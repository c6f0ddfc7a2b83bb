import { collectionsByName } from '@roamfold/domain/mutations';
import { isMatchingHead } from '@roamfold/domain/records';
import { listenWithRetry } from './listenWithRetry.js';
import { createScope } from './scope.js';

const SYNC_STATE = 'syncState';
const MIN_INCREMENTAL_RECORD_COUNT = 10;

/** The Firestore SDK processes a query's first result in one task, which must stay short. */
const MAX_WINDOW_SIZE = 120;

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
  /** Name to `{ value, isCurrent, stop }` and the properties given to `startSource`. */
  const sources = new Map();
  let hasChanged = false;
  /** Paged collection name to `{ documentCount, isFull }`. It is cached with the trip. */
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

  /** Returns the `listen` function for the paging values in [lowerBound, upperBound). */
  function createListen({ getPath, getFilters, paging }, { lowerBound, upperBound, limit }) {
    const where = [...(getFilters?.({ tripId, userId }) ?? [])];
    if (lowerBound !== undefined) where.push([paging.field, '>=', lowerBound]);
    if (upperBound !== undefined) where.push([paging.field, '<', upperBound]);
    const query = {
      path: getPath({ tripId, userId }),
      where,
      ...(paging && { orderBy: [[paging.field, 'desc']], limit }),
    };
    return (observer) => database.listenToQuery(query, observer);
  }

  /** Returns the sources that precede a paged collection's window, newest first. */
  const listRanges = ({ name }) => [...sources.values()].filter(({ rangeOf }) => rangeOf === name);

  function updatePage(collection) {
    const source = sources.get(collection.name);
    if (!source.value) return;
    const isFull = Object.keys(source.value).length >= source.limit;
    if (isFull && source.limit < getDefaultLimit(collection)) {
      startCollection(collection);
      return;
    }
    const values = [...listRanges(collection), source].map(({ value }) => value);
    source.mergedValue = Object.assign({}, ...values);
    const documentCount = Object.keys(source.mergedValue).length;
    pages = { ...pages, [collection.name]: { documentCount, isFull } };
  }

  function startCollection(collection, limit = getDefaultLimit(collection)) {
    const upperBound = listRanges(collection).at(-1)?.lowerBound;
    startSource(collection.name, {
      listen: createListen(collection, { upperBound, limit }),
      convertData: indexById,
      onValue: collection.paging && (() => updatePage(collection)),
      upperBound,
      limit,
    });
  }

  /**
   * Doubles a paged collection's window, so total reads stay linear in what is shown. A large
   * window becomes a range with fixed bounds instead, and a new window starts below it.
   */
  function loadNextPage(name) {
    const { isCurrent, value, limit, upperBound } = sources.get(name) ?? {};
    if (!isCurrent || Object.keys(value).length < limit) return;
    const collection = collectionsByName[name];
    if (limit >= MAX_WINDOW_SIZE) {
      const lowerBound = Object.values(value)
        .map((document) => document[collection.paging.field])
        .reduce((lowest, pagingValue) => (pagingValue < lowest ? pagingValue : lowest));
      startSource(`${name}:${lowerBound}`, {
        listen: createListen(collection, { lowerBound, upperBound }),
        convertData: indexById,
        onValue: () => updatePage(collection),
        rangeOf: name,
        lowerBound,
      });
    }
    startCollection(collection, Math.min(limit * 2, MAX_WINDOW_SIZE));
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
      [...sources]
        .filter(([, { rangeOf }]) => !rangeOf)
        .map(([name, { value, mergedValue }]) => [name, mergedValue ?? value]),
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

  return { stop: scope.close, loadNextPage };
}
