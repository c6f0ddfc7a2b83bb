import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { removeTemplateCodes } from '@roamfold/domain/templates';
import { createTripArguments } from '@roamfold/domain/testing';
import { listOpenReports, resolveReport } from '../safety/moderation.js';
import {
  createSharedTrip,
  createTestUsers,
  dependencies,
  firestore,
  readCollection,
  readDocument,
  runPendingJobs,
} from '../testing/backend.js';
import { uploadTestPhoto } from '../testing/photos.js';
import { getClientFirestore } from '../testing/rules.js';
import { deleteUserTemplates } from './removeTemplates.js';
import { readOriginalTemplate } from './templateSource.js';

const UNAVAILABLE = { reason: 'template-unavailable' };
let owner;
let reader;

beforeEach(async () => {
  [owner, reader] = await createTestUsers(2);
});

async function saveGuide(
  { templateId = randomUUID(), visibility = 'public', sourceTripId, ...fields } = {},
  user = owner,
) {
  const content = { kind: 'guide', title: 'Guide', sections: [{ text: 'Go early' }], ...fields };
  await user.callAction('saveTemplate', { templateId, content, visibility, sourceTripId });
  return templateId;
}

async function publishTemplate(draft) {
  return (await owner.callAction('publishPost', { postId: randomUUID(), kind: 'template', draft }))
    .postId;
}

const copyTemplate = (user, templateId, fields) =>
  user.callAction('recordTemplateCopy', { templateId, copyId: randomUUID(), ...fields });
const readCopiedCount = async (id) => (await readDocument(`templates/${id}`)).copiedCount;
const readAs = (user, path) => getClientFirestore(user).doc(path).get();
const readStoredText = async (path) =>
  JSON.stringify([await readDocument(path), await readCollection(`${path}/snapshotChunks`)]);

test('codes are removed when a template is public, also after the trip is deleted', async () => {
  const { tripId } = await createSharedTrip(owner);
  const addBooking = (confirmationCode) =>
    owner.pushMutations(tripId, [
      {
        name: 'createBooking',
        args: { id: randomUUID(), fields: { kind: 'lodging', title: 'Casa', confirmationCode } },
      },
    ]);
  await addBooking('K7Q2XD');
  const sections = [{ text: 'k7q2xd and zz99yy' }];
  const templateId = await saveGuide({ sections, sourceTripId: tripId, visibility: 'private' });
  const path = `templates/${templateId}`;
  expect(await readStoredText(path)).toContain('k7q2xd and zz99yy');
  const { template } = await owner.callAction('getTemplateSource', { templateId });
  expect(removeTemplateCodes(template).sections[0].text).toBe('••• and zz99yy');

  await addBooking('ZZ99YY');
  const postId = await publishTemplate({ templateId, caption: 'ZZ99YY' });
  expect(await readStoredText(`posts/${postId}`)).not.toMatch(/zz99yy|k7q2xd/i);
  expect(await readStoredText(path)).toContain('••• and •••');
  expect(await readDocument(path)).toMatchObject({ visibility: 'public' });
  expect(await publishTemplate({ templateId })).toBe(postId);

  await owner.callAction('deleteTrip', { tripId });
  await runPendingJobs();
  await saveGuide({ templateId, sections, title: 'K7Q2XD' });
  expect(await readStoredText(path)).not.toMatch(/zz99|k7q2/i);
});

test('a code that is added later is removed from a public template and its post', async () => {
  const { tripId } = await createSharedTrip(owner);
  const templateId = await saveGuide({ sections: [{ text: 'ref zz99yy' }], sourceTripId: tripId });
  const postId = await publishTemplate({ templateId });
  const fields = { kind: 'lodging', title: 'Casa', confirmationCode: 'ZZ99YY' };
  await owner.pushMutations(tripId, [{ name: 'createBooking', args: { id: 'booking', fields } }]);
  await runPendingJobs();
  for (const path of [`templates/${templateId}`, `posts/${postId}`]) {
    expect(await readStoredText(path)).toContain('ref •••');
  }
  expect((await readDocument(`templates/${templateId}`)).visibility).toBe('public');
});

