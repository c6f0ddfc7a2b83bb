import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createTripArguments } from '@roamfold/domain/testing';
import {
  createSharedTrip,
  createTestUsers,
  firestore,
  readCollection,
  readDocument,
  runPendingJobs,
} from '../testing/backend.js';
import { uploadTestPhoto } from '../testing/photos.js';
import { getClientFirestore } from '../testing/rules.js';
import {
  addTestComment,
  expectRefusal,
  followUser,
  listNotificationKinds,
  listPostIds,
  publishTestPost,
} from '../testing/social.js';

let owner, member, reader, tripId;

beforeEach(async () => {
  [owner, member, reader] = await createTestUsers(3);
  ({ tripId } = await createSharedTrip(owner, [member]));
});

async function pushEdit(user, name, args) {
  expect((await user.pushMutations(tripId, [{ name, args }])).rejections).toEqual([]);
}

async function addEntry(author, text, visibility = 'publishable') {
  const id = randomUUID();
  const photoKeys = [await uploadTestPhoto(author)];
  const fields = { text, photoKeys, visibility, takenAt: '2027-06-01T20:00', timezone: 'UTC' };
  const name = visibility === 'private' ? 'createPrivateJournalEntry' : 'createJournalEntry';
  await pushEdit(author, name, { id, fields });
  return { tripId, id, photoKey: photoKeys[0] };
}

const publishStory = (fields, postId) =>
  publishTestPost(owner, 'trip', { tripId, ...fields }, postId);
const readAs = (user, path) => getClientFirestore(user).doc(path).get();
const getPhotoPath = ({ key }) => `media/${key}/chunks/thumbnail-0`;

async function readSections(postId, type) {
  const chunks = await readCollection(`posts/${postId}/snapshotChunks`);
  return chunks.flatMap(({ sections }) => sections).filter((section) => section.type === type);
}

test('a story has the items in their current order, and no pasted booking code', async () => {
  for (const id of ['A', 'B', 'C']) {
    const fields = { title: id, note: 'ref k7q2xd' };
    await pushEdit(owner, 'createItineraryItem', { id, dayId: 'day-1', fields });
  }
  const move = { id: 'C', dayId: 'day-1', targetDayId: 'day-1', afterItemId: null };
  await pushEdit(owner, 'moveItineraryItem', move);
  const fields = { kind: 'lodging', title: 'Casa Azul', confirmationCode: 'K7Q2XD' };
  await pushEdit(member, 'createBooking', { id: 'booking', fields });
  const postId = await publishStory({ caption: 'K7Q2XD' });

  const [{ items }] = await readSections(postId, 'day');
  expect(items.map(({ title }) => title)).toEqual(['C', 'A', 'B']);
  expect(items[0].note).toBe('ref •••');
  expect((await readDocument(`posts/${postId}`)).caption).toBe('•••');
});

test('a code that is added after publishing, even to a new part, is removed from the post', async () => {
  const fields = { title: 'Check in', note: 'ref k7q2xd' };
  await pushEdit(owner, 'createItineraryItem', { id: 'item', dayId: 'day-1', fields });
  const postId = await publishStory({ caption: 'Booked K7Q2XD' });
  const booking = { kind: 'lodging', title: 'Casa Azul', confirmationCode: 'K7Q2XD' };
  const journeyId = tripId;
  ({ tripId } = await createSharedTrip(owner, [member]));
  for (const id of [journeyId, tripId]) await firestore.doc(`trips/${id}`).update({ journeyId });
  await pushEdit(member, 'createBooking', { id: 'booking', fields: booking });
  await runPendingJobs();

  const [{ items }] = await readSections(postId, 'day');
  expect(items).toMatchObject([{ title: 'Check in', note: 'ref •••' }]);
  expect((await readDocument(`posts/${postId}`)).caption).toBe('Booked •••');
});

test('an uploaded cover does not expire until republishing replaces it', async () => {
  const key = await uploadTestPhoto(owner);
  const postId = await publishStory({ coverKey: key, uploadedCoverKey: key });
  await publishStory({ coverKey: key, uploadedCoverKey: key });
  await runPendingJobs();
  const expectedFields = { parentPath: `posts/${postId}`, unreferencedAt: null };
  expect(await readDocument(`media/${key}`)).toMatchObject(expectedFields);

  await publishStory({ uploadedCoverKey: key });
  await runPendingJobs();
  expect(await readDocument(`media/${key}`)).toBeUndefined();
  expect((await readDocument(`postSources/${postId}`)).draft.uploadedCoverKey).toBeNull();
});

