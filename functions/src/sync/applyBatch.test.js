import { applyMutation } from '@roamfold/domain/mutations';
import { createTestTrip } from '@roamfold/domain/testing';
import { applyBatch } from './applyBatch.js';
import { createSyncState } from './syncState.js';

const createTick = (isPacked) => ({ name: 'setPackingItemPacked', args: { id: 'hat', isPacked } });
const createAddition = (id) => ({ name: 'createPackingItem', args: { id, fields: { name: id } } });

function createServer() {
  const { documents, runMutation } = createTestTrip();
  runMutation('createPackingItem', createAddition('hat').args);
  let syncState = { ...createSyncState(), isMember: true };
  let sequence = 0;

  function pushMutation(edit, { updatedAt, sentAt, receivedAt }) {
    sequence += 1;
    const request = {
      tripId: 'trip',
      sentAt,
      acknowledgedRejectionIds: [],
      mutations: [{ ...edit, clientId: 'phone', sequence, updatedAt }],
    };
    const call = { documents, previousSyncState: syncState, request, userId: 'ana', receivedAt };
    ({ syncState } = applyBatch(call));
  }

  return { documents, pushMutation, getItem: (id) => documents.get('packingItems', id) };
}

function previewMutation(documents, edit, updatedAt) {
  const context = { tripId: 'trip', userId: 'ana', now: updatedAt, isAuthoritative: false };
  applyMutation(documents, { ...edit, clientId: 'phone', sequence: 2, updatedAt }, context);
}

/** The second edit is made while the first request, which takes 3 s, is in flight. */
const SLOW_REQUEST = { updatedAt: 10_000, sentAt: 10_000, receivedAt: 13_000 };
const FAST_REQUEST = { updatedAt: 10_500, sentAt: 13_100, receivedAt: 13_150 };

test('an untick is applied when the request with the tick had a higher latency', () => {
  const { pushMutation, getItem } = createServer();
  pushMutation(createTick(true), SLOW_REQUEST);
  pushMutation(createTick(false), FAST_REQUEST);
  expect(getItem('hat').packed).toBe(false);
});

test('records keep their creation order when request latency varies', () => {
  const { pushMutation, getItem } = createServer();
  pushMutation(createAddition('socks'), SLOW_REQUEST);
  pushMutation(createAddition('boots'), FAST_REQUEST);
  expect(getItem('boots').createdAt).toBeGreaterThan(getItem('socks').createdAt);
});

test('a client whose clock is behind the server previews its own untick', () => {
  const { documents, pushMutation, getItem } = createServer();
  pushMutation(createTick(true), { updatedAt: 10_000, sentAt: 10_000, receivedAt: 600_000 });
  previewMutation(documents, createTick(false), 11_000);
  expect(getItem('hat').packed).toBe(false);
});

test.each([0, 11_000])(
  'a conflicting edit at device time %i previews without a notice',
  (updatedAt) => {
    const { documents, runMutation, listDocuments } = createTestTrip();
    const getRenameArguments = (name) => ({ id: 'hat', changes: { name }, base: { name: 'hat' } });
    runMutation('createPackingItem', createAddition('hat').args);
    runMutation('updatePackingItem', getRenameArguments('cap'), { userId: 'ben' });
    previewMutation(
      documents,
      { name: 'updatePackingItem', args: getRenameArguments('beret') },
      updatedAt,
    );
    expect(documents.get('packingItems', 'hat').name).toBe('beret');
    expect(listDocuments('conflictNotices')).toEqual([]);
  },
);
