import { randomUUID } from 'node:crypto';
import { createTripArguments } from '@roamfold/domain/testing';
import { GrpcStatus } from 'firebase-admin/firestore';
import { INVITE_CODE_RATE_LIMIT } from '../invites/inviteCodes.js';
import {
  createSharedTrip,
  createTestCaller,
  createTestInviteCode,
  createTestUsers,
  firestore,
  readCollection,
  readDocument,
  runPendingJobs,
} from '../testing/backend.js';

let users;
let owner;
let member;
let stranger;
let tripId;
let code;

const createItem = (id, fields) => ({
  name: 'createItineraryItem',
  args: { id, dayId: 'day-1', fields: { title: id, ...fields } },
});
const renameItem = (title) => ({
  name: 'updateItineraryItem',
  args: { id: 'tram', dayId: 'day-1', changes: { title }, base: { title: 'tram' } },
});
const createTrip = () => ({ name: 'createTrip', args: createTripArguments() });
const readItems = async () => (await readDocument(`trips/${tripId}/days/day-1`))?.items ?? [];
const listReasons = ({ rejections }) => rejections.map(({ reason }) => reason);

/** The emulator does not count index entries towards a commit's size, so the test sets the limit. */
function limitCommitSize(maxCharacterCount) {
  function createBatch() {
    const batch = firestore.batch();
    const { calls } = jest.spyOn(batch, 'create').mock;
    const commitBatch = batch.commit.bind(batch);
    batch.commit = async () => {
      const characterCount = JSON.stringify(calls.map(([, fields]) => fields)).length;
      if (characterCount <= maxCharacterCount) return commitBatch();
      throw Object.assign(new Error('Transaction too big'), { code: GrpcStatus.INVALID_ARGUMENT });
    };
    return batch;
  }
  return Object.create(firestore, { batch: { value: createBatch } });
}

beforeAll(async () => {
  users = await createTestUsers(23);
  [owner, member, stranger] = users;
}, 60_000);
beforeEach(async () => ({ tripId, code } = await createSharedTrip(owner, [member])));

describe('pushMutations', () => {
  test('a batch over the commit limit is applied in order, except a mutation that is over it alone', async () => {
    const request = member.createPushRequest(tripId, [
      ...['a', 'b', 'c', 'd'].map((id) => createItem(id)),
      createItem('oversized', { note: 'x'.repeat(2000) }),
      ...['e', 'f', 'g'].map((id) => createItem(id)),
    ]);
    const overrides = { firestore: limitCommitSize(2000), logger: { error: jest.fn() } };
    const { rejections } = await member.sendPushRequest(request, overrides);
    expect(rejections).toMatchObject([
      { details: { message: 'This change is too large to save.' } },
    ]);
    expect(overrides.logger.error).toHaveBeenCalledTimes(1);
    expect((await readItems()).map(({ id }) => id)).toEqual([...'abcdefg']);
    const addedTitles = (await readCollection(`trips/${tripId}/activityEntries`))
      .sort((first, second) => first.createdAt - second.createdAt)
      .flatMap(({ summary }) => /^added “(.+)”/.exec(summary)?.[1] ?? []);
    expect(addedTitles).toEqual([...'abcdefg']);
  });

  test('a replayed batch changes nothing and returns the original result', async () => {
    const request = member.createPushRequest(tripId, [
      createItem('blank', { title: ' ' }),
      createItem('tram'),
    ]);
    const results = await Promise.all([1, 2].map(() => member.sendPushRequest(request)));
    await owner.pushMutations(tripId, [{ name: 'deleteItineraryItem', args: { id: 'tram' } }]);
    results.push(await member.sendPushRequest(request));
    expect(results.map(listReasons)).toEqual(Array(3).fill(['invalid-input']));
    expect(await readItems()).toEqual([]);
  });

  test('a packed field keeps any text, and a lone surrogate is replaced', async () => {
    const note = '"quoted" \\ \u0001 \n 東京 🚋';
    await owner.pushMutations(tripId, [createItem('tram', { title: 'Tram \ud83d', note })]);
    expect(await readItems()).toMatchObject([{ title: 'Tram \ufffd', note }]);
    const storedDay = (await firestore.doc(`trips/${tripId}/days/day-1`).get()).data();
    expect(Object.keys(storedDay).sort()).toEqual(['formatVersion', 'id', 'packedFields']);
  });

  test.each([600_000, 31_536_000_000])(
    'an edit from a clock %d ms ahead does not beat a later edit',
    async (clockOffsetMs) => {
      await owner.pushMutations(tripId, [createItem('tram')]);
      const sentAt = Date.now() + clockOffsetMs;
      const request = member.createPushRequest(tripId, [
        { ...renameItem('Earlier'), updatedAt: sentAt },
      ]);
      await member.sendPushRequest({ ...request, sentAt });
      await owner.pushMutations(tripId, [renameItem('Later')]);
      expect(await readItems()).toMatchObject([{ title: 'Later' }]);
    },
  );

  test('two concurrent restores to different days bring an item back once', async () => {
    const restoreItem = (user, dayId) =>
      user.pushMutations(tripId, [
        {
          name: 'createItineraryItem',
          args: { ...createItem('tram').args, dayId, isRestore: true },
        },
      ]);
    const results = await Promise.all([restoreItem(owner, 'day-1'), restoreItem(member, 'day-2')]);
    expect(results.flatMap(listReasons)).toEqual(['record-exists']);
  });

  test('a non-member can neither edit a trip nor take its id', async () => {
    const result = await stranger.pushMutations(tripId, [createTrip(), createItem('tram')]);
    expect(listReasons(result)).toEqual(['record-exists', 'not-a-member']);
    expect(await readItems()).toEqual([]);
  });

  test('creating a trip needs a live profile', async () => {
    const caller = createTestCaller();
    const pushCreation = () => caller.pushMutations(randomUUID(), [createTrip()]);
    await expect(pushCreation()).rejects.toMatchObject({ reason: 'profile-required' });
    await firestore.doc(`users/${caller.id}`).set({ isDeleted: true });
    await expect(pushCreation()).rejects.toMatchObject({ reason: 'account-deleted' });
  });

  test('half an emoji and an unknown mutation do not block the batch', async () => {
    const mutations = [
      { name: 'toString', args: {} },
      createItem('tram', { title: 'Tram \ud83d' }),
    ];
    expect(listReasons(await member.pushMutations(tripId, mutations))).toEqual([
      'unknown-mutation',
    ]);
    expect(await readItems()).toMatchObject([{ title: 'Tram \ufffd' }]);
  });

  test('an oversized batch and a member past the rate limit are refused whole', async () => {
    await expect(
      member.pushMutations(tripId, Array(251).fill(createItem('tram'))),
    ).rejects.toMatchObject({ reason: 'invalid-input' });
    const rateCounter = { callCount: 1200, windowEndsAt: Date.now() + 60_000 };
    await firestore.doc(`trips/${tripId}/syncStates/${member.id}`).update({ rateCounter });
    await expect(member.pushMutations(tripId, [createItem('tram')])).rejects.toMatchObject({
      reason: 'rate-limited',
    });
  });

  test('concurrent joins stop at 20 members, whose concurrent edits stop at 12 items', async () => {
    const joins = await Promise.allSettled(
      users.map((user) => user.callAction('joinTrip', { code })),
    );
    expect(joins.flatMap(({ reason }) => reason?.reason ?? [])).toEqual(Array(3).fill('trip-full'));
    const { memberIds, memberColorIndexes } = await readDocument(`trips/${tripId}`);
    expect(new Set(Object.values(memberColorIndexes)).size).toBe(20);

    const members = users.filter(({ id }) => memberIds.includes(id));
    const results = await Promise.all(
      members.map((user) => user.pushMutations(tripId, [createItem(user.id)])),
    );
    const appliedIds = members.filter((_, index) => results[index].rejections.length === 0);
    expect(results.flatMap(listReasons)).toEqual(Array(8).fill('day-full'));
    expect((await readItems()).map(({ id }) => id).sort()).toEqual(
      appliedIds.map(({ id }) => id).sort(),
    );
  }, 60_000);
});

