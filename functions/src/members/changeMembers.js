import { randomUUID } from 'node:crypto';
import { assertCondition } from '@roamfold/domain/errors';
import { deleteInvitations, queryTripInvitations } from '../invites/invitationDocuments.js';
import { replaceInviteCode } from '../invites/inviteCodes.js';
import { enqueueNotification } from '../notifications/sendNotification.js';
import { getSyncStatePath } from '../sync/syncState.js';
import { changeJourney } from '../trips/changeTrip.js';
import { addActivityEntry, setTripAccess } from '../trips/membership.js';

/** Checked again inside the change, because ownership may move after the call was authorized. */
function assertTripOwner(trip, userId) {
  assertCondition(trip.ownerId === userId, 'owner-only', `user ${userId} does not own ${trip.id}`);
}

/** Makes the members' calls in flight retry against the changed trip. */
function invalidateSyncStates(firestore, batch, tripId, memberIds) {
  const tripRevision = randomUUID();
  for (const memberId of memberIds) {
    batch.update(firestore.doc(getSyncStatePath(tripId, memberId)), { tripRevision });
  }
}

/**
 * Ends the membership of `userId`, who is not the owner, in every part of the trip's journey. Their
 * content stays; their presence and the invitations that they sent go. It is idempotent.
 * Their entry in `memberColorIndexes` must stay: it is what lets an expense name a former member.
 *
 * @param [change.actorId] The owner who removes them. By default they leave, and the codes stay.
 * @param [change.replacementCode] The new code of `tripId` after a removal. Other codes are cleared.
 */
export function removeTripMember(dependencies, change) {
  const { firestore } = dependencies;
  const { userId, actorId = userId, replacementCode = null } = change;
  const isLeaving = actorId === userId;
  return changeJourney(dependencies, change.tripId, async (batch, trip) => {
    if (!trip.memberIds.includes(userId)) return null;
    if (!isLeaving) assertTripOwner(trip, actorId);
    assertCondition(trip.ownerId !== userId, 'owner-cannot-leave', `user ${userId} is the owner`);

    const tripId = trip.id;
    const memberIds = trip.memberIds.filter((memberId) => memberId !== userId);
    const accessEndReason = isLeaving ? 'left' : 'removed';
    const summary = isLeaving ? 'left the trip' : `removed <@${userId}> from the trip`;
    batch.delete(firestore.doc(`trips/${tripId}/members/${userId}`));
    batch.delete(firestore.doc(`trips/${tripId}/presence/${userId}`));
    setTripAccess(dependencies, batch, { tripId, userId, accessEndReason });
    invalidateSyncStates(firestore, batch, tripId, memberIds);
    addActivityEntry(dependencies, batch, { tripId, actorId, summary });
    const invitations = queryTripInvitations(firestore, tripId).where('inviterId', '==', userId);
    await deleteInvitations(batch, invitations);
    if (isLeaving) return { memberIds };

    const code = tripId === change.tripId ? replacementCode : null;
    return { memberIds, ...(await replaceInviteCode(firestore, batch, trip, code)) };
  });
}

/** Makes the member `userId` the owner of every part of the journey that `actorId` owns. */
export function transferTripOwnership(dependencies, change) {
  const { firestore } = dependencies;
  const { userId, actorId } = change;
  return changeJourney(dependencies, change.tripId, (batch, trip) => {
    if (trip.ownerId === userId) return null;
    assertTripOwner(trip, actorId);
    assertCondition(trip.memberIds.includes(userId), 'member-unknown', `${userId} is not a member`);

    const tripId = trip.id;
    batch.update(firestore.doc(`trips/${tripId}/members/${actorId}`), { role: 'editor' });
    batch.update(firestore.doc(`trips/${tripId}/members/${userId}`), { role: 'owner' });
    invalidateSyncStates(firestore, batch, tripId, trip.memberIds);
    const summary = `made <@${userId}> the owner`;
    addActivityEntry(dependencies, batch, { tripId, actorId, summary });
    if (tripId === change.tripId) {
      enqueueNotification(firestore, batch, {
        kind: 'tripOwnership',
        key: randomUUID(),
        actorId,
        recipientIds: [userId],
        target: { tripId },
        subject: trip.title,
      });
    }
    return { ownerId: userId };
  });
}
