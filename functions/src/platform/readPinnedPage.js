import { Timestamp } from 'firebase-admin/firestore';
import { readSnapshots } from './lookups.js';
import { readPage } from './paging.js';
import { MINUTE_MS } from './rateLimit.js';

/** Firestore serves reads as of any instant in the past hour. */
const MAX_READ_TIME_AGE_MS = 55 * MINUTE_MS;

/**
 * `readPage` for a `field` that changes while a reader pages. Later pages take their order from the
 * database as it was at the first page's `readTime`; `readCurrentSnapshots()` is the present.
 */
export async function readPinnedPage({ firestore, getNow }, query, field, cursor) {
  const readTimeAgeMs = getNow() - (cursor?.readTime ?? 0);
  const isPinned = readTimeAgeMs >= 0 && readTimeAgeMs < MAX_READ_TIME_AGE_MS;
  let readTime = cursor?.readTime;
  async function runQuery(pageQuery) {
    if (isPinned) {
      const options = { readOnly: true, readTime: Timestamp.fromMillis(readTime) };
      return firestore.runTransaction((transaction) => transaction.get(pageQuery), options);
    }
    const result = await pageQuery.get();
    readTime = result.readTime.toMillis();
    return result;
  }

  const { docs, cursor: nextCursor } = await readPage(query, field, cursor, runQuery);
  const paths = docs.map(({ ref }) => ref.path);
  return {
    docs,
    cursor: nextCursor && { ...nextCursor, readTime },
    readCurrentSnapshots: async () => (isPinned ? readSnapshots(firestore, paths) : docs),
  };
}
