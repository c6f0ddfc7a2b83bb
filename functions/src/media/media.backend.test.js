import { randomBytes, randomUUID } from 'node:crypto';
import { assertFails } from '@firebase/rules-unit-testing';
import { getJournalKind } from '@roamfold/domain/journal';
import {
  createMediaKey,
  MAX_PHOTO_BYTE_COUNT,
  MEDIA_QUOTA_BYTE_COUNT,
  UNREFERENCED_MEDIA_RETENTION_MS,
} from '@roamfold/domain/media';
import sharp from 'sharp';
import {
  createSharedTrip,
  createTestUser,
  createTestUsers,
  dependencies,
  firestore,
  readCollection,
  readDocument,
  runPendingJobs,
} from '../testing/backend.js';
import { createTestImage, uploadTestPhoto } from '../testing/photos.js';
import { getClientFirestore } from '../testing/rules.js';
import { attachMedia, copyMedia } from './attachMedia.js';
import { deleteUnreferencedMedia } from './deleteMedia.js';

const ROLES = ['author', 'member', 'stranger', 'signedOut'];
const users = {};
let tripId;

beforeAll(async () => {
  [users.author, users.member, users.stranger] = await createTestUsers(3);
  ({ tripId } = await createSharedTrip(users.author, [users.member]));
}, 60_000);

async function pushMutation(user, name, args, targetTripId = tripId) {
  return (await user.pushMutations(targetTripId, [{ name, args }])).rejections[0]?.reason ?? null;
}

async function createEntry(user, fields, targetTripId) {
  const entry = {
    id: randomUUID(),
    takenAt: '2027-06-01T07:00',
    timezone: 'Asia/Tokyo',
    ...fields,
  };
  const { name, args } = getJournalKind(entry.visibility).createInsertMutation(entry);
  return { id: entry.id, reason: await pushMutation(user, name, args, targetTripId) };
}

async function listReaders(key) {
  const outcomes = await Promise.allSettled(
    ROLES.map((role) => getClientFirestore(users[role]).doc(`media/${key}/chunks/full-0`).get()),
  );
  return ROLES.filter((_, index) => outcomes[index].status === 'fulfilled');
}

async function readVariant(key, variant) {
  const { docs } = await firestore.collection(`media/${key}/chunks`).get();
  return Buffer.concat(
    docs.filter(({ id }) => id.startsWith(variant)).map((chunk) => chunk.get('bytes')),
  );
}

const readUsage = async (user) =>
  (await readDocument(`users/${user.id}/quotas/mediaStorage`)).byteCount;

test('a large rotated photo is stored upright at 2048 px in chunks, without metadata', async () => {
  const raw = { width: 2400, height: 1800, channels: 3 };
  const bytes = await sharp(randomBytes(raw.width * raw.height * 3), { raw })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 0/1 0/1' } })
    .jpeg()
    .toBuffer();
  const key = await uploadTestPhoto(users.author, { bytes });
  const full = await sharp(await readVariant(key, 'full')).metadata();
  expect([full.width, full.height, full.exif, full.orientation]).toEqual([
    1536,
    2048,
    undefined,
    undefined,
  ]);
  expect((await sharp(await readVariant(key, 'thumbnail')).metadata()).height).toBe(720);
  expect((await readDocument(`media/${key}`)).chunkIds).toContain('full-1');
}, 30_000);

test('a file that is too large, corrupt or not a photo has its own reason', async () => {
  const jpeg = await createTestImage({ width: 900, height: 900 }).toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const [bytes, reason] of [
    [Buffer.alloc(MAX_PHOTO_BYTE_COUNT + 1), 'photo-too-large'],
    [jpeg.subarray(0, jpeg.length / 2), 'photo-corrupt'],
    [Buffer.from(svg), 'not-a-photo'],
    [Buffer.from('plain text'), 'not-a-photo'],
    [Buffer.alloc(0), 'not-a-photo'],
  ]) {
    await expect(uploadTestPhoto(users.author, { bytes })).rejects.toMatchObject({ reason });
  }
});

test('a photo has the audience of its entry, through every change of it', async () => {
  const key = await uploadTestPhoto(users.author);
  expect(await listReaders(key)).toEqual(['author']);
  const { id } = await createEntry(users.author, { photoKeys: [key] });
  expect(await listReaders(key)).toEqual(['author', 'member']);
  await pushMutation(users.author, 'moveJournalEntry', { id, visibility: 'private' });
  expect(await listReaders(key)).toEqual(['author']);
  const privatePath = `trips/${tripId}/members/${users.author.id}/journalEntries/${id}`;
  await assertFails(getClientFirestore(users.member).doc(privatePath).get());
  await pushMutation(users.author, 'moveJournalEntry', { id, visibility: 'members' });
  expect(await listReaders(key)).toEqual(['author', 'member']);
  await pushMutation(users.author, 'deleteJournalEntry', { id });
  expect(await listReaders(key)).toEqual(['author']);
}, 30_000);

