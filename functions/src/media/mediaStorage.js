import { assertCondition } from '@roamfold/domain/errors';
import { createMediaDocument, MEDIA_QUOTA_BYTE_COUNT } from '@roamfold/domain/media';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { retryOnContention } from '../platform/contention.js';

/**
 * The emulator refuses a request over 4 MiB, with an error that the SDK keeps retrying. In
 * production a commit holds 10 MiB, and the documents that it deletes count too.
 */
const MAX_COMMIT_BYTE_COUNT = 4_000_000;

const getUsageReference = (firestore, ownerId) =>
  firestore.doc(`users/${ownerId}/quotas/mediaStorage`);

function writeIfUnchanged(batch, snapshot, data) {
  if (snapshot.exists) batch.update(snapshot.ref, data, { lastUpdateTime: snapshot.updateTime });
  else batch.create(snapshot.ref, data);
}

/** Groups media snapshots so that the chunks of a group fit in one commit. */
export function groupByCommit(snapshots) {
  const groups = [];
  let freeByteCount = -1;
  for (const snapshot of snapshots) {
    const byteCount = snapshot.get('byteCount');
    if (byteCount > freeByteCount) {
      groups.push([]);
      freeByteCount = MAX_COMMIT_BYTE_COUNT;
    }
    groups.at(-1).push(snapshot);
    freeByteCount -= byteCount;
  }
  return groups;
}

function addPhotoWrites(batch, stored, newMedia, { key, chunks, ...fields }) {
  const media = {
    ...(stored.data() ?? newMedia),
    ...fields,
    byteCount: chunks.reduce((sum, { bytes }) => sum + bytes.length, 0),
    chunkIds: chunks.map(({ id }) => id),
  };
  writeIfUnchanged(batch, stored, media);
  chunks.forEach(({ id, ...chunk }) => batch.set(stored.ref.collection('chunks').doc(id), chunk));
  const parent = stored.get('parentPath') && stored.ref.firestore.doc(media.parentPath);
  if (parent?.parent.id === 'journalEntries') {
    batch.update(parent, new FieldPath('thumbhashes', key), media.thumbhash);
  }
  return media;
}

/**
 * Stores `photos`, each `{ key, chunks, ...fields }`, and charges the quota of `ownerId`, in one
 * commit. A key's bytes never change, so a repeat does nothing.
 */
export function storeMedia({ firestore, getNow }, ownerId, photos) {
  return retryOnContention(async () => {
    const [usage, ...storedSnapshots] = await firestore.getAll(
      getUsageReference(firestore, ownerId),
      ...photos.map(({ key }) => firestore.doc(`media/${key}`)),
    );
    const batch = firestore.batch();
    const newMedia = createMediaDocument(ownerId, getNow());
    const addedMedia = storedSnapshots.flatMap((stored, index) =>
      stored.get('thumbhash') ? [] : addPhotoWrites(batch, stored, newMedia, photos[index]),
    );
    if (addedMedia.length === 0) return;
    const usedByteCount = addedMedia.reduce(
      (sum, { byteCount }) => sum + byteCount,
      usage.get('byteCount') ?? 0,
    );
    assertCondition(
      usedByteCount <= MEDIA_QUOTA_BYTE_COUNT,
      'photo-quota',
      `usedByteCount must be <= ${MEDIA_QUOTA_BYTE_COUNT}, got ${usedByteCount}`,
    );
    writeIfUnchanged(batch, usage, { byteCount: usedByteCount });
    await batch.commit();
  });
}

/** Deletes photos and refunds their quota. It fails its precondition if one changed since. */
export async function deleteMediaSnapshots({ firestore }, snapshots) {
  for (const group of groupByCommit(snapshots)) {
    const batch = firestore.batch();
    const refundsByOwnerId = new Map();
    for (const snapshot of group) {
      const { ownerId, byteCount, chunkIds } = snapshot.data();
      batch.delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });
      chunkIds.forEach((id) => batch.delete(snapshot.ref.collection('chunks').doc(id)));
      refundsByOwnerId.set(ownerId, (refundsByOwnerId.get(ownerId) ?? 0) + byteCount);
    }
    for (const [ownerId, byteCount] of refundsByOwnerId) {
      const refund = { byteCount: FieldValue.increment(-byteCount) };
      batch.set(getUsageReference(firestore, ownerId), refund, { merge: true });
    }
    await batch.commit();
  }
}