describe('invite codes', () => {
  test('a code works in any letter case and spacing, and joining twice changes nothing', async () => {
    const typedCode = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();
    expect(await stranger.callAction('joinTrip', { code: typedCode })).toEqual({ tripId });
    await stranger.callAction('joinTrip', { code });
    const members = await readCollection(`trips/${tripId}/members`);
    expect(members.map(({ role }) => role).sort()).toEqual(['editor', 'editor', 'owner']);
  });

  test('only the owner replaces the code, which invalidates the old one', async () => {
    const input = { tripId, code: createTestInviteCode() };
    await expect(member.callAction('claimInviteCode', input)).rejects.toMatchObject({
      reason: 'owner-only',
    });
    await owner.callAction('claimInviteCode', input);
    await expect(stranger.callAction('joinTrip', { code })).rejects.toMatchObject({
      reason: 'invite-code-unknown',
    });
  });

  test('joining and claiming share one rate limit', async () => {
    const [guesser] = await createTestUsers(1);
    const input = { tripId: (await createSharedTrip(guesser)).tripId, code };
    const getReason = (action, data) =>
      guesser.callAction(action, data).catch(({ reason }) => reason);
    expect(await getReason('claimInviteCode', input)).toBe('invite-code-taken');
    for (let callCount = 2; callCount < INVITE_CODE_RATE_LIMIT.maxCallCount; callCount += 1) {
      expect(await getReason('joinTrip', { code: 'ZZZZZZZZ' })).toBe('invite-code-unknown');
    }
    expect(await getReason('joinTrip', { code })).toBe('rate-limited');
    expect(await getReason('claimInviteCode', input)).toBe('rate-limited');
  }, 60_000);
});

test('only the owner deletes a trip; its content goes and a late replay recreates nothing', async () => {
  await member.pushMutations(tripId, [createItem('tram')]);
  await firestore
    .doc(`trips/${tripId}/members/${member.id}/packingItems/gift`)
    .set({ name: 'Gift' });
  await expect(member.callAction('deleteTrip', { tripId })).rejects.toMatchObject({
    reason: 'owner-only',
  });
  await owner.callAction('deleteTrip', { tripId });
  await runPendingJobs();

  const result = await owner.pushMutations(tripId, [createTrip(), createItem('late')]);
  expect(listReasons(result)).toEqual(['record-exists', 'trip-deleted']);
  const collections = await firestore.doc(`trips/${tripId}`).listCollections();
  expect(collections.map(({ id }) => id)).toEqual(['syncStates']);
  expect(await readDocument(`trips/${tripId}`)).toEqual({
    id: tripId,
    formatVersion: 1,
    isDeleted: true,
    memberIds: [],
  });
  expect(await readDocument(`inviteCodes/${code}`)).toBeUndefined();
}, 60_000);
