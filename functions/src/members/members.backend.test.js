import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { LISBON_LEG } from '@roamfold/domain/testing';
import {
  createSharedTrip,
  createTestInviteCode,
  createTestUsers,
  firestore,
  readCollection,
  readDocument,
} from '../testing/backend.js';
import { getClientFirestore } from '../testing/rules.js';

let owner, member, guest, tripId, code;

const readTrip = (id = tripId) => readDocument(`trips/${id}`);
const callAction = (user, action, input) => user.callAction(action, { tripId, ...input });
const expectRefusal = (promise, reason) => expect(promise).rejects.toMatchObject({ reason });
const inviteGuest = (inviter) => callAction(inviter, 'sendInvitation', { recipientId: guest.id });
const removeMember = (actor, user, replacementCode = createTestInviteCode()) =>
  callAction(actor, 'removeMember', { userId: user.id, replacementCode });

beforeEach(async () => {
  [owner, member, guest] = await createTestUsers(3);
  ({ tripId, code } = await createSharedTrip(owner, [member]));
}, 60_000);

async function addJourneyPart() {
  const part = { tripId: randomUUID(), code: createTestInviteCode() };
  const legs = [{ ...LISBON_LEG, dayCount: 2 }];
  await callAction(owner, 'continueJourney', { nextTripId: part.tripId, legs });
  await owner.callAction('claimInviteCode', part);
  return part;
}

describe('invitations', () => {
  test('a pasted link previews the trip without joining it', async () => {
    const preview = await guest.callAction('previewInvite', {
      code: `https://a.org/join/${code} `,
    });
    expect(preview).toMatchObject({ tripPreview: { title: 'Lisbon' }, isMember: false });
    expect((await readTrip()).memberIds).not.toContain(guest.id);
  });

  test('only the recipient and members read one, and nobody writes one', async () => {
    expect(
      await member.callAction('findInvitee', { handle: ` @${guest.handle.toUpperCase()}` }),
    ).toMatchObject({ id: guest.id });
    await inviteGuest(member);
    const runQuery = (user, field, value) =>
      getClientFirestore(user).collection('invitations').where(field, '==', value).get();
    expect((await assertSucceeds(runQuery(guest, 'recipientId', guest.id))).size).toBe(1);
    expect((await assertSucceeds(runQuery(owner, 'tripId', tripId))).size).toBe(1);
    await assertFails(runQuery(guest, 'tripId', tripId));
    await assertFails(runQuery(owner, 'recipientId', guest.id));
    await assertFails(
      getClientFirestore(guest).doc(`invitations/other_${guest.id}`).set({ recipientId: guest.id }),
    );
  });

  test('accepting twice joins once, as an editor', async () => {
    await inviteGuest(member);
    await callAction(guest, 'acceptInvitation', { role: 'owner' });
    await callAction(guest, 'acceptInvitation');
    expect((await readTrip()).memberIds).toEqual([owner.id, member.id, guest.id]);
    expect((await readDocument(`trips/${tripId}/members/${guest.id}`)).role).toBe('editor');
    expect(await readDocument(`invitations/${tripId}_${guest.id}`)).toBeUndefined();
  });

  test.each([
    ['declined', () => callAction(guest, 'declineInvitation')],
    ['cancelled', () => callAction(owner, 'cancelInvitation', { recipientId: guest.id })],
    ['sent by a removed member', () => removeMember(owner, member)],
  ])('one that was %s cannot be accepted', async (_name, endInvitation) => {
    await inviteGuest(member);
    await endInvitation();
    await expectRefusal(callAction(guest, 'acceptInvitation'), 'invitation-unavailable');
  });

  test('a block in either direction looks like an unknown handle', async () => {
    await firestore.doc(`users/${guest.id}/userBlocks/${owner.id}`).set({});
    await firestore.doc(`users/${member.id}/userBlocks/${guest.id}`).set({});
    for (const user of [owner, member]) {
      await expectRefusal(user.callAction('findInvitee', guest), 'invitee-unknown');
      await expectRefusal(inviteGuest(user), 'invitee-unknown');
    }
  });
});

