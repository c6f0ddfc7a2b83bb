import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createTestUsers, firestore, runPendingJobs } from '../testing/backend.js';
import { getClientFirestore } from '../testing/rules.js';
import { followUser, listPostIds, publishTestTip, storeTestPosts } from '../testing/social.js';

const HOUR_MS = 3_600_000;

const listIdsNewestFirst = (posts) =>
  posts
    .toSorted(
      (first, second) => second.createdAt - first.createdAt || (first.id < second.id ? 1 : -1),
    )
    .map(({ id }) => id);

test('Following is complete and newest first with many authors, equal times and deletions', async () => {
  const [reader, stranger, ...authors] = await createTestUsers(47);
  const posts = await storeTestPosts(
    Array.from({ length: 110 }, (_, index) => ({
      authorId: authors[index % authors.length].id,
      createdAt: 1000 + ((index * index * 7) % 61),
    })),
  );
  await storeTestPosts([{ authorId: stranger.id, createdAt: 1030 }]);
  for (const author of authors) await followUser(reader, author);
  const expectedIds = listIdsNewestFirst(posts);
  expect(await listPostIds(reader, { list: 'following' })).toEqual(expectedIds);

  const deletedIds = expectedIds.slice(0, 30);
  await Promise.all(deletedIds.map((id) => firestore.doc(`posts/${id}`).delete()));
  await followUser(reader, authors[0], false);
  expect(await listPostIds(reader, { list: 'following' })).toEqual(
    listIdsNewestFirst(
      posts.filter(({ id, authorId }) => !deletedIds.includes(id) && authorId !== authors[0].id),
    ),
  );
});

test('a new post reaches followers and raises the marker', async () => {
  const [reader, author] = await createTestUsers(2);
  await followUser(reader, author);
  const listedTimes = {};
  for (const list of ['following', 'discover']) {
    listedTimes[list] = (await reader.callAction('listPosts', { list })).listedAt;
  }
  const checkNewPosts = async (list, kind) =>
    (await reader.callAction('checkNewPosts', { list, kind, since: listedTimes[list] }))
      .hasNewPosts;
  expect(await checkNewPosts('following')).toBe(false);
  const postId = await publishTestTip(author);
  expect(await listPostIds(author, { list: 'following' })).toEqual([postId]);
  await runPendingJobs();
  expect(await checkNewPosts('following')).toBe(true);
  expect(await checkNewPosts('discover', 'tip')).toBe(true);
  expect(await checkNewPosts('discover', 'trip')).toBe(false);
  expect(await listPostIds(reader, { list: 'following' })).toEqual([postId]);
});

test('Discover favours likes, filters, and pages with no gap while likes reorder it', async () => {
  const [reader, author] = await createTestUsers(2);
  const destinationKey = `PT/${randomUUID()}`;
  const createFields = (ageMs, fields) => ({
    authorId: author.id,
    destinationKeys: [destinationKey],
    createdAt: 1000 * HOUR_MS - ageMs,
    ...fields,
  });
  const posts = await storeTestPosts([
    createFields(24 * HOUR_MS, { likeCount: 30, kind: 'trip' }),
    ...Array.from({ length: 44 }, (_, index) => createFields(index)),
    createFields(500 * HOUR_MS, { likeCount: 30 }),
  ]);
  await storeTestPosts([createFields(0, { audience: 'followers' })]);
  const postIds = posts.map(({ id }) => id);
  const input = { list: 'discover', destinationKey };
  expect(await listPostIds(reader, { ...input, kind: 'trip' })).toEqual([postIds[0]]);

  async function changePosts() {
    await reader.callAction('setPostLike', { postId: postIds[42], isLiked: true });
    await firestore.doc(`posts/${postIds[0]}`).update({ rank: 0 });
    await firestore.doc(`posts/${postIds[30]}`).update({ audience: 'followers' });
  }
  expect(await listPostIds(reader, input, changePosts)).toEqual(postIds.toSpliced(30, 1));
});

test('saved posts and own likes are private, and a save needs a readable post', async () => {
  const [reader, author] = await createTestUsers(2);
  const postId = await publishTestTip(author);
  const hiddenPostId = await publishTestTip(author, { audience: 'followers' });
  const getSave = (user, id = postId) =>
    getClientFirestore(user).doc(`users/${reader.id}/savedPosts/${id}`);
  const fields = { postId, createdAt: 1 };
  await assertSucceeds(getSave(reader).set(fields));
  await assertFails(getSave(reader).set({ ...fields, note: 'extra' }));
  await assertFails(getSave(reader, hiddenPostId).set({ ...fields, postId: hiddenPostId }));
  await assertFails(getSave(author).set(fields));
  await assertFails(getSave(author).get());
  await assertFails(getSave(author).delete());

  await reader.callAction('setPostLike', { postId, isLiked: true });
  const { posts } = await reader.callAction('listPosts', { list: 'saved' });
  expect(posts).toMatchObject([{ id: postId, isSaved: true, isLiked: true, likeCount: 1 }]);
  const getLike = (user) => getClientFirestore(user).doc(`posts/${postId}/likes/${reader.id}`);
  await assertSucceeds(getLike(reader).get());
  await assertFails(getLike(reader).delete());
  await assertFails(getLike(author).get());
  await assertSucceeds(getSave(reader).delete());
});

test('the saved list leaves out a post after an unfollow or a block', async () => {
  const [reader, author] = await createTestUsers(2);
  const posts = await storeTestPosts([
    { authorId: author.id, audience: 'followers', createdAt: 3 },
    { authorId: author.id, createdAt: 2 },
    { authorId: reader.id, audience: 'followers', createdAt: 1 },
  ]);
  for (const { id: postId, createdAt } of posts) {
    await firestore.doc(`users/${reader.id}/savedPosts/${postId}`).set({ postId, createdAt });
  }
  const postIds = posts.map(({ id }) => id);
  await followUser(reader, author);
  expect(await listPostIds(reader, { list: 'saved' })).toEqual(postIds);
  await followUser(reader, author, false);
  expect(await listPostIds(reader, { list: 'saved' })).toEqual(postIds.slice(1));
  await author.callAction('setBlock', { userId: reader.id, isBlocked: true });
  expect(await listPostIds(reader, { list: 'saved' })).toEqual(postIds.slice(2));
});