test('the owner keeps the text that a code hides, and correcting the booking shows it', async () => {
  const [{ tripId }, otherTrip] = [await createSharedTrip(owner), await createSharedTrip(owner)];
  const createBooking = (id, confirmationCode) => ({
    name: 'createBooking',
    args: { id, fields: { kind: 'lodging', title: id, confirmationCode } },
  });
  await owner.pushMutations(tripId, [createBooking('Casa', 'Lisbon')]);
  await owner.pushMutations(otherTrip.tripId, [createBooking('Hostel', 'QXZPMB')]);
  const content = { title: 'Lisbon on foot', sections: [{ text: 'In lisbon, quote QXZPMB' }] };
  const templateId = await saveGuide({ ...content, sourceTripId: tripId });
  const path = `templates/${templateId}`;
  expect(await readStoredText(path)).not.toMatch(/lisb|qxzp/i);
  const source = await owner.callAction('getTemplateSource', { templateId });
  expect(source.template).toMatchObject(content);
  expect(source.template.redactions).toEqual([
    { code: 'Lisbon', bookingTitle: 'Casa' },
    { code: 'QXZPMB', bookingTitle: 'Hostel' },
  ]);
  await assertSucceeds(readAs(owner, `${path}/originalChunks/1-0`));
  await assertFails(readAs(reader, `${path}/originalChunks/1-0`));

  const edit = { changes: { confirmationCode: null }, base: { confirmationCode: 'Lisbon' } };
  await owner.pushMutations(tripId, [{ name: 'updateBooking', args: { id: 'Casa', ...edit } }]);
  await owner.callAction('deleteTrip', { tripId: otherTrip.tripId });
  await runPendingJobs();
  await owner.callAction('setTemplateVisibility', { templateId, visibility: 'public' });
  expect(await readStoredText(path)).toMatch(/Lisbon on foot.*In lisbon, quote •••/);

  await owner.callAction('deleteTemplate', { templateId });
  expect(await readCollection(`${path}/originalChunks`)).toEqual([]);
});

test('each use by someone else counts once, whatever the retries', async () => {
  const templateId = await saveGuide();
  const copyIds = ['first', 'first', 'second', 'first', 'second'];
  await Promise.all(copyIds.map((copyId) => copyTemplate(reader, templateId, { copyId })));
  await copyTemplate(owner, templateId);
  await saveGuide({ templateId, title: 'Edited' });
  expect(await readCopiedCount(templateId)).toBe(2);
});

test('a template posted to followers stays private, and only they can use it', async () => {
  const templateId = await saveGuide({ visibility: 'private' });
  const postId = await publishTemplate({ templateId, audience: 'followers' });
  await expect(copyTemplate(reader, templateId, { postId })).rejects.toMatchObject({
    reason: 'post-unavailable',
  });
  await reader.callAction('setFollow', { userId: owner.id, isFollowing: true });
  await expect(copyTemplate(reader, templateId)).rejects.toMatchObject(UNAVAILABLE);
  await copyTemplate(reader, templateId, { postId });
  expect(await readCopiedCount(templateId)).toBe(1);
});

test('only the owner changes a template, and its visibility and blocks decide who reads it', async () => {
  const key = await uploadTestPhoto(owner);
  const sections = [{ photos: [{ key }] }];
  const templateId = await saveGuide({ sections, visibility: 'private' });
  const path = `templates/${templateId}`;
  async function assertReads(user, assertOutcome) {
    const { revision } = await readDocument(path);
    const paths = [path, `${path}/snapshotChunks/${revision}-0`, `media/${key}/chunks/thumbnail-0`];
    await Promise.all(paths.map((documentPath) => assertOutcome(readAs(user, documentPath))));
  }
  const listAs = (user) =>
    getClientFirestore(user).collection('templates').where('ownerId', '==', owner.id).get();

  await assertReads(owner, assertSucceeds);
  await assertReads(reader, assertFails);
  await assertSucceeds(listAs(owner));
  await assertFails(listAs(reader));
  await assertFails(readAs(owner, `templateSources/${templateId}`));
  await assertFails(getClientFirestore(owner).doc(path).update({ copiedCount: 9 }));
  await expect(saveGuide({ templateId }, reader)).rejects.toMatchObject(UNAVAILABLE);
  await expect(saveGuide({ sections }, reader)).rejects.toMatchObject({
    reason: 'photo-not-owned',
  });
  const input = { templateId, visibility: 'public' };
  for (const action of ['setTemplateVisibility', 'deleteTemplate', 'getTemplateSource']) {
    await expect(reader.callAction(action, input)).rejects.toMatchObject(UNAVAILABLE);
  }

  await owner.callAction('setTemplateVisibility', input);
  await assertReads(reader, assertSucceeds);
  await assertReads(null, assertFails);
  await owner.callAction('setBlock', { userId: reader.id, isBlocked: true });
  await assertReads(reader, assertFails);
  await expect(copyTemplate(reader, templateId)).rejects.toMatchObject(UNAVAILABLE);
});

