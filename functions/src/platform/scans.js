import { splitIntoChunks } from '@roamfold/domain/lists';

const SCAN_PAGE_SIZE = 300;
const MAX_CONCURRENCY = 10;
/** A commit holds 10 MiB, and the documents and index entries that it deletes count too. */
const MAX_LARGE_DELETION_COUNT = 8;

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

function deleteInCommits(query, maxDeletionCount) {
  return forEachPage(query, async (docs) => {
    for (const snapshots of splitIntoChunks(docs, maxDeletionCount)) {
      const batch = query.firestore.batch();
      snapshots.forEach(({ ref }) => batch.delete(ref));
      await batch.commit();
    }
  });
}

export function deleteMatches(query) {
  return deleteInCommits(query, SCAN_PAGE_SIZE);
}

/** `deleteMatches` for documents that, with their index entries, can reach 1 MiB each. */
export function deleteLargeMatches(query) {
  return deleteInCommits(query, MAX_LARGE_DELETION_COUNT);
}
