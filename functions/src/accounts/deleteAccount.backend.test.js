import { randomUUID } from 'node:crypto';
import { assertFails } from '@firebase/rules-unit-testing';
import {
  createSharedTrip,
  createTestCaller,
  createTestUser,
  createTestUsers,
  dependencies,
  firestore,
  readCollection,
  readDocument,
  runPendingJobs,
} from '../testing/backend.js';
import { TEST_GUIDE } from '../testing/callableCases.js';
import { uploadTestPhoto } from '../testing/photos.js';
import { getClientFirestore } from '../testing/rules.js';
import { addTestComment, expectRefusal, followUser, publishTestPost } from '../testing/social.js';
import { deleteAccount } from './deleteAccount.js';
import { deleteAccountData, DELETION_STEPS } from './deleteAccountData.js';

function callDeleteAccount(user, { input, token, overrides } = {}) {
  const auth = { uid: user.id, token: { ...user.auth.token, ...token } };
  const data = { shouldDeleteJournalEntries: false, ...input };
  return deleteAccount({ ...dependencies, ...overrides }, { auth, data });
}

async function pushEdit(user, tripId, name, args) {
  expect((await user.pushMutations(tripId, [{ name, args }])).rejections).toEqual([]);
}

async function addEntry(author, tripId, text, visibility) {
  const id = randomUUID();
  const photoKeys = [await uploadTestPhoto(author)];
  const fields = { text, photoKeys, visibility, takenAt: '2027-06-01T20:00', timezone: 'UTC' };
  const name = visibility === 'private' ? 'createPrivateJournalEntry' : 'createJournalEntry';
  await pushEdit(author, tripId, name, { id, fields });
  return { tripId, id, photoKey: photoKeys[0] };
}

