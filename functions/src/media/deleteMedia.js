import { UNREFERENCED_MEDIA_RETENTION_MS } from '@roamfold/domain/media';
import { retryOnContention } from '../platform/contention.js';
import { deleteMediaSnapshots } from './mediaStorage.js';

const PAGE_SIZE = 200;

async function deleteMatchingMedia(dependencies, filters, keptKeys = []) {
  const query = filters
    .reduce((result, filter) => result.where(...filter), dependencies.firestore.collection('media'))
    .limit(PAGE_SIZE + keptKeys.length);
  const deletePage = async () => {
    const snapshots = (await query.get()).docs.filter(({ id }) => !keptKeys.includes(id));
    await deleteMediaSnapshots(dependencies, snapshots);
    return snapshots.length;
  };
  while ((await retryOnContention(deletePage)) >= PAGE_SIZE);
}

/** Deletes the photos of the document `parentPath` and of those under it, except `keptKeys`. */
export async function deleteParentMedia(dependencies, { parentPath, keptKeys }) {
  await deleteMatchingMedia(dependencies, [['parentPath', '==', parentPath]], keptKeys);
  // "0" is the character after "/".
  const descendantFilters = [
    ['parentPath', '>', `${parentPath}/`],
    ['parentPath', '<', `${parentPath}0`],
  ];
  await deleteMatchingMedia(dependencies, descendantFilters, keptKeys);
}

/** Deletes photos that have had no parent for `retentionMs`, of one owner or of everyone. */
export function deleteUnreferencedMedia(
  dependencies,
  { ownerId, retentionMs = UNREFERENCED_MEDIA_RETENTION_MS } = {},
) {
  return deleteMatchingMedia(dependencies, [
    ...(ownerId ? [['ownerId', '==', ownerId]] : []),
    ['unreferencedAt', '<=', dependencies.getNow() - retentionMs],
  ]);
}
