import { Timestamp } from 'firebase-admin/firestore';
import { readPage, readSnapshots } from '../platform/paging.js';
import { MINUTE_MS } from '../platform/rateLimit.js';
import { readHiddenUserIds } from '../safety/hiddenUsers.js';

/** Firestore serves reads as of any instant in the past hour. */
const MAX_READ_TIME_AGE_MS = 55 * MINUTE_MS;

export function queryPublicPosts(firestore) {
  return firestore.collection('posts').where('audience', '==', 'everyone');
}

/**
 * Likes reorder posts while a reader pages, so later pages take their order from the database as it
 * was at the first page's `readTime`, and their content from the present.
 */
export async function readDiscoverPage(dependencies, { userId, cursor, kind, destinationKey }) {
  const { firestore, getNow } = dependencies;
  let query = queryPublicPosts(firestore);
  if (kind) query = query.where('kind', '==', kind);
  if (destinationKey) query = query.where('destinationKeys', 'array-contains', destinationKey);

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

  const page = await readPage(query, 'rank', cursor, runQuery);
  const paths = page.docs.map(({ ref }) => ref.path);
  const authorIds = page.docs.map((snapshot) => snapshot.get('authorId'));
  const [snapshots, hiddenUserIds] = await Promise.all([
    isPinned ? readSnapshots(firestore, paths) : page.docs,
    readHiddenUserIds(dependencies, userId, authorIds),
  ]);
  return {
    posts: snapshots
      .map((snapshot) => snapshot.data())
      .filter((post) => post?.audience === 'everyone' && !hiddenUserIds.has(post.authorId)),
    cursor: page.cursor && { ...page.cursor, readTime },
  };
}
