import { randomUUID } from 'node:crypto';
import { LISBON_LEG } from '@roamfold/domain/testing';
import {
  createSharedTrip,
  createTestUsers,
  readCollection,
  readDocument,
} from '../testing/backend.js';

async function continueJourney(user, tripId, nextTripId = randomUUID()) {
  const legs = [{ ...LISBON_LEG, dayCount: 60 }];
  await user.callAction('continueJourney', { tripId, nextTripId, legs });
  return nextTripId;
}

test('the next part starts the day after, with the members and their packing lists', async () => {
  const [owner, member, newcomer] = await createTestUsers(3);
  const { tripId, code } = await createSharedTrip(owner, [member], { dayCount: 60 });
  await member.pushMutations(tripId, [
    { name: 'createPackingItem', args: { id: 'tent', fields: { name: 'Tent' } } },
    { name: 'createPrivatePackingItem', args: { id: 'ring', fields: { name: 'Ring' } } },
  ]);
  await expect(continueJourney(newcomer, tripId)).rejects.toMatchObject({ reason: 'not-a-member' });

  const nextTripId = await continueJourney(member, tripId);
  await continueJourney(member, tripId, nextTripId);
  await expect(continueJourney(owner, tripId)).rejects.toMatchObject({
    reason: 'journey-continued',
  });
  await newcomer.callAction('joinTrip', { code });

  const path = `trips/${nextTripId}`;
  expect(await readDocument(path)).toMatchObject({
    startDate: '2027-07-31',
    journeyId: tripId,
    partIndex: 1,
    ownerId: owner.id,
    memberIds: [owner.id, member.id, newcomer.id],
  });
  expect(await readCollection(`${path}/members/${member.id}/packingItems`)).toMatchObject([
    { name: 'Ring' },
  ]);
  await owner.pushMutations(nextTripId, [
    { name: 'setPackingItemPacked', args: { id: 'tent', isPacked: true } },
  ]);
  expect(await readCollection(`${path}/packingItems`)).toMatchObject([
    { name: 'Tent', packed: true },
  ]);
}, 60_000);

test('a journey has up to 13 parts', async () => {
  const [owner] = await createTestUsers(1);
  let { tripId } = await createSharedTrip(owner);
  for (let partCount = 1; partCount < 13; partCount += 1)
    tripId = await continueJourney(owner, tripId);
  await expect(continueJourney(owner, tripId)).rejects.toMatchObject({
    reason: 'journey-too-long',
  });
}, 60_000);

test('the owner deletes one part, or all parts in one step', async () => {
  const [owner, member] = await createTestUsers(2);
  const { tripId } = await createSharedTrip(owner, [member]);
  const secondTripId = await continueJourney(owner, tripId);
  const tripIds = [tripId, secondTripId, await continueJourney(owner, secondTripId)];
  const readEndReason = async (id) =>
    (await readDocument(`trips/${id}/syncStates/${member.id}`)).accessEndReason;

  await owner.callAction('deleteTrip', { tripId });
  const input = { tripId: secondTripId, shouldDeleteAllParts: true };
  await expect(member.callAction('deleteTrip', input)).rejects.toMatchObject({
    reason: 'owner-only',
  });
  expect(await Promise.all(tripIds.map(readEndReason))).toEqual(['deleted', null, null]);
  await owner.callAction('deleteTrip', input);
  expect(await Promise.all(tripIds.map(readEndReason))).toEqual(Array(3).fill('deleted'));
});
