import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collectionsByName } from '@roamfold/domain/mutations';
import { serverTimestamp } from 'firebase/firestore';
import { createSharedTrip, createTestUsers, firestore } from '../testing/backend.js';
import { getClientFirestore } from '../testing/rules.js';

const ROLES = ['owner', 'member', 'stranger', 'signedOut'];
const users = {};
let tripId;
let code;

beforeAll(async () => {
  [users.owner, users.member, users.stranger, users.deleted] = await createTestUsers(4);
  ({ tripId, code } = await createSharedTrip(users.owner, [users.member, users.deleted]));
  await firestore.doc(`users/${users.deleted.id}`).set({ isDeleted: true });
}, 60_000);

async function listAllowedRoles(runOperation) {
  const outcomes = await Promise.allSettled(
    ROLES.map((role) => runOperation(getClientFirestore(users[role]))),
  );
  const errorCodes = outcomes.flatMap(({ reason }) => reason?.code ?? []);
  expect(errorCodes).toEqual(errorCodes.map(() => 'permission-denied'));
  return ROLES.filter((_, index) => outcomes[index].status === 'fulfilled');
}

const listReaders = (path) => listAllowedRoles((client) => client.doc(path).get());

async function expectNoWriter(path) {
  const data = { role: 'owner' };
  expect(await listAllowedRoles((client) => client.doc(path).set(data, { merge: true }))).toEqual(
    [],
  );
  expect(await listAllowedRoles((client) => client.doc(path).delete())).toEqual([]);
}

test('only members read a trip and its roles, and nobody writes them', async () => {
  for (const path of [`trips/${tripId}`, `trips/${tripId}/members/${users.member.id}`]) {
    expect(await listReaders(path)).toEqual(['owner', 'member']);
    await expectNoWriter(path);
  }
});

test('a user lists only their own trips', async () => {
  const listTrips = (client) =>
    client.collection('trips').where('memberIds', 'array-contains', users.member.id).get();
  expect(await listAllowedRoles(listTrips)).toEqual(['member']);
  expect(await listAllowedRoles((client) => client.collection('trips').get())).toEqual([]);
});

test.each(Object.values(collectionsByName).filter(({ isListened }) => isListened))(
  'a member’s $name listener is allowed to its audience, and nobody writes there',
  async ({ getPath, getFilters }) => {
    const scope = { tripId, userId: users.member.id };
    const filters = getFilters?.(scope) ?? [];
    const runQuery = (client) =>
      filters
        .reduce((query, filter) => query.where(...filter), client.collection(getPath(scope)))
        .get();
    const isPrivate = filters.length > 0 || getPath(scope).includes(scope.userId);
    expect(await listAllowedRoles(runQuery)).toEqual(isPrivate ? ['member'] : ['owner', 'member']);
    await expectNoWriter(`${getPath(scope)}/record`);
  },
);

test('a sync state and a quota are readable by their user alone', async () => {
  const userId = users.member.id;
  for (const path of [
    `trips/${tripId}/syncStates/${userId}`,
    `users/${userId}/quotas/inviteCode`,
  ]) {
    expect(await listReaders(path)).toEqual(['member']);
    await expectNoWriter(path);
  }
});

test('server-only documents are closed to every client', async () => {
  const tripPaths = ['changeChunks/a', 'recordCounts/a'].map((path) => `trips/${tripId}/${path}`);
  for (const path of [`inviteCodes/${code}`, 'jobs/job', ...tripPaths]) {
    expect(await listReaders(path)).toEqual([]);
    await expectNoWriter(path);
  }
});

describe('presence', () => {
  const writePresence = (client, user, overrides) =>
    client.doc(`trips/${tripId}/presence/${user.id}`).set({
      clientId: 'client',
      isActive: true,
      tab: 'packing',
      dayId: null,
      recordId: null,
      seenAt: serverTimestamp(),
      ...overrides,
    });

  test('is written by its own member and read by all members', async () => {
    const { member, stranger } = users;
    expect(await listAllowedRoles((client) => writePresence(client, member))).toEqual(['member']);
    expect(await listAllowedRoles((client) => writePresence(client, stranger))).toEqual([]);
    expect(await listReaders(`trips/${tripId}/presence/${member.id}`)).toEqual(['owner', 'member']);
  });

  test('takes only valid fields, the server’s time and a live account', async () => {
    const client = getClientFirestore(users.member);
    await assertSucceeds(writePresence(client, users.member));
    for (const overrides of [{ role: 'owner' }, { seenAt: new Date(0) }, { tab: 'x'.repeat(33) }]) {
      await assertFails(writePresence(client, users.member, overrides));
    }
    await assertFails(writePresence(getClientFirestore(users.deleted), users.deleted));
  });
});
