import { readPinnedPage } from '../platform/readPinnedPage.js';
import { readHiddenUserIds } from '../safety/hiddenUsers.js';

export function queryPublicPosts(firestore) {
  return firestore.collection('posts').where('audience', '==', 'everyone');
}

export async function readDiscoverPage(dependencies, { userId, cursor, kind, destinationKey }) {
  const { firestore } = dependencies;
  let query = queryPublicPosts(firestore);
  if (kind) query = query.where('kind', '==', kind);
  if (destinationKey) query = query.where('destinationKeys', 'array-contains', destinationKey);

  const page = await readPinnedPage(dependencies, query, 'rank', cursor);
  const authorIds = page.docs.map((snapshot) => snapshot.get('authorId'));
  const [snapshots, hiddenUserIds] = await Promise.all([
    page.readCurrentSnapshots(),
    readHiddenUserIds(dependencies, userId, authorIds),
  ]);
  return {
    posts: snapshots
      .map((snapshot) => snapshot.data())
      .filter((post) => post?.audience === 'everyone' && !hiddenUserIds.has(post.authorId)),
    cursor: page.cursor,
  };
}