/** Returns every document of the database as JSON. Only the REST API has a query for that. */
async function scanDatabase() {
  const root = `projects/${process.env.GCLOUD_PROJECT}/databases/(default)/documents`;
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${root}:runQuery`,
    {
      method: 'POST',
      headers: { authorization: 'Bearer owner' },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    },
  );
  return (await response.json()).map(({ document }) => JSON.stringify(document).toLowerCase());
}

/** Gives `user` every kind of data. Whatever must be deleted contains `marker`. */
async function createActivity(user, marker) {
  const [friend, selectiveUser] = await createTestUsers(2);
  const { tripId: ownTripId } = await createSharedTrip(user, [friend], { title: marker });
  const { tripId } = await createSharedTrip(friend, [user]);
  const { tripId: leftTripId } = await createSharedTrip(friend, [user]);
  await addEntry(user, ownTripId, marker, 'members');
  await addEntry(user, tripId, marker, 'private');
  await addEntry(user, leftTripId, marker, 'private');
  await user.callAction('leaveTrip', { tripId: leftTripId });
  await friend.callAction('sendInvitation', { tripId: leftTripId, recipientId: user.id });
  const entry = await addEntry(user, tripId, 'Sunset', 'publishable');

  const postId = await publishTestPost(friend, 'trip', { tripId, highlights: [entry] });
  const ownPostId = await publishTestPost(user, 'trip', { tripId: ownTripId });
  const commentId = await addTestComment(friend, postId);
  await addTestComment(user, postId, marker, commentId);
  await addTestComment(friend, postId, 'Reply', await addTestComment(user, postId, marker));
  await user.callAction('setPostLike', { postId, isLiked: true });
  await user.callAction('setCommentLike', { postId, commentId, isLiked: true });
  const target = { type: 'post', postId: ownPostId };
  await friend.callAction('reportContent', { target, reason: 'spam' });

  const [templateId, ownTemplateId] = [randomUUID(), randomUUID()];
  const content = { ...TEST_GUIDE, title: marker };
  await user.callAction('saveTemplate', { templateId: ownTemplateId, content });
  await friend.callAction('saveTemplate', {
    templateId,
    content: TEST_GUIDE,
    visibility: 'public',
  });
  await user.callAction('recordTemplateCopy', { templateId, copyId: 'copy' });

  const avatarKey = await uploadTestPhoto(user);
  await user.callAction('updateProfile', { displayName: marker, bio: marker, avatarKey });
  await uploadTestPhoto(user);
  await selectiveUser.callAction('updateProfile', {
    displayName: 'Kim',
    shouldApproveFollowers: true,
  });
  await followUser(user, selectiveUser);
  await followUser(user, friend);
  await followUser(friend, user);
  await runPendingJobs();
  return { friend, selectiveUser, tripId, entry, postId, commentId, templateId };
}

test('a deletion that is interrupted after each step resumes and leaves no personal data', async () => {
  const marker = randomUUID();
  const user = await createTestUser(marker);
  await dependencies.auth.createUser({ uid: user.id, email: `${marker}@example.com` });
  const { friend, selectiveUser, tripId, entry, postId, commentId, templateId } =
    await createActivity(user, marker);

  await callDeleteAccount(user);
  const input = { userId: user.id, shouldDeleteJournalEntries: false };
  for (const stepCount of DELETION_STEPS.keys()) {
    for (const runStep of DELETION_STEPS.slice(0, stepCount)) await runStep(dependencies, input);
    await expect(dependencies.auth.getUser(user.id)).resolves.toBeDefined();
  }
  await runPendingJobs();
  await deleteAccountData(dependencies, input);

  await expect(dependencies.auth.getUser(user.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
  const documents = await scanDatabase();
  const findDocuments = (text) => documents.filter((document) => document.includes(text));
  expect(findDocuments(friend.handle)).not.toEqual([]);
  expect([marker, user.handle].flatMap(findDocuments)).toEqual([]);
  const referencePattern = /\/(invitations|notifications|follows|likes|commentlikes|reports)\//;
  expect(findDocuments(user.id).filter((text) => referencePattern.test(text))).toEqual([]);

  const expectedFieldsByPath = {
    [`users/${friend.id}`]: { followerCount: 0, followingCount: 0, postCount: 1 },
    [`posts/${postId}`]: { likeCount: 0, commentCount: 1 },
    [`posts/${postId}/postComments/${commentId}`]: { likeCount: 0, replyCount: 0 },
    [`postSources/${postId}`]: { entries: [] },
    [`templates/${templateId}`]: { copiedCount: 0 },
    [`trips/${tripId}`]: { memberIds: [friend.id] },
    [`trips/${tripId}/journalEntries/${entry.id}`]: { authorId: user.id, text: 'Sunset' },
  };
  for (const [path, fields] of Object.entries(expectedFieldsByPath)) {
    expect(await readDocument(path)).toMatchObject(fields);
  }
  expect(await readCollection(`users/${selectiveUser.id}/followRequests`)).toEqual([]);
  const media = await firestore.collection('media').where('ownerId', '==', user.id).get();
  expect(media.docs.map(({ id }) => id)).toEqual([entry.photoKey]);

  const mutation = { name: 'deleteJournalEntry', args: { id: entry.id } };
  await expectRefusal(user.pushMutations(tripId, [mutation]), 'account-deleted');
  const profile = { displayName: 'Again', handle: user.handle };
  await expectRefusal(user.callAction('createProfile', profile), 'account-deleted');
  const clientUser = getClientFirestore(user).doc(`users/${user.id}`);
  await assertFails(
    clientUser.collection('private').doc('settings').set({ mutedNotificationKinds: [] }),
  );
  await assertFails(clientUser.collection('private').doc('push').set({ pushToken: 'token' }));
  await assertFails(clientUser.collection('savedPosts').doc(postId).set({ postId, createdAt: 1 }));
  expect(await createTestCaller().callAction('createProfile', profile)).toEqual({
    handle: user.handle,
  });
}, 90_000);

test('a deleted account cannot edit a trip before its deletion job runs', async () => {
  const [owner, user] = await createTestUsers(2);
  const { tripId } = await createSharedTrip(owner, [user]);
  await callDeleteAccount(user);
  const args = { id: 'item', dayId: 'day-1', fields: { title: 'Walk' } };
  const mutation = { name: 'createItineraryItem', args };
  await expectRefusal(user.pushMutations(tripId, [mutation]), 'account-deleted');
  await runPendingJobs();
});

test('shouldDeleteJournalEntries deletes shared entries and photos, also in a trip left earlier', async () => {
  const [owner, user] = await createTestUsers(2);
  const { tripId } = await createSharedTrip(owner, [user]);
  await addEntry(owner, tripId, 'Kept', 'members');
  const { photoKey } = await addEntry(user, tripId, 'Deleted', 'members');
  await user.callAction('leaveTrip', { tripId });
  await callDeleteAccount(user, { input: { shouldDeleteJournalEntries: true } });
  await runPendingJobs();

  expect(await readCollection(`trips/${tripId}/journalEntries`)).toMatchObject([{ text: 'Kept' }]);
  expect(await readCollection(`trips/${tripId}/journalIndex`)).toMatchObject([{ text: 'Kept' }]);
  expect((await readDocument(`trips/${tripId}/recordCounts/journalEntries`)).count).toBe(1);
  expect(await readDocument(`media/${photoKey}`)).toBeUndefined();
});

test('deletion requires a recent sign-in and the revocation of an Apple authorization', async () => {
  const user = await createTestUser();
  const staleToken = { auth_time: Date.now() / 1000 - 301 };
  await expectRefusal(callDeleteAccount(user, { token: staleToken }), 'recent-sign-in-required');

  const revokeAuthorization = jest.fn().mockRejectedValueOnce({ reason: 'apple-failed' });
  const token = { firebase: { identities: { 'apple.com': ['apple-user'] } } };
  const call = { token, overrides: { appleService: { revokeAuthorization } } };
  const input = { appleAuthorizationCode: 'code' };
  await expectRefusal(callDeleteAccount(user, call), 'apple-failed');
  await expectRefusal(callDeleteAccount(user, { ...call, input }), 'apple-failed');
  expect((await readDocument(`users/${user.id}`)).handle).toBe(user.handle);

  await callDeleteAccount(user, { ...call, input });
  await runPendingJobs();
  expect(revokeAuthorization).toHaveBeenLastCalledWith('code');
  expect(await readDocument(`users/${user.id}`)).toEqual({
    formatVersion: 1,
    id: user.id,
    isDeleted: true,
  });
});
