import { randomUUID } from 'node:crypto';
import { LISBON_LEG } from '@roamfold/domain/testing';
import {
  createSharedTrip,
  createTestUsers,
  firestore,
  runPendingJobs,
} from '../testing/backend.js';
import { listNotificationKinds } from '../testing/social.js';
import { refreshInvitations } from './refreshInvitations.js';

let owner, guest, tripId, code;

const callAction = (action, input) =>
  owner.callAction(action, { tripId, recipientId: guest.id, ...input });

async function listGuestPreviews() {
  await runPendingJobs();
  const { docs } = await firestore
    .collection('invitations')
    .where('recipientId', '==', guest.id)
    .get();
  return docs.map((invitation) => invitation.get('tripPreview'));
}

async function addPart(lastTripId) {
  const input = { nextTripId: randomUUID(), legs: [{ ...LISBON_LEG, dayCount: 5 }] };
  await owner.callAction('continueJourney', { ...input, tripId: lastTripId });
  return input.nextTripId;
}

beforeEach(async () => {
  [owner, guest] = await createTestUsers(2);
  ({ tripId, code } = await createSharedTrip(owner));
});

test('a journey has one invitation per person, which shows its current title and dates', async () => {
  const nextTripId = await addPart(tripId);
  await callAction('sendInvitation');
  await callAction('sendInvitation', { tripId: nextTripId });
  const tripPreview = { startDate: '2027-06-01', endDate: '2027-06-10' };
  expect(await listGuestPreviews()).toMatchObject([tripPreview]);
  expect(await guest.callAction('previewInvite', { code })).toMatchObject({ tripPreview });

  const lastTripId = await addPart(nextTripId);
  expect(await listGuestPreviews()).toMatchObject([{ endDate: '2027-06-15' }]);
  await owner.pushMutations(lastTripId, [
    { name: 'shiftJourneyPart', args: { startDate: '2027-06-12' } },
  ]);
  expect(await listGuestPreviews()).toMatchObject([{ endDate: '2027-06-16' }]);
  await owner.callAction('deleteTrip', { tripId: lastTripId });
  expect(await listGuestPreviews()).toMatchObject([tripPreview]);
});

test('a refresh that a later one overtakes does not restore the old dates', async () => {
  await callAction('sendInvitation');
  let overtakingChange;
  const createDelayedQuery = (...filter) => ({
    async get() {
      await (overtakingChange ??= addPart(tripId).then(() => runPendingJobs()));
      return firestore
        .collection('invitations')
        .where(...filter)
        .get();
    },
  });
  const delayedFirestore = {
    doc: (path) => firestore.doc(path),
    collection: (path) =>
      path === 'invitations' ? { where: createDelayedQuery } : firestore.collection(path),
  };
  await refreshInvitations({ firestore: delayedFirestore }, { journeyId: tripId });
  expect(await listGuestPreviews()).toMatchObject([{ endDate: '2027-06-10' }]);
});

test('cancelling removes the notification, and a new invitation notifies again', async () => {
  await callAction('sendInvitation');
  await runPendingJobs();
  await callAction('cancelInvitation');
  expect(await listNotificationKinds(guest)).toEqual([]);
  await callAction('sendInvitation');
  expect(await listNotificationKinds(guest)).toEqual(['tripInvitation']);
});

test('a block removes an unanswered invitation', async () => {
  await callAction('sendInvitation');
  await guest.callAction('setBlock', { userId: owner.id, isBlocked: true });
  expect(await listGuestPreviews()).toEqual([]);
});
