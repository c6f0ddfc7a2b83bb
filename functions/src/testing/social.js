import { randomUUID } from 'node:crypto';
import { getPostRank } from '@roamfold/domain/social';
import { createSharedTrip, firestore, readCollection, runPendingJobs } from './backend.js';

export async function publishTestPost(author, kind, draft, postId = randomUUID()) {
  return (await author.callAction('publishPost', { postId, kind, draft })).postId;
}

export async function publishTestTip(author, fields) {
  const { tripId } = await createSharedTrip(author);
  return publishTestPost(author, 'tip', { tripId, title: 'Tip', caption: 'Go early', ...fields });
}

/** Stores bare post documents, for tests of lists that need many. Resolves to them. */
export async function storeTestPosts(postFields) {
  const batch = firestore.batch();
  const posts = postFields.map((fields) => ({
    id: randomUUID(),
    kind: 'tip',
    audience: 'everyone',
    title: 'Tip',
    destinationKeys: [],
    likeCount: 0,
    rank: getPostRank(fields.createdAt, fields.likeCount ?? 0),
    ...fields,
  }));
  posts.forEach((post) => batch.set(firestore.doc(`posts/${post.id}`), post));
  await batch.commit();
  return posts;
}

export function followUser(follower, followee, isFollowing = true) {
  return follower.callAction('setFollow', { userId: followee.id, isFollowing });
}

export async function addTestComment(author, postId, text = 'Nice', parentId = null) {
  const commentId = randomUUID();
  await author.callAction('addPostComment', { postId, commentId, parentId, text });
  return commentId;
}

/** Reads every page of a list of posts, awaiting `onPage()` after each. */
export async function listPostIds(viewer, input, onPage) {
  const postIds = [];
  let cursor = null;
  do {
    const page = await viewer.callAction('listPosts', { ...input, cursor });
    postIds.push(...page.posts.map(({ id }) => id));
    ({ cursor } = page);
    await onPage?.();
  } while (cursor);
  return postIds;
}

export async function listPersonIds(viewer, input) {
  return (await viewer.callAction('listPeople', input)).people.map(({ id }) => id);
}

export async function listNotificationKinds(user) {
  await runPendingJobs();
  return (await readCollection(`users/${user.id}/notifications`)).map(({ kind }) => kind).sort();
}

export function expectRefusal(promise, reason) {
  return expect(promise).rejects.toMatchObject({ reason });
}
