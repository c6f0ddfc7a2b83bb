import { journalEntryKind } from '@roamfold/domain/journal';
import { kindsByName } from '@roamfold/domain/mutations';
import { getHeadLocation } from '@roamfold/domain/records';
import { FieldValue } from 'firebase-admin/firestore';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { deleteParentMedia } from '../media/deleteMedia.js';
import { removeTripMember } from '../members/changeMembers.js';
import {
  deleteLargeMatches,
  deleteMatches,
  forEachMatch,
  forEachMatchConcurrently,
} from '../platform/scans.js';
import { markTripDeleted } from '../trips/deleteTrip.js';

const PRIVATE_KINDS = Object.values(kindsByName).filter(({ isPrivate }) => isPrivate);

function getCountReference(trip, kind, userId) {
  const [collectionName, id] = getHeadLocation(kind, userId);
  return trip.collection(collectionName).doc(id);
}

async function deletePrivateRecords(dependencies, trip, userId) {
  const member = trip.collection('members').doc(userId);
  await Promise.all([
    deleteParentMedia(dependencies, { parentPath: member.path }),
    dependencies.firestore.recursiveDelete(member),
    ...PRIVATE_KINDS.map((kind) => getCountReference(trip, kind, userId).delete()),
    deleteMatches(trip.collection('conflictNotices').where('recipientId', '==', userId)),
    deleteLargeMatches(trip.collection('aiJobs').where('userId', '==', userId)),
    deleteLargeMatches(trip.collection('journalIndex').where('authorId', '==', userId)),
  ]);
}

/** A mutation needs a member. The journal is paged, so it has a count but no checksum to keep. */
function deleteSharedJournalEntries({ firestore }, trip, userId) {
  const entries = trip.collection('journalEntries').where('authorId', '==', userId);
  return forEachMatch(entries, ({ ref }) => {
    const batch = firestore
      .batch()
      .delete(ref, { exists: true })
      .update(getCountReference(trip, journalEntryKind), { count: FieldValue.increment(-1) });
    enqueueJob(firestore, batch, 'deleteParentMedia', { parentPath: ref.path });
    return batch.commit();
  });
}

/** Deletes the user's own trips and ends their other memberships. Idempotent. */
export function endMemberships(dependencies, { userId }) {
  const trips = dependencies.firestore.collection('trips');
  return forEachMatchConcurrently(trips.where('memberIds', 'array-contains', userId), (trip) =>
    trip.get('ownerId') === userId
      ? markTripDeleted(dependencies, trip.id)
      : removeTripMember(dependencies, { tripId: trip.id, userId }),
  );
}

/** A trip keeps a former member's colour index, which also finds the trips left earlier. */
export function deleteFormerMemberData(dependencies, { userId, shouldDeleteJournalEntries }) {
  const trips = dependencies.firestore.collection('trips');
  return forEachMatch(trips.where(`memberColorIndexes.${userId}`, '>=', 0), async ({ ref }) => {
    await deletePrivateRecords(dependencies, ref, userId);
    if (shouldDeleteJournalEntries) await deleteSharedJournalEntries(dependencies, ref, userId);
  });
}
