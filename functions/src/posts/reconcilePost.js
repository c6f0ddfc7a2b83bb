import { canPublishEntry, getSnapshotChunkId } from '@roamfold/domain/publishing';
import { FieldValue } from 'firebase-admin/firestore';
import { deleteParentMedia } from '../media/deleteMedia.js';
import { retryOnContention } from '../platform/contention.js';
import { deleteCollections } from '../platform/deleteCollections.js';
import { readSnapshots } from '../platform/lookups.js';
import { deleteLargeMatches, deleteMatches } from '../platform/scans.js';

async function deletePostContent(dependencies, postId) {
  const { firestore } = dependencies;
  await Promise.all([
    deleteParentMedia(dependencies, { parentPath: `posts/${postId}` }),
    deleteCollections(firestore.doc(`posts/${postId}`)),
    deleteMatches(firestore.collectionGroup('savedPosts').where('postId', '==', postId)),
    deleteMatches(firestore.collectionGroup('notifications').where('target.postId', '==', postId)),
  ]);
}

/** Adds the removal of the entries' sections and photos to `batch`. Resolves to the photo keys. */
async function removeEntrySections({ firestore }, batch, postId, entryIds) {
  const post = await firestore.doc(`posts/${postId}`).get();
  const chunkPaths = Array.from(
    { length: post.get('chunkCount') },
    (_, index) =>
      `posts/${postId}/snapshotChunks/${getSnapshotChunkId(post.get('revision'), index)}`,
  );
  const isRemoved = ({ entryId }) => entryIds.includes(entryId);
  const photoKeys = [];
  for (const chunk of await readSnapshots(firestore, chunkPaths)) {
    const sections = chunk.get('sections') ?? [];
    if (!sections.some(isRemoved)) continue;
    const photos = sections.filter(isRemoved).flatMap((section) => section.photos);
    photoKeys.push(...photos.map(({ key }) => key));
    const fields = { sections: sections.filter((section) => !isRemoved(section)) };
    batch.update(chunk.ref, fields, { lastUpdateTime: chunk.updateTime });
  }
  batch.update(post.ref, {
    withdrawalCount: FieldValue.increment(1),
    ...(photoKeys.includes(post.get('cover')?.key) && { cover: null }),
  });
  return photoKeys;
}

/**
 * Another member's entry leaves the post when its author ends their permission. The publisher's own
 * deleted entry stays, because a post is a snapshot, and is listed in `staleEntryIds` for a notice.
 */
async function applyEntryPermissions(dependencies, snapshot) {
  const { firestore } = dependencies;
  const { authorId, entries, withdrawnEntryIds, mediaKeys } = snapshot.data();
  const entrySnapshots = await readSnapshots(
    firestore,
    entries.map(({ tripId, id }) => `trips/${tripId}/journalEntries/${id}`),
  );
  const revokedEntries = entries.filter(
    (_, index) => !canPublishEntry(entrySnapshots[index].data() ?? {}, authorId),
  );
  const isRemoved = (entry) =>
    withdrawnEntryIds.includes(entry.id) ||
    (entry.authorId !== authorId && revokedEntries.includes(entry));
  const listIds = (list) => list.map(({ id }) => id);
  const removedIds = listIds(entries.filter(isRemoved));
  const keptEntries = entries.filter((entry) => !isRemoved(entry));

  const batch = firestore.batch();
  const removedKeys =
    removedIds.length > 0
      ? await removeEntrySections(dependencies, batch, snapshot.id, removedIds)
      : [];
  const fields = {
    entries: keptEntries,
    entryIds: listIds(keptEntries),
    staleEntryIds: listIds(revokedEntries.filter((entry) => !isRemoved(entry))),
    mediaKeys: mediaKeys.filter((key) => !removedKeys.includes(key)),
  };
  await batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime }).commit();
  return { ...snapshot.data(), ...fields };
}

/** A job that deletes whatever a post, by its current state, should no longer hold. */
export async function reconcilePost(dependencies, { postId }) {
  const { firestore } = dependencies;
  const postSource = await retryOnContention(async () => {
    const snapshot = await firestore.doc(`postSources/${postId}`).get();
    return snapshot.get('isDeleted') ? null : applyEntryPermissions(dependencies, snapshot);
  });
  if (!postSource) return deletePostContent(dependencies, postId);

  const { revision, stagedRevision, mediaKeys, stagedMediaKeys } = postSource;
  await deleteParentMedia(dependencies, {
    parentPath: `posts/${postId}`,
    keptKeys: [...mediaKeys, ...(stagedRevision > revision ? stagedMediaKeys : [])],
  });
  const chunks = firestore.collection(`posts/${postId}/snapshotChunks`).select('revision');
  return deleteLargeMatches(chunks.where('revision', '<', revision));
}

/** A job for a journal entry whose audience changed. */
export async function reconcileEntryPosts(dependencies, { entryId }) {
  const { docs } = await dependencies.firestore
    .collection('postSources')
    .where('entryIds', 'array-contains', entryId)
    .get();
  for (const { id } of docs) await reconcilePost(dependencies, { postId: id });
}
