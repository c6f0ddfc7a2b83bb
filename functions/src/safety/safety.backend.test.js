import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  createSharedTrip,
  createTestUsers,
  dependencies,
  firestore,
  readCollection,
  readDocument,
  runPendingJobs,
} from '../testing/backend.js';
import { getClientFirestore } from '../testing/rules.js';
import {
  addTestComment,
  expectRefusal,
  followUser,
  listNotificationKinds,
  listPersonIds,
  listPostIds,
  publishTestTip,
} from '../testing/social.js';
import { listOpenReports, resolveReport } from './moderation.js';
import { SOCIAL_RATE_LIMITS } from './socialRateLimits.js';

/** The child inherits the emulators' addresses. */
const runModeration = (...args) =>
  promisify(execFile)(process.execPath, ['functions/scripts/moderate.js', ...args]);

test('a blocked account cannot like or comment, whichever postAuthorId it sends', async () => {
  const [ana, ben, cleo] = await createTestUsers(3);
  const postId = await publishTestTip(ana);
  await ana.callAction('setBlock', { userId: ben.id, isBlocked: true });
  for (const postAuthorId of [ana.id, ben.id, cleo.id]) {
    const input = { postId, postAuthorId, isLiked: true, commentId: postAuthorId, text: 'Hello' };
    for (const action of ['setPostLike', 'addPostComment']) {
      await expectRefusal(ben.callAction(action, input), 'post-unavailable');
      await cleo.callAction(action, input);
    }
  }
  expect(await readDocument(`posts/${postId}`)).toMatchObject({ likeCount: 1, commentCount: 3 });
});

test('a block hides both ways, ends follows, and stops contact until it is lifted', async () => {
  const [ana, ben, cleo] = await createTestUsers(3);
  const postIds = new Map();
  for (const user of [ana, ben, cleo]) postIds.set(user, await publishTestTip(user));
  await followUser(ana, ben);
  await followUser(ben, ana);
  expect(await listNotificationKinds(ana)).toEqual(['follow']);
  await ana.callAction('setBlock', { userId: ben.id, isBlocked: true });

  for (const [viewer, other] of [
    [ana, ben],
    [ben, ana],
  ]) {
    const postId = postIds.get(other);
    const counts = { followerCount: 0, followingCount: 0 };
    expect(await readDocument(`users/${viewer.id}`)).toMatchObject(counts);
    expect(await listPostIds(viewer, { list: 'discover' })).not.toContain(postId);
    expect(await listPostIds(viewer, { list: 'author', authorId: other.id })).toEqual([]);
    expect(await listPersonIds(viewer, { list: 'search', query: other.handle })).toEqual([]);
    expect(await viewer.callAction('listHiddenUsers')).toEqual({ userIds: [other.id] });
    await assertFails(getClientFirestore(viewer).doc(`posts/${postId}`).get());
    await expectRefusal(followUser(viewer, other), 'person-unavailable');
    await expectRefusal(addTestComment(viewer, postId), 'post-unavailable');
    await expectRefusal(
      viewer.callAction('setPostLike', { postId, isLiked: true }),
      'post-unavailable',
    );
    const commentId = await addTestComment(viewer, postIds.get(cleo), `@${other.handle}`);
    await expectRefusal(
      addTestComment(other, postIds.get(cleo), 'Hi', commentId),
      'comment-unavailable',
    );
    const { tripId } = await createSharedTrip(viewer);
    await expectRefusal(
      viewer.callAction('sendInvitation', { tripId, recipientId: other.id }),
      'invitee-unknown',
    );
    expect(await listNotificationKinds(other)).toEqual([]);
  }
  await expectRefusal(ben.callAction('getProfile', { userId: ana.id }), 'person-unavailable');
  expect(await listPersonIds(ana, { list: 'blocked' })).toEqual([ben.id]);
  const getBlock = (user) => getClientFirestore(user).doc(`users/${ana.id}/userBlocks/${ben.id}`);
  await assertSucceeds(getBlock(ana).get());
  await assertFails(getBlock(ben).get());
  await assertFails(getBlock(ben).delete());

  await ana.callAction('setBlock', { userId: ben.id, isBlocked: false });
  await assertSucceeds(
    getClientFirestore(ben)
      .doc(`posts/${postIds.get(ana)}`)
      .get(),
  );
});

