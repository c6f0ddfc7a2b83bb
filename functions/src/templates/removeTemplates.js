import { FieldValue } from 'firebase-admin/firestore';
import { deleteParentMedia } from '../media/deleteMedia.js';
import { retryOnContention } from '../platform/contention.js';
import { readSnapshots } from '../platform/lookups.js';
import { deleteMatches, forEachMatchConcurrently } from '../platform/scans.js';
import { removePost } from '../posts/removePost.js';
import { listChunkPaths } from './templateSource.js';

/**
 * Deletes a template with its post, photos and copy records. It is hidden first and its document
 * goes last, so an interrupted call can be repeated.
 */
export function removeTemplate(dependencies, templateId) {
  const { firestore } = dependencies;
  const reference = firestore.doc(`templates/${templateId}`);
  return retryOnContention(async () => {
    const snapshot = await reference.get();
    if (!snapshot.exists) return;
    const { writeTime } = await reference.update(
      { visibility: 'private', terms: [], updatedAt: dependencies.getNow() },
      { lastUpdateTime: snapshot.updateTime },
    );
    const { docs: postSources } = await firestore
      .collection('postSources')
      .where('authorId', '==', snapshot.get('ownerId'))
      .where('kind', '==', 'template')
      .where('sourceIds', 'array-contains', templateId)
      .get();
    for (const { id } of postSources) await removePost(dependencies, id);
    await deleteParentMedia(dependencies, { parentPath: reference.path });
    await deleteMatches(
      firestore.collection('templateCopies').where('templateId', '==', templateId),
    );

    const batch = firestore.batch().delete(reference, { lastUpdateTime: writeTime });
    for (const path of [`templateSources/${templateId}`, ...listChunkPaths(snapshot.data())]) {
      batch.delete(firestore.doc(path));
    }
    await batch.commit();
  });
}

function removeCopy({ firestore }, copySnapshot) {
  const paths = [copySnapshot.ref.path, `templates/${copySnapshot.get('templateId')}`];
  return retryOnContention(async () => {
    const [copy, template] = await readSnapshots(firestore, paths);
    if (!copy.exists) return;
    const batch = firestore.batch().delete(copy.ref, { lastUpdateTime: copy.updateTime });
    if (template.exists) batch.update(template.ref, { copiedCount: FieldValue.increment(-1) });
    await batch.commit();
  });
}

/** Deletes a user's templates, and their copy records with the counts those raised. Idempotent. */
export async function deleteUserTemplates(dependencies, userId) {
  const { firestore } = dependencies;
  const templates = firestore.collection('templates').where('ownerId', '==', userId);
  await forEachMatchConcurrently(templates, ({ id }) => removeTemplate(dependencies, id));
  const copies = firestore.collection('templateCopies').where('userId', '==', userId);
  await forEachMatchConcurrently(copies, (copy) => removeCopy(dependencies, copy));
}
