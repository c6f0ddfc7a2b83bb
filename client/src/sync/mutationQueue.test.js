import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { collectionsByName, getMutationId } from '@roamfold/domain/mutations';
import { createTestTrip, getThrownReason } from '@roamfold/domain/testing';
import { createMutationQueue } from './mutationQueue.js';
import { selectRejectedEntries } from './selectors.js';
import { syncEvents, syncSlice } from './syncSlice.js';
import { selectTripDocuments } from './tripView.js';

const TRAM = { id: 'tram', dayId: 'day-1' };
const ignoreCall = () => {};

/** Ben's queue, whose `synchronizeTrip` pushes to the in-memory `trip` and receives its snapshot. */
function createDevice(trip) {
  const store = configureStore({ reducer: combineSlices(syncSlice), middleware: () => [] });
  const queue = createMutationQueue(
    { store, clock: { getNow: () => 1 }, clientId: 'phone', userId: 'ben' },
    { queueStorage: { saveEntry: ignoreCall }, sender: { sendTrip: ignoreCall } },
  );
  function synchronizeTrip() {
    const syncState = { clients: {}, rejections: {} };
    for (const entry of store.getState().sync.queues.trip ?? []) {
      const reason = getThrownReason(() =>
        trip.runMutation(entry.name, entry.args, { userId: 'ben' }),
      );
      syncState.clients.phone = { sequence: entry.sequence };
      if (reason) syncState.rejections[getMutationId(entry)] = { reason };
    }
    const readCollection = (name) =>
      Object.fromEntries(trip.listDocuments(name).map((document) => [document.id, document]));
    const documents = Object.fromEntries(
      Object.values(collectionsByName)
        .filter(({ name, isListened }) => isListened || name === 'trips')
        .map(({ name }) => [name, readCollection(name)]),
    );
    store.dispatch(syncEvents.tripSnapshotReceived({ tripId: 'trip', documents, syncState }));
  }
  synchronizeTrip();
  return {
    synchronizeTrip,
    enqueueMutation: (name, args) => queue.enqueueMutation('trip', { name, args }),
    retryRejectedEntry: () => queue.retryRejectedEntry(selectRejectedEntries(store.getState())[0]),
    getDocuments: () => selectTripDocuments(store.getState(), 'trip'),
  };
}

describe('restoring a deleted record with an edit', () => {
  const replacement = { dayId: 'day-1', items: Array(5).fill({ title: 'Generated' }) };

  test.each([
    ['deleteItineraryItem', TRAM],
    ['addItineraryItems', { shouldReplace: true, days: [replacement] }],
  ])('after %s keeps its author, tick and answers, also unseen ones', (name, args) => {
    const trip = createTestTrip();
    trip.runMutation('createItineraryItem', { ...TRAM, fields: { title: 'Tram' } });
    trip.runMutation('setItemDone', { ...TRAM, isDone: true });
    const device = createDevice(trip);
    const edit = { changes: { note: 'Go early' }, base: { note: null } };
    device.enqueueMutation('updateItineraryItem', { ...TRAM, ...edit });
    trip.runMutation('setItemAnswer', { ...TRAM, choice: 'must' }, { userId: 'cleo' });
    trip.runMutation(name, args);
    device.synchronizeTrip();

    device.retryRejectedEntry();
    const findTram = () =>
      device.getDocuments().days['day-1'].items.find(({ id }) => id === 'tram');
    const expectedItem = { authorId: 'ana', isDone: true, note: 'Go early' };
    expect(findTram()).toMatchObject(expectedItem);
    device.synchronizeTrip();
    expect(findTram()).toMatchObject({ ...expectedItem, answers: { cleo: { choice: 'must' } } });
  });

  test('applies a tick, and marks the deletion as undone in Activity', () => {
    const trip = createTestTrip();
    const fields = { name: 'Hat', scope: 'everyone' };
    trip.runMutation('createPackingItem', { id: 'hat', fields });
    trip.runMutation('setPackingItemPacked', { id: 'hat', isPacked: true });
    const device = createDevice(trip);
    device.enqueueMutation('setPackingItemPacked', { id: 'hat', isPacked: true });
    const activityId = trip.runMutation('deletePackingItem', { id: 'hat' });
    device.synchronizeTrip();
    device.retryRejectedEntry();
    device.synchronizeTrip();
    const { packingItems, activityEntries } = device.getDocuments();
    expect(packingItems.hat).toMatchObject({ authorId: 'ana', packedUserIds: ['ana', 'ben'] });
    expect(activityEntries[activityId].undoneBy).toBe('ben');
  });

  test('without history takes only validated, editable fields from the device', () => {
    const trip = createTestTrip();
    const record = {
      ...TRAM,
      title: 'Tram',
      authorId: 'ana',
      answers: { ana: { choice: 'must' } },
    };
    const restoreItem = (fields) =>
      trip.runMutation(
        'restoreRecord',
        { kindName: 'ItineraryItem', record: { ...record, ...fields } },
        { userId: 'ben' },
      );
    expect(getThrownReason(() => restoreItem({ title: '' }))).toBe('invalid-input');
    restoreItem();
    const [item] = trip.listDays()[0].items;
    expect(item).toMatchObject({ title: 'Tram', authorId: 'ben' });
    expect(item.answers).toBeUndefined();
  });
});