test('members read a cover, signed-in users read an avatar, and no client writes media', async () => {
  const coverKey = await uploadTestPhoto(users.member);
  await pushMutation(users.member, 'setTripCover', { coverKey });
  expect(await listReaders(coverKey)).toEqual(['author', 'member']);

  const { id: userId } = users.author;
  const key = await uploadTestPhoto(users.author);
  const batch = firestore.batch();
  await attachMedia(dependencies, batch, { userId, parentPath: `users/${userId}`, keys: [key] });
  await batch.commit();
  expect(await listReaders(key)).toEqual(['author', 'member', 'stranger']);

  const client = getClientFirestore(users.author);
  await assertFails(client.doc(`media/${key}`).update({ byteCount: 0 }));
  await assertFails(client.doc(`media/${key}/chunks/full-0`).delete());
  await assertFails(client.collection(`trips/${tripId}/journalIndex`).get());
});

test('nobody uploads to, attaches or removes another user’s key', async () => {
  const key = await uploadTestPhoto(users.author);
  const refusal = { reason: 'photo-not-owned' };
  expect(await createEntry(users.member, { photoKeys: [key] })).toMatchObject(refusal);
  await expect(uploadTestPhoto(users.member, { key })).rejects.toMatchObject(refusal);
  await expect(users.member.callAction('removeMedia', { key })).rejects.toMatchObject(refusal);
});

test('a photo that arrives after its entry is announced in that entry', async () => {
  const key = createMediaKey(users.author.id, randomUUID());
  const { id } = await createEntry(users.author, { photoKeys: [key] });
  await uploadTestPhoto(users.author, { key });
  const { thumbhashes } = await readDocument(`trips/${tripId}/journalEntries/${id}`);
  expect(thumbhashes).toEqual({ [key]: expect.any(String) });
});

test('the quota counts a repeated upload once, refuses an excess, and is refunded', async () => {
  const user = await createTestUser();
  const key = await uploadTestPhoto(user);
  const byteCount = await readUsage(user);
  await uploadTestPhoto(user, { key });
  expect(await readUsage(user)).toBe(byteCount);

  await firestore
    .doc(`users/${user.id}/quotas/mediaStorage`)
    .set({ byteCount: MEDIA_QUOTA_BYTE_COUNT });
  await expect(uploadTestPhoto(user)).rejects.toMatchObject({ reason: 'photo-quota' });
  await user.callAction('removeMedia', { key });
  await uploadTestPhoto(user);
  expect(await readUsage(user)).toBe(MEDIA_QUOTA_BYTE_COUNT);
});

test('bytes go when unreferenced for the retention period or with their trip; copies stay', async () => {
  const user = await createTestUser();
  const { tripId: ownTripId } = await createSharedTrip(user);
  const [attachedKey, unreferencedKey] = [await uploadTestPhoto(user), await uploadTestPhoto(user)];
  await createEntry(user, { photoKeys: [attachedKey], visibility: 'private' }, ownTripId);
  const copyOptions = {
    ownerId: user.id,
    parentPath: `users/${user.id}`,
    sourceKeys: [attachedKey],
  };
  const copies = await copyMedia(dependencies, copyOptions);
  expect(await copyMedia(dependencies, copyOptions)).toEqual(copies);
  const keys = [attachedKey, unreferencedKey, copies[attachedKey].key];
  const countChunks = () =>
    Promise.all(keys.map(async (key) => (await readCollection(`media/${key}/chunks`)).length));

  await deleteUnreferencedMedia(dependencies);
  expect(await countChunks()).toEqual([2, 2, 2]);
  const getNow = () => Date.now() + UNREFERENCED_MEDIA_RETENTION_MS;
  await deleteUnreferencedMedia({ ...dependencies, getNow });
  expect(await countChunks()).toEqual([2, 0, 2]);
  await user.callAction('deleteTrip', { tripId: ownTripId });
  await runPendingJobs();
  expect(await countChunks()).toEqual([0, 0, 2]);
  expect(await readUsage(user)).toBe((await readDocument(`media/${keys[2]}`)).byteCount);
}, 30_000);

test('search and anniversaries find only the caller’s entries, in trips they are on', async () => {
  const { tripId: pastTripId } = await createSharedTrip(users.member, [users.author]);
  const fields = { text: 'Fondue in Zürich', takenAt: '2025-03-09T20:00', visibility: 'private' };
  const { id } = await createEntry(users.author, fields, pastTripId);
  const listIds = async (user, action, input) =>
    (await user.callAction(action, input)).entries.map(({ entryId }) => entryId);

  expect(await listIds(users.author, 'searchJournal', { query: ' ZURI fond' })).toEqual([id]);
  expect(await listIds(users.author, 'searchJournal', { query: 'fondant' })).toEqual([]);
  expect(await listIds(users.member, 'searchJournal', { query: 'fondue' })).toEqual([]);
  expect(await listIds(users.author, 'listAnniversaryEntries', { date: '2027-03-09' })).toEqual([
    id,
  ]);
  expect(await listIds(users.author, 'listAnniversaryEntries', { date: '2025-03-09' })).toEqual([]);

  const deleted = await createEntry(users.author, { text: 'Raclette' }, pastTripId);
  await pushMutation(users.author, 'deleteJournalEntry', { id: deleted.id }, pastTripId);
  const edit = { id, changes: { text: 'Fondue and raclette' }, base: { text: fields.text } };
  await pushMutation(users.author, 'updatePrivateJournalEntry', edit, pastTripId);
  expect(await listIds(users.author, 'searchJournal', { query: 'raclette' })).toEqual([id]);

  await firestore.doc(`trips/${pastTripId}`).update({ memberIds: [users.member.id] });
  expect(await listIds(users.author, 'searchJournal', { query: 'fondue' })).toEqual([]);
}, 30_000);
