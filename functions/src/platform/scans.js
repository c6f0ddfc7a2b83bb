import { splitIntoChunks } from '@roamfold/domain/lists';

const SCAN_PAGE_SIZE = 300;
const MAX_CONCURRENCY = 10;

/** Awaits `handlePage(docs)` for every page of `query`. The handler may delete its documents. */
export async function forEachPage(query, handlePage) {
  let { docs } = await query.limit(SCAN_PAGE_SIZE).get();
  while (docs.length > 0) {
    await handlePage(docs);
    if (docs.length < SCAN_PAGE_SIZE) return;
    ({ docs } = await query.startAfter(docs.at(-1)).limit(SCAN_PAGE_SIZE).get());
  }
}

/** Awaits `handleMatch(snapshot)` for every document of `query`, one at a time. */
export function forEachMatch(query, handleMatch) {
  return forEachPage(query, async (docs) => {
    for (const snapshot of docs) await handleMatch(snapshot);
  });
}

/** `forEachMatch` for handlers that rarely put a precondition on the same document. */
export function forEachMatchConcurrently(query, handleMatch) {
  return forEachPage(query, async (docs) => {
    for (const snapshots of splitIntoChunks(docs, MAX_CONCURRENCY)) {
      await Promise.all(snapshots.map((snapshot) => handleMatch(snapshot)));
    }
  });
}

export function deleteMatches(query) {
  return forEachPage(query, (docs) =>
    docs.reduce((batch, { ref }) => batch.delete(ref), query.firestore.batch()).commit(),
  );
}