test('the server refuses what the caller may not publish', async () => {
  await expectRefusal(publishTestPost(member, 'trip', { tripId }), 'owner-only');
  const tip = { tripId, title: 'Tip', caption: 'Text' };
  await expectRefusal(publishTestPost(reader, 'tip', tip), 'not-a-member');
  const membersEntry = await addEntry(member, 'For us', 'members');
  for (const entry of [membersEntry, await addEntry(owner, 'Diary', 'private')]) {
    await expectRefusal(publishStory({ highlights: [entry] }), 'entry-not-publishable');
  }
  const { photoKey: coverKey } = membersEntry;
  await expectRefusal(publishStory({ coverKey, uploadedCoverKey: coverKey }), 'photo-not-owned');
  const missingKey = `${owner.id}_queued`;
  const pendingCover = { coverKey: missingKey, uploadedCoverKey: missingKey };
  await expectRefusal(publishStory(pendingCover), 'post-photo-pending');
  const request = { postId: randomUUID(), kind: 'trip', draft: { tripId }, previewDigest: 'old' };
  await expectRefusal(owner.callAction('publishPost', request), 'preview-outdated');

  const postId = await publishTestPost(member, 'tip', { ...tip, highlights: [membersEntry] });
  await expectRefusal(publishTestPost(owner, 'tip', tip, postId), 'post-unavailable');
  await expectRefusal(owner.callAction('deletePost', { postId }), 'author-only');
  expect(await listPostIds(owner, { list: 'author' })).toEqual([]);
});

test('a refused publication frees the photos that it copied, and keeps the published ones', async () => {
  const [entryA, entryB] = [await addEntry(owner, 'A'), await addEntry(owner, 'B')];
  const coverKey = `${owner.id}_queued`;
  const pendingDraft = { highlights: [entryA, entryB], coverKey, uploadedCoverKey: coverKey };
  async function expectUnchangedUsage() {
    const usagePath = `users/${owner.id}/quotas/mediaStorage`;
    const expectedUsage = await readDocument(usagePath);
    await expectRefusal(publishStory(pendingDraft), 'post-photo-pending');
    await runPendingJobs();
    expect(await readDocument(usagePath)).toEqual(expectedUsage);
  }
  await expectUnchangedUsage();
  const postId = await publishStory({ highlights: [entryA] });
  await expectUnchangedUsage();
  const [{ photos }] = await readSections(postId, 'entry');
  await assertSucceeds(readAs(reader, getPhotoPath(photos[0])));
});

test('a deleted entry stays public with a notice until republishing, which keeps the rest', async () => {
  const [entryA, entryB] = [await addEntry(owner, 'A'), await addEntry(owner, 'B')];
  const postId = await publishStory({ highlights: [entryA, entryB] });
  await reader.callAction('setPostLike', { postId, isLiked: true });
  await addTestComment(reader, postId);
  await pushEdit(owner, 'deleteJournalEntry', { id: entryB.id });
  await runPendingJobs();
  const sections = await readSections(postId, 'entry');
  const getEntryPhotoPath = (text) =>
    getPhotoPath(sections.find((entry) => entry.text === text).photos[0]);
  expect((await readDocument(`postSources/${postId}`)).staleEntryIds).toEqual([entryB.id]);
  await assertSucceeds(readAs(reader, getEntryPhotoPath('B')));
  await assertFails(readAs(reader, getPhotoPath({ key: entryA.photoKey })));

  expect(await publishStory({ highlights: [entryA] })).toBe(postId);
  await runPendingJobs();
  expect(await readSections(postId, 'entry')).toMatchObject([{ text: 'A' }]);
  await assertSucceeds(readAs(reader, getEntryPhotoPath('A')));
  await assertFails(readAs(reader, getEntryPhotoPath('B')));
  expect(await readDocument(`posts/${postId}`)).toMatchObject({ likeCount: 1, commentCount: 1 });
});

