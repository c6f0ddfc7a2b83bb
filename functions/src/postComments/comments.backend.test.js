import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  createTestUsers,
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
  publishTestTip,
} from '../testing/social.js';

test('toggling a like notifies once, and its likers are listed', async () => {
  const [ana, ben] = await createTestUsers(2);
  const postId = await publishTestTip(ana);
  for (const isLiked of [true, false, true]) {
    await ben.callAction('setPostLike', { postId, isLiked });
    expect(await listNotificationKinds(ana)).toEqual(['postLike']);
  }
  expect(await listPersonIds(ana, { list: 'likers', postId })).toEqual([ben.id]);
});

test('mentions are stored by uid, and notify only those who can see the post', async () => {
  const [ana, ben, cleo, stranger] = await createTestUsers(4);
  for (const follower of [ben, cleo]) await followUser(follower, ana);
  const postId = await publishTestTip(ana, { audience: 'followers' });
  const text = `@${cleo.handle.toUpperCase()} @${stranger.handle} @no_such_handle @__x__`;
  const commentId = await addTestComment(ben, postId, text);
  expect((await readDocument(`posts/${postId}/postComments/${commentId}`)).text).toBe(
    `<@${cleo.id}> <@${stranger.id}> @no_such_handle @__x__`,
  );
  await ben.callAction('editPostComment', { postId, commentId, text: `${text}!` });
  await addTestComment(ana, postId, `@${ben.handle} thanks`, commentId);
  expect(await listNotificationKinds(ana)).toEqual(['follow', 'follow', 'postComment']);
  expect(await listNotificationKinds(ben)).toEqual(['commentReply']);
  expect(await listNotificationKinds(cleo)).toEqual(['commentMention']);
  expect(await listNotificationKinds(stranger)).toEqual([]);
});

test('a thread has one level, and is deleted whole by its author or the post’s', async () => {
  const [ana, ben, cleo] = await createTestUsers(3);
  const postId = await publishTestTip(ana);
  for (const text of [' ', 'x'.repeat(1001)]) {
    await expectRefusal(addTestComment(ben, postId, text), 'invalid-input');
  }
  const commentId = await addTestComment(ben, postId);
  const replyId = await addTestComment(cleo, postId, 'Reply', commentId);
  const likedReplyId = await addTestComment(cleo, postId, 'Another', commentId);
  await ben.callAction('setCommentLike', { postId, commentId: likedReplyId, isLiked: true });
  await expectRefusal(addTestComment(ben, postId, 'Nested', replyId), 'comment-unavailable');
  const target = { postId, commentId };
  await cleo.callAction('setCommentLike', { ...target, isLiked: true });
  const listLikes = (user) =>
    getClientFirestore(user)
      .collection(`posts/${postId}/commentLikes`)
      .where('userId', '==', cleo.id)
      .get();
  await assertSucceeds(listLikes(cleo));
  await assertFails(listLikes(ben));
  await expectRefusal(ana.callAction('editPostComment', { ...target, text: 'No' }), 'author-only');
  await expectRefusal(cleo.callAction('deletePostComment', target), 'author-only');

  await cleo.callAction('deletePostComment', { postId, commentId: replyId });
  const comment = await readDocument(`posts/${postId}/postComments/${commentId}`);
  expect(comment).toMatchObject({ replyCount: 1, likeCount: 1 });
  await addTestComment(cleo, postId, 'A third', commentId);
  expect(await listNotificationKinds(ben)).toContain('commentReply');
  await ana.callAction('deletePostComment', target);
  await runPendingJobs();
  for (const user of [ana, ben, cleo]) expect(await listNotificationKinds(user)).toEqual([]);
  expect((await readDocument(`posts/${postId}`)).commentCount).toBe(0);
  for (const name of ['postComments', 'commentLikes']) {
    expect(await readCollection(`posts/${postId}/${name}`)).toEqual([]);
  }
});
