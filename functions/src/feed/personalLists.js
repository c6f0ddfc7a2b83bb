import { readSnapshots } from '../platform/lookups.js';
import { readPage } from '../platform/paging.js';
import { canViewPost, filterVisiblePosts } from '../posts/postAccess.js';

/** Returns the query for the posts of `authorId` that `viewerId` may see, or null if blocked. */
export async function queryAuthorPosts(dependencies, viewerId, authorId) {
  const [canViewPublic, canViewAll] = await Promise.all(
    ['everyone', 'followers'].map((audience) =>
      canViewPost(dependencies, viewerId, { authorId, audience }),
    ),
  );
  if (!canViewPublic) return null;
  const query = dependencies.firestore.collection('posts').where('authorId', '==', authorId);
  return canViewAll ? query : query.where('audience', '==', 'everyone');
}

export async function readAuthorPage(dependencies, { userId, authorId, cursor }) {
  const query = await queryAuthorPosts(dependencies, userId, authorId ?? userId);
  if (!query) return { posts: [], cursor: null };
  const page = await readPage(query, 'createdAt', cursor);
  return { posts: page.docs.map((snapshot) => snapshot.data()), cursor: page.cursor };
}

export async function readSavedPage(dependencies, { userId, cursor }) {
  const { firestore } = dependencies;
  const savedPosts = firestore.collection(`users/${userId}/savedPosts`);
  const page = await readPage(savedPosts, 'createdAt', cursor);
  const paths = page.docs.map(({ id }) => `posts/${id}`);
  const posts = (await readSnapshots(firestore, paths)).flatMap((post) => post.data() ?? []);
  return { posts: await filterVisiblePosts(dependencies, userId, posts), cursor: page.cursor };
}
