import { FieldValue, Timestamp } from 'firebase-admin/firestore';

/** A time-to-live policy needs a timestamp; domain code uses epoch milliseconds. */
function decodeDocument(data) {
  return data?.expiresAt ? { ...data, expiresAt: data.expiresAt.toMillis() } : (data ?? null);
}

/** Firestore rejects a lone surrogate, which would fail every retry of its batch. */
function encodeDocument(document) {
  const data = JSON.parse(
    JSON.stringify(document, (_key, value) => value?.toWellFormed?.() ?? value),
  );
  return data.expiresAt ? { ...data, expiresAt: Timestamp.fromMillis(data.expiresAt) } : data;
}

function addWrite(batch, reference, { data, patch, previous }) {
  if (patch) return batch.update(reference, patch);
  if (!previous?.data) return data && batch.create(reference, encodeDocument(data));
  const precondition = { lastUpdateTime: previous.version };
  if (!data) return batch.delete(reference, precondition);
  const deletions = Object.keys(previous.data).map((field) => [field, FieldValue.delete()]);
  const fields = { ...Object.fromEntries(deletions), ...encodeDocument(data) };
  return batch.update(reference, fields, precondition);
}

/**
 * Optimistic concurrency over Firestore. A write `{ path, data, previous }` replaces or deletes a
 * document only if it is still the `previous` that `getAll` returned, or absent if it was not read.
 * A write `{ path, patch }` updates fields unconditionally.
 */
export function createDocumentStore(firestore) {
  return {
    async getAll(paths) {
      const snapshots = await firestore.getAll(...paths.map((path) => firestore.doc(path)));
      return snapshots.map((snapshot) => ({
        data: decodeDocument(snapshot.data()),
        version: snapshot.updateTime,
      }));
    },
    commit(writes) {
      const batch = firestore.batch();
      writes.forEach((write) => addWrite(batch, firestore.doc(write.path), write));
      return batch.commit();
    },
  };
}
