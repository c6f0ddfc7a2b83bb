import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { createMutationSender } from './mutationSender.js';
import { createScope, systemClock } from './scope.js';
import { syncEvents, syncSlice } from './syncSlice.js';

jest.useFakeTimers();

test('a delivered mutation is reported, with backoff, until a snapshot confirms it', async () => {
  const store = configureStore({ reducer: combineSlices(syncSlice) });
  const backend = { pushMutations: jest.fn(async () => {}) };
  const connectivity = { getIsOnline: () => true };
  const context = {
    store,
    backend,
    connectivity,
    clock: systemClock,
    scope: createScope(systemClock),
  };
  const onUnconfirmed = jest.fn();
  store.dispatch(syncEvents.mutationEnqueued({ tripId: 'trip', clientId: 'client', sequence: 1 }));
  createMutationSender(context, { onUnconfirmed }).sendTrip('trip');

  await jest.advanceTimersByTimeAsync(13_000);
  expect(onUnconfirmed.mock.calls).toEqual([['trip'], ['trip']]);

  const syncState = { clients: { client: { sequence: 1 } }, rejections: {} };
  store.dispatch(syncEvents.tripSnapshotReceived({ tripId: 'trip', documents: {}, syncState }));
  await jest.advanceTimersByTimeAsync(600_000);
  expect(onUnconfirmed).toHaveBeenCalledTimes(2);
  expect(backend.pushMutations).toHaveBeenCalledTimes(1);
});
