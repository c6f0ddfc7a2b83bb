import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, getDocs } from 'firebase/firestore';
import { createSharedTrip, createTestUsers, readCollection } from '../testing/backend.js';
import { getClientFirestore } from '../testing/rules.js';

let users;
let tripId;

beforeEach(async () => {
  users = await createTestUsers(4);
  ({ tripId } = await createSharedTrip(users[0], users.slice(1)));
});

async function pushMutation(user, name, args) {
  expect(await user.pushMutations(tripId, [{ name, args }])).toEqual({ rejections: [] });
}

test('concurrent ticks of an item for everyone are all kept', async () => {
  const fields = { name: 'Passport', scope: 'everyone' };
  await pushMutation(users[0], 'createPackingItem', { id: 'passport', fields });
  const args = { id: 'passport', isPacked: true };
  await Promise.all(users.map((user) => pushMutation(user, 'setPackingItemPacked', args)));
  const [{ packedUserIds }] = await readCollection(`trips/${tripId}/packingItems`);
  expect(packedUserIds.sort()).toEqual(users.map(({ id }) => id).sort());
});

test('a list that all members add concurrently is stored once', async () => {
  const items = [{ name: 'Tent' }, { name: 'Stove' }];
  await Promise.all(users.map((user) => pushMutation(user, 'addPackingItems', { items })));
  expect(await readCollection(`trips/${tripId}/packingItems`)).toHaveLength(2);
});

test('a private item is readable only by its author, and absent from Activity', async () => {
  const [owner, author] = users;
  await pushMutation(author, 'createPrivatePackingItem', { id: 'gift', fields: { name: 'Gift' } });
  await pushMutation(author, 'setPackingItemPacked', {
    id: 'gift',
    scope: 'private',
    isPacked: true,
  });
  const readItems = (user) =>
    getDocs(
      collection(getClientFirestore(user), `trips/${tripId}/members/${author.id}/packingItems`),
    );

  expect((await assertSucceeds(readItems(author))).size).toBe(1);
  await assertFails(readItems(owner));
  expect(await readCollection(`trips/${tripId}/packingItems`)).toEqual([]);
  expect(JSON.stringify(await readCollection(`trips/${tripId}/activityEntries`))).not.toMatch(
    /gift/i,
  );
});