test('concurrent joins by code and by invitation never make a 21st member', async () => {
  const users = await createTestUsers(21);
  await inviteGuest(owner);
  const outcomes = await Promise.allSettled([
    callAction(guest, 'acceptInvitation'),
    ...users.map((user) => user.callAction('joinTrip', { code })),
  ]);
  expect(outcomes.flatMap(({ reason }) => reason?.reason ?? [])).toEqual(
    Array(4).fill('trip-full'),
  );
  expect((await readTrip()).memberIds).toHaveLength(20);
  expect(await readCollection(`trips/${tripId}/members`)).toHaveLength(20);
}, 60_000);

test('a member cannot raise their role or act for the owner', async () => {
  await inviteGuest(owner);
  await expectRefusal(callAction(member, 'transferOwnership', { userId: member.id }), 'owner-only');
  await expectRefusal(removeMember(member, owner), 'owner-only');
  await expectRefusal(
    callAction(member, 'cancelInvitation', { recipientId: guest.id }),
    'owner-only',
  );
  await member.pushMutations(tripId, [
    { name: 'updateTrip', args: { changes: { ownerId: member.id }, base: {} } },
  ]);
  await callAction(member, 'leaveTrip', { userId: owner.id });
  expect(await readTrip()).toMatchObject({
    ownerId: owner.id,
    memberIds: [owner.id],
    inviteCode: code,
  });
});

test('a removed member loses every part, their presence and the codes; their content stays', async () => {
  const nextPart = await addJourneyPart();
  const entryFields = { text: 'Arrived', takenAt: '2027-06-01T10:00', timezone: 'Europe/Lisbon' };
  await member.pushMutations(tripId, [
    { name: 'createPackingItem', args: { id: 'tent', fields: { name: 'Tent' } } },
    { name: 'setPackingItemPacked', args: { id: 'tent', isPacked: true } },
    { name: 'createJournalEntry', args: { id: 'entry', fields: entryFields } },
  ]);
  await firestore.doc(`trips/${tripId}/presence/${member.id}`).set({ isActive: true });
  const replacementCode = createTestInviteCode();
  await removeMember(owner, member, replacementCode);
  await removeMember(owner, member);

  for (const part of [{ tripId, code }, nextPart]) {
    expect((await readTrip(part.tripId)).memberIds).toEqual([owner.id]);
    await assertFails(getClientFirestore(member).collection(`trips/${part.tripId}/days`).get());
    await expectRefusal(member.callAction('joinTrip', part), 'invite-code-unknown');
  }
  const { rejections } = await member.pushMutations(tripId, [
    { name: 'deletePackingItem', args: { id: 'tent' } },
  ]);
  expect(rejections).toMatchObject([{ reason: 'not-a-member' }]);
  expect(await readCollection(`trips/${tripId}/presence`)).toEqual([]);
  expect((await readDocument(`trips/${tripId}/packingItems/tent`)).packedBy).toBe(member.id);
  expect((await readDocument(`trips/${tripId}/journalEntries/entry`)).authorId).toBe(member.id);
  expect(await guest.callAction('joinTrip', { code: replacementCode })).toEqual({ tripId });
});

test('the owner leaves only after transferring every part to a member', async () => {
  const nextPart = await addJourneyPart();
  await expectRefusal(callAction(owner, 'leaveTrip'), 'owner-cannot-leave');
  await expectRefusal(
    callAction(owner, 'transferOwnership', { userId: guest.id }),
    'member-unknown',
  );
  await callAction(owner, 'transferOwnership', { userId: member.id });
  await expectRefusal(removeMember(owner, member), 'owner-only');
  await callAction(owner, 'leaveTrip');
  for (const id of [tripId, nextPart.tripId]) {
    expect((await readTrip(id)).ownerId).toBe(member.id);
    expect(await readCollection(`trips/${id}/members`)).toMatchObject([{ role: 'owner' }]);
  }
});

test('a removed member can still be repaid', async () => {
  await removeMember(owner, member);
  const fields = {
    title: 'Repayment',
    category: 'Repayment',
    date: '2027-06-01',
    amount: 1500,
    currencyCode: 'EUR',
    rate: '1',
    rateCurrencyCode: 'EUR',
    payerId: owner.id,
    splitMode: 'equal',
    shares: { [member.id]: 1 },
  };
  await owner.pushMutations(tripId, [{ name: 'createExpense', args: { id: 'repayment', fields } }]);
  expect(await readDocument(`trips/${tripId}/expenses/repayment`)).toMatchObject(fields);
});
