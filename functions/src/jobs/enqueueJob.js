/**
 * Adds a background job to `writer` (a batch or transaction), so it commits with the change that
 * needs it. A job runs at least once, in any order, so its handler must be idempotent.
 */
export function enqueueJob(firestore, writer, name, input) {
  writer.create(firestore.collection('jobs').doc(), { name, input });
}
