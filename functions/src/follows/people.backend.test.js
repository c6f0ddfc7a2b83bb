import { randomBytes } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createTestUsers, readDocument } from '../testing/backend.js';
import { uploadTestPhoto } from '../testing/photos.js';
import { getClientFirestore } from '../testing/rules.js';
import {
  expectRefusal,
  followUser,
  listNotificationKinds,
  listPersonIds,
  listPostIds,
  publishTestTip,
} from '../testing/social.js';

test('a follow counts once, notifies once and shows on both sides', async () => {
  const [ana, ben] = await createTestUsers(2);
  await expectRefusal(followUser(ana, ana), 'own-account');
  await expectRefusal(followUser(ana, { id: 'nobody' }), 'person-unavailable');
  for (const isFollowing of [true, false, true, true]) await followUser(ben, ana, isFollowing);
  expect(await listNotificationKinds(ana)).toEqual(['follow']);
  expect(await listPersonIds(ana, { list: 'following', userId: ben.id })).toEqual([ana.id]);
  const { people } = await ana.callAction('listPeople', { list: 'followers', userId: ana.id });
  expect(people).toMatchObject([
    { id: ben.id, isFollower: true, followStatus: 'none', followingCount: 1 },
  ]);
  const getFollow = (user) => getClientFirestore(user).doc(`follows/${ben.id}_${ana.id}`);
  await assertSucceeds(getFollow(ana).get());
  await assertFails(getFollow(null).get());
  await assertFails(getFollow(ben).delete());
});

test('with approval on, a follower sees posts only between approval and removal', async () => {
  const [ana, ben] = await createTestUsers(2);
  await ana.callAction('updateProfile', { displayName: 'Ana', shouldApproveFollowers: true });
  const postId = await publishTestTip(ana, { audience: 'followers' });
  await expectRefusal(ana.callAction('approveFollower', { userId: ben.id }), 'follow-request-gone');
  expect(await followUser(ben, ana)).toEqual({ followStatus: 'requested' });
  await expectRefusal(ben.callAction('getPost', { postId }), 'post-unavailable');
  expect(await listPersonIds(ana, { list: 'requests' })).toEqual([ben.id]);
  const requestPath = `users/${ana.id}/followRequests/${ben.id}`;
  await assertSucceeds(getClientFirestore(ana).doc(requestPath).get());
  await assertFails(getClientFirestore(ben).doc(requestPath).get());

  await ana.callAction('approveFollower', { userId: ben.id });
  await ana.callAction('approveFollower', { userId: ben.id });
  expect(await listPersonIds(ana, { list: 'requests' })).toEqual([]);
  expect(await listPostIds(ben, { list: 'following' })).toEqual([postId]);
  expect(await listNotificationKinds(ana)).toEqual(['followRequest']);
  expect(await listNotificationKinds(ben)).toEqual(['followApproval']);

  await ana.callAction('removeFollower', { userId: ben.id });
  expect(await listPostIds(ben, { list: 'following' })).toEqual([]);
  expect((await readDocument(`users/${ana.id}`)).followerCount).toBe(0);
});

test('people are found by handle or by their current name, as people type them', async () => {
  const [ana, ben] = await createTestUsers(2);
  const surname = `q${randomBytes(4).toString('hex')}`;
  await ana.callAction('updateProfile', { displayName: `Tomás ${surname}` });
  const searchPeople = (query) => listPersonIds(ben, { list: 'search', query });
  for (const query of [` @${ana.handle.toUpperCase()} `, `TOMAS ${surname.slice(0, 7)}`, surname]) {
    expect(await searchPeople(query)).toEqual([ana.id]);
  }
  for (const query of [`Test ${surname}`, '../?', ''])
    expect(await searchPeople(query)).toEqual([]);
});

test('a profile takes only its owner’s photo and a bio of 160 characters', async () => {
  const [ana, ben] = await createTestUsers(2);
  const fields = {
    displayName: 'Ana',
    bio: 'x'.repeat(160),
    avatarKey: await uploadTestPhoto(ana),
  };
  await expectRefusal(ben.callAction('updateProfile', fields), 'photo-not-owned');
  await expectRefusal(
    ana.callAction('updateProfile', { ...fields, bio: 'x'.repeat(161) }),
    'invalid-input',
  );
  await ana.callAction('updateProfile', { ...fields, followerCount: 99 });
  const { people } = await ben.callAction('getProfile', { userId: ana.id });
  expect(people).toMatchObject([{ ...fields, followerCount: 0 }]);
});

test('suggestions are authors of public posts, and never the viewer', async () => {
  const [author, viewer] = await createTestUsers(2);
  await Promise.all([publishTestTip(author), publishTestTip(viewer)]);
  const suggestedIds = await listPersonIds(viewer, { list: 'suggested' });
  expect(suggestedIds).not.toContain(viewer.id);
  const postIds = await listPostIds(viewer, { list: 'author', authorId: suggestedIds[0] });
  expect([suggestedIds.length, postIds.length]).not.toContain(0);
});
