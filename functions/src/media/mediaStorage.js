import { assertCondition } from '@roamfold/domain/errors';
import { createMediaDocument, MEDIA_QUOTA_BYTE_COUNT } from '@roamfold/domain/media';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { retryOnContention } from '../platform/contention.js';

const getUsageReference = (firestore, ownerId) =>
  firestore.doc(`users/${ownerId}/quotas/mediaStorage`);

function writeIfUnchanged(batch, snapshot, data) {
  if (snapshot.exists) batch.update(snapshot.ref, data, { lastUpdateTime: snapshot.updateTime });
  else batch.create(snapshot.ref, data);
}

/**
 * Stores `chunks` and `fields` under `key` and charges the quota of `ownerId`, atomically. A key's
 * bytes never change, so a repeat does nothing. Resolves to the media document.
 */
export function storeMedia({ firestore, getNow }, { key, ownerId, chunks, ...fields }) {
  const reference = firestore.doc(`media/${key}`);
  const byteCount = chunks.reduce((sum, { bytes }) => sum + bytes.length, 0);
  return retryOnContention(async () => {
    const [stored, usage] = await firestore.getAll(
      reference,
      getUsageReference(firestore, ownerId),
    );
    if (stored.get('thumbhash')) return stored.data();
    const usedByteCount = (usage.get('byteCount') ?? 0) + byteCount;
    assertCondition(
      usedByteCount <= MEDIA_QUOTA_BYTE_COUNT,
      'photo-quota',
      `usedByteCount must be <= ${MEDIA_QUOTA_BYTE_COUNT}, got ${usedByteCount}`,
    );
    const media = {
      ...(stored.data() ?? createMediaDocument(ownerId, getNow())),
      ...fields,
      byteCount,
      chunkIds: chunks.map(({ id }) => id),
    };
    const batch = firestore.batch();
    writeIfUnchanged(batch, stored, media);
    writeIfUnchanged(batch, usage, { byteCount: usedByteCount });
    chunks.forEach(({ id, ...chunk }) => batch.set(reference.collection('chunks').doc(id), chunk));
    const parent = stored.get('parentPath') && firestore.doc(media.parentPath);
    if (parent?.parent.id === 'journalEntries') {
      batch.update(parent, new FieldPath('thumbhashes', key), media.thumbhash);
    }
    await batch.commit();
    return media;
  });
}

/** Deletes a photo and refunds its quota. It fails its precondition if the photo changed since. */
export function deleteMediaSnapshot({ firestore }, snapshot) {
  const { ownerId, byteCount, chunkIds } = snapshot.data();
  const batch = firestore.batch().delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });
  chunkIds.forEach((id) => batch.delete(snapshot.ref.collection('chunks').doc(id)));
  const refund = { byteCount: FieldValue.increment(-byteCount) };
  return batch.set(getUsageReference(firestore, ownerId), refund, { merge: true }).commit();
}
