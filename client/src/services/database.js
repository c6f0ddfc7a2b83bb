import { ReasonError } from '@roamfold/domain/errors';
import { unpackDocument } from '@roamfold/domain/records';
import {
  collection,
  deleteDoc,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  onSnapshotsInSync,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';

/** Returns plain JSON: the id is added, and top-level timestamps become epoch milliseconds. */
function convertSnapshot(snapshot) {
  if (!snapshot.exists()) return null;
  const data = { ...unpackDocument(snapshot.data()), id: snapshot.id };
  for (const field in data) {
    if (data[field] instanceof Timestamp) data[field] = data[field].toMillis();
  }
  return data;
}

function convertError({ code, message }) {
  return new ReasonError(code === 'permission-denied' ? code : 'unreachable', message);
}

function throwConvertedError(error) {
  throw convertError(error);
}

/**
 * Offline, a new listener emits an empty cached snapshot that would erase stored data, so only
 * server snapshots reach `onData`. `onStale` reports that the listener has fallen behind.
 */
function listenToServer(reference, readSnapshot, { onData, onError, onStale }) {
  return onSnapshot(
    reference,
    { includeMetadataChanges: true },
    (snapshot) => {
      const data = readSnapshot(snapshot);
      if (snapshot.metadata.fromCache) onStale?.();
      else onData(data);
    },
    (error) => onError?.(convertError(error)),
  );
}

/**
 * Firestore behind plain data. A query is `{ path, where: [[field, operator, value]],
 * orderBy: [[field, direction]], startAfter: [value], limit }`. Failures are ReasonErrors.
 * Offline, reads reject and writes stay pending until the connection returns.
 */
export function createDatabase(firestore, connectivity) {
  // The SDK's own backoff takes up to 14 s to reconnect; restarting its network is immediate.
  connectivity.subscribe((isOnline) => (isOnline ? enableNetwork : disableNetwork)(firestore));

  function buildQuery(specification) {
    return query(
      collection(firestore, specification.path),
      ...(specification.where ?? []).map((filter) => where(...filter)),
      ...(specification.orderBy ?? []).map((order) => orderBy(...order)),
      ...(specification.startAfter ? [startAfter(...specification.startAfter)] : []),
      ...(specification.limit ? [limit(specification.limit)] : []),
    );
  }

  return {
    /** Emits the ordered documents. An unchanged document keeps its object identity. */
    listenToQuery(specification, observer) {
      const documents = [];
      const applyChanges = (snapshot) => {
        for (const change of snapshot.docChanges()) {
          if (change.oldIndex >= 0) documents.splice(change.oldIndex, 1);
          if (change.newIndex >= 0) {
            documents.splice(change.newIndex, 0, convertSnapshot(change.doc));
          }
        }
        return [...documents];
      };
      return listenToServer(buildQuery(specification), applyChanges, observer);
    },
    /** Emits the document, or null when it does not exist. */
    listenToDocument: (path, observer) =>
      listenToServer(doc(firestore, path), convertSnapshot, observer),
    /** Calls `listener` after all listeners have emitted one consistent database state. */
    listenToConsistency: (listener) => onSnapshotsInSync(firestore, listener),
    getDocument: (path) =>
      getDocFromServer(doc(firestore, path)).then(convertSnapshot, throwConvertedError),
    getDocuments: (specification) =>
      getDocsFromServer(buildQuery(specification)).then(
        (snapshot) => snapshot.docs.map(convertSnapshot),
        throwConvertedError,
      ),
    setDocument: (path, data, options = {}) =>
      setDoc(doc(firestore, path), data, options).catch(throwConvertedError),
    updateDocument: (path, data) =>
      updateDoc(doc(firestore, path), data).catch(throwConvertedError),
    deleteDocument: (path) => deleteDoc(doc(firestore, path)).catch(throwConvertedError),
    createServerTimestamp: serverTimestamp,
  };
}
