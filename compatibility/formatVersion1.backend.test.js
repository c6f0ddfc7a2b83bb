import { readFileSync } from 'node:fs';
import { kindsByName } from '@roamfold/domain/mutations';
import { isMatchingHead } from '@roamfold/domain/records';
import sharp from 'sharp';
import { selectRejectedEntries, selectTrips } from '../client/src/sync/selectors.js';
import { selectTripDocuments } from '../client/src/sync/tripView.js';
import {
  createTestCaller,
  firestore,
  readCollection,
  readDocument,
} from '../functions/src/testing/backend.js';
import { getClientFirestore } from '../functions/src/testing/rules.js';
import { reviveFirestoreValue, startDevice } from './storedData.js';

// The fixtures are what a release stored. They are never edited; a new format adds a directory.
const readFixture = (name) =>
  JSON.parse(
    readFileSync(`compatibility/fixtures/format-1/${name}.json`, 'utf8'),
    reviveFirestoreValue,
  );

const tripId = 'format1-trip';
const [ana, ben] = ['format1-ana', 'format1-ben'].map((id) => createTestCaller(id));

beforeAll(() => {
  const batch = firestore.batch();
  Object.entries(readFixture('server')).forEach(([path, data]) =>
    batch.set(firestore.doc(path), data),
  );
  return batch.commit();
});

test('a device opens its trip, draft and queue, and the server applies the pending edits', async () => {
  let backend;
  const pushResult = new Promise((resolve) => {
    backend = { pushMutations: async (request) => resolve(ana.sendPushRequest(request)) };
  });
  const device = await startDevice({ userId: ana.id, storedItems: readFixture('device'), backend });
  const { rejections } = await pushResult.finally(device.stop);
  const state = device.store.getState();

  const documents = selectTripDocuments(state, tripId);
  const emptyKinds = Object.values(kindsByName).filter(
    ({ collection }) => !documents[collection.name],
  );
  expect(Object.keys(kindsByName).length - emptyKinds.length).toBe(11);
  expect(selectTrips(state)).toMatchObject([{ title: 'Lisbon', endDate: '2027-06-02' }]);
  expect(device.deviceValues.getValue('draft:comment')).toBe('Half a thought');
  expect(selectRejectedEntries(state)).toMatchObject([{ rejection: { reason: 'record-deleted' } }]);

  const expectedItems = [{ title: 'Tram 28', time: '09:30', note: 'Go early' }];
  expect(documents.days['day-2'].items).toMatchObject(expectedItems);
  expect(rejections).toEqual([]);
  expect((await readDocument(`trips/${tripId}/days/day-2`)).items).toMatchObject(expectedItems);
  const packingItems = await readCollection(`trips/${tripId}/packingItems`);
  expect(packingItems).toMatchObject([{ name: 'Tent', packedBy: ana.id }]);
  const head = await readDocument(`trips/${tripId}/collectionHeads/packingItems`);
  expect(isMatchingHead(head, packingItems)).toBe(true);
});

test('stored history can be undone, and the stored trip published', async () => {
  const entries = await readCollection(`trips/${tripId}/activityEntries`);
  const activityId = entries.find(({ hasDeletion }) => hasDeletion).id;
  await ben.pushMutations(tripId, [{ name: 'undoActivity', args: { activityId } }]);
  expect((await readDocument(`trips/${tripId}/days/ideas`)).items).toMatchObject([
    { title: 'Zoo' },
  ]);
  const input = { postId: 'format1-post', kind: 'trip', draft: { tripId, caption: 'Again' } };
  expect(await ana.callAction('publishPost', input)).toMatchObject({ postId: input.postId });
});

test('posts, follows, templates and photos are readable', async () => {
  const { posts } = await ben.callAction('listPosts', { list: 'following' });
  expect(posts).toMatchObject([{ id: 'format1-post', likeCount: 1, commentCount: 1 }]);
  const template = await ana.callAction('getTemplateSource', { templateId: 'format1-guide' });
  expect(JSON.stringify(template)).toContain('Go early');

  const [{ photoKeys }] = await readCollection(`trips/${tripId}/journalEntries`);
  const chunk = await getClientFirestore(ben).doc(`media/${photoKeys[0]}/chunks/full-0`).get();
  expect(await sharp(chunk.get('bytes').toUint8Array()).metadata()).toMatchObject({ width: 64 });
});