test('search ignores case and accents, and pages by use with no gap while counts change', async () => {
  const legs = [{ destinationName: 'Ísafjörður', countryCode: 'IS', timezone: 'UTC', dayCount: 1 }];
  const templateId = await saveGuide({ title: 'Crème brûlée', legs });
  await saveGuide({ title: 'Crème brûlée', visibility: 'private' });
  const searchIds = async (input) =>
    (await reader.callAction('searchLibrary', input)).templates.map(({ id }) => id);
  for (const query of ['CREME', ' brul  isafj ', 'iceland crème'])
    expect(await searchIds({ query })).toEqual([templateId]);
  expect(await searchIds({ query: 'cremona' })).toEqual([]);
  expect(await searchIds({ query: 'creme', kind: 'packing' })).toEqual([]);

  const template = await readDocument(`templates/${templateId}`);
  const ids = Array.from({ length: 24 }, () => randomUUID());
  const batch = firestore.batch();
  ids.forEach((id, index) =>
    batch.set(firestore.doc(`templates/${id}`), { ...template, id, copiedCount: 50 - index }),
  );
  await batch.commit();
  const newestId = await saveGuide({ title: 'Unrelated' });
  for (const kind of [null, 'guide']) {
    expect((await searchIds({ kind, sortField: 'createdAt' }))[0]).toBe(newestId);
  }
  const { templates, cursor } = await reader.callAction('searchLibrary', { query: 'creme' });
  await firestore.doc(`templates/${templateId}`).update({ copiedCount: 99 });
  const laterIds = await searchIds({ query: 'creme', cursor });
  expect([...templates.map(({ id }) => id), ...laterIds]).toEqual([...ids, templateId]);

  await reader.callAction('setBlock', { userId: owner.id, isBlocked: true });
  expect(await searchIds({ query: 'creme' })).toEqual([]);
});

test('the largest itinerary is split across documents', async () => {
  const items = Array(12).fill({ title: 'Walk', note: 'n'.repeat(2000) });
  const sections = Array.from({ length: 60 }, (_, index) => ({ dayNumber: index + 1, items }));
  const { legs } = createTripArguments({ dayCount: 60 });
  const template = await readDocument(
    `templates/${await saveGuide({ kind: 'itinerary', legs, sections })}`,
  );
  expect(template).toMatchObject({ itemCount: 720, chunkCount: 4 });
  expect((await readOriginalTemplate(dependencies, template)).sections).toHaveLength(60);
});

test('an operator removes a reported guide with its post and photos', async () => {
  const key = await uploadTestPhoto(owner);
  const templateId = await saveGuide({ sections: [{ photos: [{ key }] }] });
  const postId = await publishTemplate({ templateId, coverKey: key });
  await reader.callAction('reportContent', {
    reason: 'spam',
    target: { type: 'template', templateId },
  });
  const report = (await listOpenReports(dependencies)).find(
    ({ reportedUserId }) => reportedUserId === owner.id,
  );
  await resolveReport(dependencies, { reportId: report.id, shouldRemove: true });
  for (const path of [
    `templates/${templateId}`,
    `templateSources/${templateId}`,
    `posts/${postId}`,
    `media/${key}`,
  ]) {
    expect(await readDocument(path)).toBeUndefined();
  }
  expect(await readCollection(`templates/${templateId}/snapshotChunks`)).toEqual([]);
});

test('deleteUserTemplates removes templates and copies, and corrects counts once', async () => {
  const [ownId, otherId] = await Promise.all([saveGuide(), saveGuide({}, reader)]);
  await Promise.all([copyTemplate(owner, otherId), copyTemplate(reader, ownId)]);
  await Promise.all([1, 2].map(() => deleteUserTemplates(dependencies, owner.id)));
  expect(await readDocument(`templates/${ownId}`)).toBeUndefined();
  expect(await readCopiedCount(otherId)).toBe(0);
  const copies = await firestore
    .collection('templateCopies')
    .where('templateId', 'in', [ownId, otherId])
    .get();
  expect(copies.size).toBe(0);
});
