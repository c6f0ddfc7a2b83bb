import { ReasonError } from '@roamfold/domain/errors';
import { readDocument } from './fakeServer.js';

function runQuery(collection = {}, { where = [], orderBy, limit }) {
  const documents = Object.values(collection).filter((document) =>
    where.every(([field, operator, value]) =>
      operator === '>' ? document[field] > value : [document[field]].flat().includes(value),
    ),
  );
  if (orderBy) documents.sort((first, second) => second[orderBy[0][0]] - first[orderBy[0][0]]);
  return documents.slice(0, limit);
}

function isReadable(collections, path, userId) {
  const [, tripId, subcollection] = path.split('/');
  if (!tripId || subcollection === 'syncStates') return true;
  return readDocument(collections, `trips/${tripId}`)?.memberIds.includes(userId);
}

/**
 * Firestore's listener semantics: late but ordered snapshots, consistent across the listeners that
 * have started; listeners that start independently; and permission errors that end a listener.
 */
export function createFakeDatabase({ server, random, clock, connectivity, userId }) {
  const listeners = new Set();
  const consistencyListeners = new Set();
  let isDeliveryScheduled = false;

  function deliverToListener(listener, collections) {
    if (!isReadable(collections, listener.path, userId)) {
      listeners.delete(listener);
      listener.observer.onError(new ReasonError('permission-denied'));
      return;
    }
    const source = listener.getSource(collections);
    if (listener.isCurrent ? source === listener.source : random.getBoolean(0.15)) return;
    Object.assign(listener, { source, isCurrent: true });
    listener.observer.onData(listener.getData(source));
  }

  function scheduleDelivery() {
    if (isDeliveryScheduled) return;
    isDeliveryScheduled = true;
    const { collections } = server;
    const targets = [...listeners];
    const deliverSnapshot = () => {
      isDeliveryScheduled = false;
      if (!connectivity.getIsOnline()) return;
      const orderedTargets = random.getBoolean(0.5) ? targets : targets.toReversed();
      orderedTargets.forEach(
        (target) => listeners.has(target) && deliverToListener(target, collections),
      );
      [...consistencyListeners].forEach((listener) => listener());
      const isBehind = [...listeners].some(({ isCurrent }) => !isCurrent);
      if (isBehind || collections !== server.collections) scheduleDelivery();
    };
    clock.setTimer(deliverSnapshot, random.getInteger(1, random.getBoolean(0.1) ? 5000 : 200));
  }

  function addListener(listener) {
    listeners.add(listener);
    scheduleDelivery();
    return () => listeners.delete(listener);
  }

  server.commitListeners.add(scheduleDelivery);
  connectivity.subscribe(() => {
    for (const listener of listeners) {
      listener.isCurrent = false;
      listener.observer.onStale?.();
    }
    scheduleDelivery();
  });

  return {
    listenToQuery: (query, observer) =>
      addListener({
        path: query.path,
        observer,
        getSource: (collections) => collections[query.path],
        getData: (collection) => runQuery(collection, query),
      }),
    listenToDocument: (path, observer) =>
      addListener({
        path,
        observer,
        getSource: (collections) => readDocument(collections, path),
        getData: (document) => document,
      }),
    listenToConsistency(listener) {
      consistencyListeners.add(listener);
      return () => consistencyListeners.delete(listener);
    },
  };
}
