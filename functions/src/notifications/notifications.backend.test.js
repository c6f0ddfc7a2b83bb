import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { runJob } from '../jobs/runJob.js';
import {
  createSharedTrip,
  createTestUsers,
  dependencies,
  firestore,
  readCollection,
  runPendingJobs,
} from '../testing/backend.js';
import { getClientFirestore } from '../testing/rules.js';
import { addTestComment, followUser, publishTestTip } from '../testing/social.js';

let ana, ben, cleo, stranger, tripId;

beforeEach(async () => {
  [ana, ben, cleo, stranger] = await createTestUsers(4);
  ({ tripId } = await createSharedTrip(ana, [ben, cleo]));
}, 60_000);

async function listKinds(user) {
  await runPendingJobs();
  return (await readCollection(`users/${user.id}/notifications`)).map(({ kind }) => kind).sort();
}

async function createRecords(fieldsByKindName) {
  const mutations = Object.entries(fieldsByKindName).map(([kindName, fields]) => ({
    name: `create${kindName}`,
    args: { id: 'record', fields },
  }));
  expect(await ana.pushMutations(tripId, mutations)).toEqual({ rejections: [] });
}

test('joins, mentions, polls and assignments notify the members concerned once', async () => {
  const text = `<@${cleo.id}> <@${ana.id}> <@${stranger.id}>`;
  await createRecords({
    TripComment: { text },
    Poll: { question: 'Dinner?', options: ['Fish', 'Curry'] },
    PackingItem: { name: 'Tent', assigneeId: cleo.id },
    Task: { title: 'Visas', assigneeId: cleo.id },
  });
  const update = { id: 'record', changes: { text: `${text}!` }, base: { text } };
  await ana.pushMutations(tripId, [{ name: 'updateTripComment', args: update }]);

  expect(await listKinds(ana)).toEqual(['tripJoin', 'tripJoin']);
  expect(await listKinds(ben)).toEqual(['tripJoin', 'tripPoll']);
  expect(await listKinds(cleo)).toEqual([
    'tripAssignment',
    'tripAssignment',
    'tripMention',
    'tripPoll',
  ]);
  expect(await listKinds(stranger)).toEqual([]);
}, 60_000);

test('a private item, a muted kind and a block notify nobody', async () => {
  await firestore
    .doc(`users/${cleo.id}/private/settings`)
    .set({ mutedNotificationKinds: ['tripPoll'] });
  await firestore.doc(`users/${ben.id}/userBlocks/${ana.id}`).set({});
  await createRecords({
    PrivatePackingItem: { name: `Gift for <@${cleo.id}>`, assigneeId: cleo.id },
    Poll: { question: 'Dinner?', options: ['Fish', 'Curry'] },
  });
  expect(await listKinds(cleo)).toEqual([]);
  expect(await listKinds(ben)).toEqual(['tripJoin']);
}, 60_000);

test('a job that runs after its comment, post or actor was deleted notifies nobody', async () => {
  const [postId, deletedPostId] = [await publishTestTip(stranger), await publishTestTip(stranger)];
  await runPendingJobs();
  const commentId = await addTestComment(ana, postId);
  await ben.callAction('setPostLike', { postId: deletedPostId, isLiked: true });
  await followUser(cleo, stranger);
  const { docs: delayedJobs } = await firestore.collection('jobs').get();
  await Promise.all(delayedJobs.map(({ ref }) => ref.delete()));

  await ana.callAction('deletePostComment', { postId, commentId });
  await stranger.callAction('deletePost', { postId: deletedPostId });
  await firestore.doc(`users/${cleo.id}`).update({ isDeleted: true });
  await runPendingJobs();
  for (const job of delayedJobs) await runJob(dependencies, job);
  expect(await listKinds(stranger)).toEqual([]);
}, 60_000);

test('a user reads only their own notifications, and changes only the read flag', async () => {
  await runPendingJobs();
  const path = `users/${ana.id}/notifications`;
  const { docs } = await assertSucceeds(getClientFirestore(ana).collection(path).get());
  await assertSucceeds(docs[0].ref.update({ isRead: true }));
  await assertFails(docs[0].ref.update({ subject: 'Forged' }));
  await assertFails(getClientFirestore(ana).doc(`${path}/forged`).set({ isRead: false }));
  await assertFails(getClientFirestore(ben).collection(path).get());
  await assertFails(getClientFirestore(ben).doc(docs[0].ref.path).update({ isRead: false }));
}, 60_000);

test.each([
  ['settings', { mutedNotificationKinds: ['tripPoll'] }, { mutedNotificationKinds: 'all' }],
  ['push', { pushToken: null }, { pushToken: 'token', role: 'owner' }],
])('private/%s takes valid fields from its user alone', async (name, validData, invalidData) => {
  const getReference = (user) => getClientFirestore(user).doc(`users/${ana.id}/private/${name}`);
  await assertSucceeds(getReference(ana).set(validData));
  await assertSucceeds(getReference(ana).get());
  await assertFails(getReference(ana).set(invalidData));
  await assertFails(getReference(ben).set(validData));
  await assertFails(getReference(ben).get());
});
