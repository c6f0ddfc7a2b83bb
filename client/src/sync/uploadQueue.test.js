import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { assertCondition } from '@roamfold/domain/errors';
import { createPhotoDirectory } from '../services/media/photoDirectory.js';
import { createMemoryDirectory } from '../testing/createMemoryDirectory.js';
import { createScope } from './scope.js';
import { syncEvents, syncSlice } from './syncSlice.js';
import { createUploadQueue } from './uploadQueue.js';
import { selectUploadKeys, uploadAttemptsSlice } from './uploadState.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const flushPromises = () => new Promise((resolve) => setImmediate(resolve));
const reduceValues = (state = {}, { type, values }) =>
  type === 'valuesChanged' ? { ...state, ...values } : state;

async function createFixture(stagedKeys) {
  const store = configureStore({
    reducer: combineSlices(syncSlice, uploadAttemptsSlice, { deviceValues: reduceValues }),
  });
  const timers = [];
  const clock = {
    getNow: () => 2 * DAY_MS,
    setTimer: (callback) => timers.push(callback) && (() => {}),
  };
  const outbox = createPhotoDirectory(createMemoryDirectory(() => 0));
  for (const key of stagedKeys) await outbox.writePhoto({ key, full: 'AAAA', thumbnail: 'AAAA' });
  const failures = {};
  const uploadedKeys = [];
  async function putMedia({ key }) {
    assertCondition(!failures[key], failures[key]);
    uploadedKeys.push(key);
  }
  const setValue = (key, value) =>
    store.dispatch({ type: 'valuesChanged', values: { [key]: value } });
  const connectivity = { getIsOnline: () => true, subscribe: () => () => {} };
  const queue = createUploadQueue(
    { store, clock, connectivity, scope: createScope(clock), mediaStore: { put: putMedia } },
    { deviceValues: { setValue }, outbox },
  );
  const listFileKeys = async () => [...new Set((await outbox.listPhotos()).map(({ key }) => key))];
  return { store, queue, timers, failures, uploadedKeys, setValue, listFileKeys };
}

test('a failed upload holds up no other, keeps its file, and only a transient one repeats', async () => {
  const keys = ['one', 'two', 'three', 'four', 'five'];
  const { store, queue, timers, failures, uploadedKeys, listFileKeys } = await createFixture(keys);
  Object.assign(failures, { three: 'timeout', four: 'photo-quota' });
  await queue.enqueueUploads(keys);
  await queue.start();
  expect(uploadedKeys).toEqual(['one', 'two', 'five']);
  expect(await listFileKeys()).toEqual(['three', 'four']);

  Object.assign(failures, { three: null, four: null });
  timers.shift()();
  await flushPromises();
  expect(selectUploadKeys(store.getState())).toEqual(['four']);
  await queue.retryUploads(['four']);
  expect(await listFileKeys()).toEqual([]);
});

test('photos of a draft or a queued or refused edit stay on the device, and an orphan goes', async () => {
  const fixture = await createFixture(['key-pending', 'key-refused', 'key-draft', 'key-orphan']);
  const enqueueEntry = (sequence, key, rejection) =>
    fixture.store.dispatch(
      syncEvents.mutationEnqueued({
        tripId: 'trip',
        clientId: 'client',
        sequence,
        args: { photoKeys: [key] },
        rejection,
      }),
    );
  enqueueEntry(1, 'key-refused', { reason: 'record-limit' });
  enqueueEntry(2, 'key-pending');
  fixture.setValue('draft:entry', { photoKeys: ['key-draft'] });
  await fixture.queue.start();
  expect(await fixture.listFileKeys()).toEqual(['key-pending', 'key-refused', 'key-draft']);
  expect(fixture.uploadedKeys).toEqual([]);

  const syncState = { clients: { client: { sequence: 2 } }, rejections: {} };
  fixture.store.dispatch(
    syncEvents.tripSnapshotReceived({ tripId: 'trip', documents: {}, syncState }),
  );
  await flushPromises();
  expect(fixture.uploadedKeys).toEqual(['key-pending']);
});