test('a member withdraws an entry by its visibility or from the post', async () => {
  const highlights = [await addEntry(member, 'First'), await addEntry(member, 'Second')];
  const postId = await publishStory({ highlights, coverKey: highlights[0].photoKey });
  const sections = await readSections(postId, 'entry');
  await pushEdit(member, 'updateJournalEntry', {
    id: highlights[0].id,
    changes: { visibility: 'members' },
    base: { visibility: 'publishable' },
  });
  const withdrawal = { postId, entryId: highlights[1].id };
  await expectRefusal(reader.callAction('withdrawEntry', withdrawal), 'author-only');
  await member.callAction('withdrawEntry', withdrawal);
  await runPendingJobs();

  expect(await readSections(postId, 'entry')).toEqual([]);
  expect((await readDocument(`posts/${postId}`)).cover).toBeNull();
  for (const { photos } of sections) await assertFails(readAs(reader, getPhotoPath(photos[0])));
  await expectRefusal(publishStory({ highlights: [highlights[1]] }), 'entry-not-publishable');
});

test('only followers read a followers-only post, and nobody after its deletion', async () => {
  await followUser(reader, owner);
  const entry = await addEntry(owner, 'A');
  const draft = { audience: 'followers', highlights: [entry], coverKey: entry.photoKey };
  const postId = await publishStory(draft);
  const postPath = `posts/${postId}`;
  await reader.callAction('setPostLike', { postId, isLiked: true });
  const paths = [
    postPath,
    `${postPath}/snapshotChunks/1-0`,
    `${postPath}/postComments/${await addTestComment(reader, postId)}`,
    getPhotoPath((await readDocument(postPath)).cover),
  ];
  for (const path of paths) {
    for (const user of [owner, reader]) expect((await readAs(user, path)).exists).toBe(true);
    for (const user of [member, null]) await assertFails(readAs(user, path));
    await assertFails(getClientFirestore(owner).doc(path).set({ likeCount: 9 }, { merge: true }));
  }
  const listComments = (user) =>
    getClientFirestore(user).collection(`${postPath}/postComments`).limit(20).get();
  await assertSucceeds(listComments(reader));
  await assertFails(listComments(member));
  await assertFails(getClientFirestore(reader).collection('posts').limit(20).get());
  await assertSucceeds(readAs(owner, `postSources/${postId}`));
  await assertFails(readAs(reader, `postSources/${postId}`));
  await expectRefusal(member.callAction('getPost', { postId }), 'post-unavailable');
  await expectRefusal(addTestComment(member, postId), 'post-unavailable');
  expect(await listPostIds(member, { list: 'author', authorId: owner.id })).toEqual([]);

  await runPendingJobs();
  await owner.callAction('deletePost', { postId });
  await owner.callAction('deletePost', { postId });
  for (const path of paths) await assertFails(readAs(reader, path));
  expect(await listPostIds(reader, { list: 'following' })).toEqual([]);
  expect(await listNotificationKinds(owner)).not.toContain('postComment');
  for (const path of [...paths, `${postPath}/likes/${reader.id}`]) {
    expect(await readDocument(path)).toBeUndefined();
  }
  expect((await readDocument(`users/${owner.id}`)).postCount).toBe(0);
  await expectRefusal(publishStory(draft, postId), 'post-unavailable');
});

test('the largest trip and its next part publish once, however often the call is repeated', async () => {
  ({ tripId } = await createSharedTrip(owner, [], { dayCount: 60 }));
  const partId = randomUUID();
  const args = createTripArguments({ dayCount: 2, startDate: '2027-07-31' });
  await owner.pushMutations(partId, [{ name: 'createTrip', args }]);
  const items = Array(12).fill({ title: 'x'.repeat(120), note: '語'.repeat(2000) });
  for (const [partIndex, id] of [tripId, partId].entries()) {
    await firestore.doc(`trips/${id}`).update({ journeyId: tripId, partIndex });
    // One write per day, because a single commit of all 4.5 MB never completes on the emulator.
    for (const dayId of (await readDocument(`trips/${id}`)).dayIds) {
      await firestore.doc(`trips/${id}/days/${dayId}`).set({ items });
    }
  }

  const postId = randomUUID();
  await Promise.all([publishStory({}, postId), publishStory({ tripId: partId }, postId)]);
  await runPendingJobs();
  expect(await readSections(postId, 'day')).toHaveLength(62);
  expect(await listPostIds(owner, { list: 'author' })).toEqual([postId]);
  expect((await readDocument(`users/${owner.id}`)).postCount).toBe(1);
});