test('a block removes what each left on the other’s posts and comments, and no more', async () => {
  const [ana, ben, cleo] = await createTestUsers(3);
  const postId = await publishTestTip(cleo);
  const sides = [];
  for (const [author, other] of [
    [ana, ben],
    [ben, ana],
  ]) {
    const ownPostId = await publishTestTip(author);
    const commentId = await addTestComment(author, postId);
    await author.callAction('setPostLike', { postId, isLiked: true });
    await addTestComment(other, ownPostId);
    await other.callAction('setPostLike', { postId: ownPostId, isLiked: true });
    await addTestComment(other, postId, 'No', commentId);
    await other.callAction('setCommentLike', { postId, commentId, isLiked: true });
    sides.push({ author, other, ownPostId, commentId });
  }
  await ana.callAction('setBlock', { userId: ben.id, isBlocked: true });
  await runPendingJobs();

  expect(await readDocument(`posts/${postId}`)).toMatchObject({ commentCount: 2, likeCount: 2 });
  expect(await readCollection(`posts/${postId}/postComments`)).toMatchObject(
    Array(2).fill({ replyCount: 0, likeCount: 0 }),
  );
  for (const { author, other, ownPostId, commentId } of sides) {
    const expectedCounts = { commentCount: 0, likeCount: 0 };
    expect(await readDocument(`posts/${ownPostId}`)).toMatchObject(expectedCounts);
    expect(await listPersonIds(author, { list: 'likers', postId })).toEqual([author.id]);
    await addTestComment(cleo, postId, `@${other.handle}`, commentId);
  }
  for (const user of [ana, ben])
    expect(await listNotificationKinds(user)).toEqual(['commentReply']);
});

test('a call over the rate limit, or by a deleted account, writes nothing', async () => {
  const [ana, ben, cleo] = await createTestUsers(3);
  const postId = await publishTestTip(ana);
  const { name, maxCallCount, windowMs } = SOCIAL_RATE_LIMITS.comment;
  const counter = { callCount: maxCallCount, windowEndsAt: Date.now() + windowMs };
  await firestore.doc(`users/${ben.id}/quotas/${name}`).set(counter);
  await firestore.doc(`users/${cleo.id}`).set({ isDeleted: true });
  await expectRefusal(addTestComment(ben, postId), 'rate-limited');
  await expectRefusal(addTestComment(cleo, postId), 'account-deleted');
  expect((await readDocument(`posts/${postId}`)).commentCount).toBe(0);
});

test('an operator lists reports, and dismisses them or removes their content', async () => {
  const [ana, ben] = await createTestUsers(2);
  await dependencies.auth.createUser({ uid: ben.id });
  const [anaPostId, postId] = [await publishTestTip(ana), await publishTestTip(ben)];
  const commentId = await addTestComment(ben, anaPostId, 'Buy \u001b[2J now');
  const targets = [
    { type: 'comment', postId: anaPostId, commentId },
    { type: 'post', postId },
    { type: 'person', userId: ben.id },
  ];
  for (const target of [targets[0], ...targets]) {
    await ana.callAction('reportContent', { target, reason: 'spam' });
  }
  const { stdout } = await runModeration('list');
  expect(stdout).not.toContain('\u001b');
  const isAboutBen = ({ reportedUserId }) => reportedUserId === ben.id;
  const reports = stdout.trim().split('\n').map(JSON.parse).filter(isAboutBen);
  expect(reports).toHaveLength(3);
  await assertFails(getClientFirestore(ana).doc(`reports/${reports[0].id}`).get());

  await runModeration('remove', reports[0].id);
  expect((await readDocument(`posts/${anaPostId}`)).commentCount).toBe(0);
  await resolveReport(dependencies, { reportId: reports[1].id, shouldRemove: false });
  expect(await readDocument(`posts/${postId}`)).toBeDefined();
  await resolveReport(dependencies, { reportId: reports[2].id, shouldRemove: true });
  expect(await readDocument(`posts/${postId}`)).toBeUndefined();
  expect((await dependencies.auth.getUser(ben.id)).disabled).toBe(true);
  await expectRefusal(addTestComment(ben, anaPostId), 'account-suspended');
  expect((await listOpenReports(dependencies)).filter(isAboutBen)).toEqual([]);
});
