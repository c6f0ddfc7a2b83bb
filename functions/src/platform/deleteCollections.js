/** By default the SDK deletes 500 documents a second, for all of an instance's jobs together. */
const DELETION_OPTIONS = { throttling: { initialOpsPerSecond: 5000 } };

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
