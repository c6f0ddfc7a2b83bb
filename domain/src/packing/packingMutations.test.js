import { createTestTrip, getThrownReason } from '../testing/index.js';
import {
  getGroupPackingProgress,
  getUserPackingProgress,
  groupPackingItems,
  MAX_PACKING_ITEM_COUNT,
} from './index.js';

function createPackingTrip(fields = {}) {
  const trip = createTestTrip();
  trip.runMutation('createPackingItem', { id: 'tent', fields: { name: 'Tent', ...fields } });
  const listItems = () => trip.listDocuments('packingItems');
  return {
    ...trip,
    listItems,
    getItem: () => trip.documents.get('packingItems', 'tent'),
    listNames: () =>
      groupPackingItems(listItems()).flatMap(({ items }) => items.map(({ name }) => name)),
    setPacked: (userId, isPacked, updatedAt) =>
      trip.runMutation('setPackingItemPacked', { id: 'tent', isPacked }, { userId, updatedAt }),
    addItems: (names, args, userId) =>
      trip.runMutation(
        'addPackingItems',
        { items: names.map((name) => ({ name })), knownItemIds: ['tent'], ...args },
        { userId },
      ),
  };
}

describe('ticks', () => {
  test('a shared item is attributed to its first packer, and anyone can untick it', () => {
    const trip = createPackingTrip();
    trip.setPacked('ben', true);
    trip.setPacked('cleo', true);
    expect(trip.getItem()).toMatchObject({ packed: true, packedBy: 'ben' });
    trip.setPacked('ana', false);
    expect(trip.getItem()).toMatchObject({ packed: false, packedBy: null });
  });

  test('an earlier offline untick loses to a later tick', () => {
    const trip = createPackingTrip();
    trip.setPacked('ben', true, 5000);
    trip.setPacked('ana', false, 4000);
    expect(trip.getItem().packedBy).toBe('ben');
  });

  test('each member ticks only their own copy of an item for everyone', () => {
    const trip = createPackingTrip({ scope: 'everyone' });
    ['ana', 'ben', 'ben'].forEach((userId) => trip.setPacked(userId, true));
    trip.setPacked('cleo', false);
    const items = trip.listItems();
    expect(trip.getItem().packedUserIds).toEqual(['ana', 'ben']);
    expect(getUserPackingProgress(items, 'ben').packedCount).toBe(1);
    expect(getUserPackingProgress(items, 'cleo').packedCount).toBe(0);
    expect(getGroupPackingProgress(items, ['ana', 'cleo']).packedCount).toBe(0);
    expect(getGroupPackingProgress(items, ['ana']).packedCount).toBe(1);
  });

  test('a member cannot tick in another member’s name', () => {
    const forgedFields = { packed: true, packedBy: 'ben', packedUserIds: ['ben'] };
    const trip = createPackingTrip(forgedFields);
    trip.runMutation('updatePackingItem', { id: 'tent', changes: forgedFields, base: {} });
    expect(trip.getItem()).toMatchObject({ packed: false, packedBy: null, packedUserIds: [] });
  });
});

test.each([
  [{ assigneeId: 'ben' }, 'ben'],
  [{ assigneeId: 'stranger' }, null],
  [{ assigneeId: 'ben', scope: 'everyone' }, null],
])('the assignee of %j is %s', (fields, expectedAssigneeId) => {
  expect(createPackingTrip(fields).getItem().assigneeId).toBe(expectedAssigneeId);
});

test('renaming an item keeps its other fields', () => {
  const fields = { quantity: 3, category: 'Gear', scope: 'everyone' };
  const trip = createPackingTrip(fields);
  const args = { id: 'tent', changes: { name: 'Tarp' }, base: { name: 'Tent' } };
  trip.runMutation('updatePackingItem', args);
  expect(trip.getItem()).toMatchObject({ ...fields, name: 'Tarp' });
});

test.each([0, 100, 1.5])('quantity %d is refused', (quantity) => {
  expect(getThrownReason(() => createPackingTrip({ quantity }))).toBe('invalid-input');
});

describe('private items', () => {
  const moveArguments = { id: 'tent', changes: { scope: 'private', name: 'Ring' } };

  test('leave no trace in shared documents, and keep their tick when moved', () => {
    const trip = createPackingTrip({ quantity: 2 });
    trip.setPacked('ana', true);
    trip.runMutation('movePackingItem', moveArguments);
    const [{ id }] = trip.listDocuments('privatePackingItems');
    expect(trip.listItems()).toEqual([]);
    expect(JSON.stringify(trip.listDocuments('activityEntries'))).not.toContain('Ring');

    trip.runMutation('movePackingItem', { id, scope: 'private', changes: { scope: 'shared' } });
    expect(trip.listItems()).toMatchObject([{ name: 'Ring', quantity: 2, packedBy: 'ana' }]);
    expect(trip.listDocuments('privatePackingItems')).toEqual([]);
  });

  test('only its author makes a shared item private', () => {
    const trip = createPackingTrip();
    const moveItem = () => trip.runMutation('movePackingItem', moveArguments, { userId: 'ben' });
    expect(getThrownReason(moveItem)).toBe('author-only');
  });
});

describe('addPackingItems', () => {
  test('skips duplicates whatever their case, accents or spacing', () => {
    const trip = createPackingTrip();
    trip.addItems([' TENT ', 'T-shirt', 'Crème', 't shirt', 'creme', '傘']);
    expect(trip.listNames()).toEqual(['Tent', 'T-shirt', 'Crème', '傘']);
  });

  test('adds a list once when two members add it concurrently', () => {
    const trip = createPackingTrip();
    trip.addItems(['Map', 'Stove']);
    trip.addItems(['stove', 'Rope'], {}, 'ben');
    expect(trip.listNames()).toEqual(['Tent', 'Map', 'Stove', 'Rope']);
  });

  test('keeps names that differ only after a long common prefix', () => {
    const trip = createPackingTrip();
    const names = ['1', '2'].map((suffix) => 'a'.repeat(70) + suffix);
    trip.addItems(names);
    expect(trip.listNames()).toEqual(['Tent', ...names]);
  });

  test('replaces only what its author saw, and is undone in one step', () => {
    const trip = createPackingTrip();
    trip.setPacked('ben', true);
    trip.addItems(['Rope'], {}, 'ben');
    const activityId = trip.addItems(['Map', 'Stove', 'Tent'], { shouldReplace: true });
    expect(trip.listNames()).toEqual(['Rope', 'Map', 'Stove', 'Tent']);
    trip.runMutation('undoActivity', { activityId });
    expect(trip.listNames()).toEqual(['Tent', 'Rope']);
    expect(trip.getItem().packedBy).toBe('ben');
  });

  test('stops at the limit', () => {
    const trip = createPackingTrip();
    trip.addItems(Array.from({ length: MAX_PACKING_ITEM_COUNT }, (_, index) => `Item ${index}`));
    expect(trip.listItems()).toHaveLength(MAX_PACKING_ITEM_COUNT);
    expect(getThrownReason(() => trip.addItems(['Rope']))).toBe('record-limit');
  });
});
