import { forEachPage } from './paging.js';

const MAX_CONCURRENCY = 10;

/** By default the SDK deletes 500 documents a second, for all of an instance's jobs together. */
const DELETION_OPTIONS = { throttling: { initialOpsPerSecond: 5000 } };

/** `forEachMatch` for handlers that rarely put a precondition on the same document. */
export function forEachMatchConcurrently(query, handleMatch) {
  return forEachPage(query, async (docs) => {
    for (let index = 0; index < docs.length; index += MAX_CONCURRENCY) {
      const snapshots = docs.slice(index, index + MAX_CONCURRENCY);
      await Promise.all(snapshots.map((snapshot) => handleMatch(snapshot)));
    }
  });
}

/** Deletes every collection under the document `reference`, except `keptCollectionId`. */
export async function deleteCollections(reference, keptCollectionId) {
  const { firestore } = reference;
  const collections = await reference.listCollections();
  const bulkWriter = firestore.bulkWriter(DELETION_OPTIONS);
  const results = await Promise.allSettled(
    collections
      .filter(({ id }) => id !== keptCollectionId)
      .map((collection) => firestore.recursiveDelete(collection, bulkWriter)),
  );
  await bulkWriter.close();
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}
