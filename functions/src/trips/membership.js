import { assertCondition } from '@roamfold/domain/errors';
import { DOCUMENT_FORMAT_VERSION, getExpiryTime } from '@roamfold/domain/records';
import { createMemberDocument, getColorIndex, MAX_MEMBER_COUNT } from '@roamfold/domain/trips';
import { Timestamp } from 'firebase-admin/firestore';
import { getInvitationReference } from '../invites/invitationDocuments.js';
import { enqueueNotification } from '../notifications/sendNotification.js';
import { getSyncStatePath } from '../sync/syncState.js';

/**
 * Grants access with a null `accessEndReason`, or ends it with "removed", "left" or "deleted".
 * Sequence numbers stay, so a replayed mutation is never applied twice.
 */
export function setTripAccess({ firestore }, batch, { tripId, userId, accessEndReason }) {
  batch.set(
    firestore.doc(getSyncStatePath(tripId, userId)),
    { isMember: accessEndReason === null, accessEndReason },
    { merge: true },
  );
}

/** Logs a server-side change, which cannot be undone, in the trip's Activity. */
export function addActivityEntry({ firestore, getNow }, batch, { tripId, actorId, summary }) {
  const reference = firestore.collection(`trips/${tripId}/activityEntries`).doc();
  batch.create(reference, {
    id: reference.id,
    formatVersion: DOCUMENT_FORMAT_VERSION,
    actorId,
    summary,
    kindName: 'Member',
    isUndoable: false,
    changes: [],
    changeChunkCount: 0,
    createdAt: getNow(),
    expiresAt: Timestamp.fromMillis(getExpiryTime(getNow())),
  });
}

function getFreeColorIndex({ memberIds, memberColorIndexes }, userId) {
  const usedIndexes = memberIds.map((memberId) => memberColorIndexes[memberId]);
  return getColorIndex(userId, usedIndexes);
}

export function assertMemberCapacity(trip) {
  assertCondition(
    trip.memberIds.length < MAX_MEMBER_COUNT,
    'trip-full',
    `memberCount must be <= ${MAX_MEMBER_COUNT}`,
  );
}

/** For `changeJourney`: adds `userId` as an editor, unless they are a member already. */
export function addMember(dependencies, batch, trip, userId) {
  if (trip.memberIds.includes(userId)) return null;
  assertMemberCapacity(trip);
  const { firestore } = dependencies;
  const tripId = trip.id;
  batch.set(
    firestore.doc(`trips/${tripId}/members/${userId}`),
    createMemberDocument({ tripId, userId, role: 'editor', joinedAt: dependencies.getNow() }),
  );
  setTripAccess(dependencies, batch, { tripId, userId, accessEndReason: null });
  addActivityEntry(dependencies, batch, { tripId, actorId: userId, summary: 'joined the trip' });
  batch.delete(getInvitationReference(firestore, tripId, userId));
  enqueueNotification(firestore, batch, {
    kind: 'tripJoin',
    key: `${trip.journeyId ?? tripId}_${userId}`,
    actorId: userId,
    recipientIds: trip.memberIds,
    target: { tripId },
    subject: trip.title,
  });
  return {
    type: 'group',
    memberIds: [...trip.memberIds, userId],
    memberColorIndexes: { ...trip.memberColorIndexes, [userId]: getFreeColorIndex(trip, userId) },
  };
}
