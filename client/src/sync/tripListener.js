import { collectionsByName } from '@roamfold/domain/mutations';
import { listenWithRetry } from './listenWithRetry.js';
import { describePage } from './pageBoundary.js';
import { createScope } from './scope.js';

const SYNC_STATE = 'syncState';

export function indexById(documents) {
  return Object.fromEntries(documents.map((document) => [document.id, document]));
}

/**
 * Listens to one trip. `onSnapshot({ documents, syncState })` receives only states in which every
 * listener is current, so the sync state says exactly which mutations the documents contain.
 * Content is listened to only while the sync state grants membership.
 */
export function listenToTrip({ database, clock, userId }, tripId, onSnapshot) {
  const scope = createScope(clock);
  /** Name to `{ value, isCurrent, limit, stop }`. */
  const sources = new Map();
  let hasChanged = false;
  let pages = {};

  function startSource(name, { listen, convertData, onValue, limit }) {
    sources.get(name)?.stop();
    const source = { isCurrent: false, limit };
    sources.set(name, source);
    const observer = {
      onStale: () => (source.isCurrent = false),
      onData(data) {
        Object.assign(source, { value: convertData(data), isCurrent: true });
        hasChanged = true;
        onValue?.(source.value);
      },
    };
    source.stop = scope.addCleanup(listenWithRetry(clock, listen, observer));
  }

  function startCollection({ name, getPath, getFilters, paging }, limit = paging?.size) {
    const query = {
      path: getPath({ tripId, userId }),
      where: getFilters?.({ tripId, userId }),
      ...(paging && { orderBy: [[paging.field, 'desc']], limit }),
    };
    const listen = (observer) => database.listenToQuery(query, observer);
    const updatePage = (value) => (pages = { ...pages, [name]: describePage(value, limit) });
    startSource(name, { listen, convertData: indexById, limit, onValue: paging && updatePage });
  }

  function startContent() {
    startSource('trips', {
      listen: (observer) => database.listenToDocument(`trips/${tripId}`, observer),
      convertData: (trip) => indexById(trip ? [trip] : []),
    });
    for (const collection of Object.values(collectionsByName)) {
      if (collection.isListened) startCollection(collection);
    }
  }

  function stopContent() {
    for (const [name, source] of sources) {
      if (name === SYNC_STATE) continue;
      source.stop();
      sources.delete(name);
    }
  }

  function emitSnapshot() {
    if (!hasChanged || [...sources.values()].some(({ isCurrent }) => !isCurrent)) return;
    hasChanged = false;
    const { syncState, ...documents } = Object.fromEntries(
      [...sources].map(([name, { value }]) => [name, value]),
    );
    onSnapshot({ documents: { ...documents, pages }, syncState });
  }

  startSource(SYNC_STATE, {
    listen: (observer) =>
      database.listenToDocument(`trips/${tripId}/syncStates/${userId}`, observer),
    convertData: (syncState) => syncState,
    onValue(syncState) {
      if (!syncState?.isMember) stopContent();
      else if (!sources.has('trips')) startContent();
    },
  });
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
