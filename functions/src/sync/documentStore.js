import { packDocument, unpackDocument } from '@roamfold/domain/records';
import { Timestamp } from 'firebase-admin/firestore';
import { createFieldDeletions } from '../platform/createFieldDeletions.js';

/** A time-to-live policy needs a timestamp; domain code uses epoch milliseconds. */
function decodeDocument(data) {
  const document = unpackDocument(data);
  return data.expiresAt ? { ...document, expiresAt: data.expiresAt.toMillis() } : document;
}

/** Firestore rejects a lone surrogate, which would fail every retry of its batch. */
function encodeDocument(collectionId, document) {
  const json = JSON.stringify(document, (_key, value) => value?.toWellFormed?.() ?? value);
  const data = packDocument(collectionId, JSON.parse(json));
  return data.expiresAt ? { ...data, expiresAt: Timestamp.fromMillis(data.expiresAt) } : data;
}

function addWrite(batch, reference, { data, patch, previous }) {
  if (patch) return batch.update(reference, patch);
  const fields = data && encodeDocument(reference.parent.id, data);
  if (!previous?.data) return data && batch.create(reference, fields);
  const precondition = { lastUpdateTime: previous.version };
  if (!data) return batch.delete(reference, precondition);
  const deletions = createFieldDeletions(Object.keys(previous.data));
  return batch.update(reference, { ...deletions, ...fields }, precondition);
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
        data: snapshot.exists ? decodeDocument(snapshot.data()) : null,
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
