import { idSchema } from '@roamfold/domain/validation';
import { z } from 'zod/v3';
import { deleteInvitations, queryTripInvitations } from '../invites/invitationDocuments.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { deleteParentMedia } from '../media/deleteMedia.js';
import { createFieldDeletions } from '../platform/createFieldDeletions.js';
import { defineCallable } from '../platform/defineCallable.js';
import { deleteCollections } from '../platform/deleteCollections.js';
import { HOUR_MS } from '../platform/rateLimit.js';
import { changeJourney, changeTrip } from './changeTrip.js';
import { setTripAccess } from './membership.js';

/** Ends every member's access and leaves a tombstone, so a late replay recreates nothing. */
export function markTripDeleted(dependencies, tripId, { shouldDeleteAllParts } = {}) {
  const { firestore } = dependencies;
  const changeParts = shouldDeleteAllParts ? changeJourney : changeTrip;
  return changeParts(dependencies, tripId, async (batch, { id, formatVersion, ...trip }) => {
    for (const userId of trip.memberIds) {
      setTripAccess(dependencies, batch, { tripId: id, userId, accessEndReason: 'deleted' });
    }
    if (trip.inviteCode) batch.delete(firestore.doc(`inviteCodes/${trip.inviteCode}`));
    await deleteInvitations(batch, queryTripInvitations(firestore, id));
    enqueueJob(firestore, batch, 'deleteTripContent', { tripId: id });
    if (trip.journeyId && !shouldDeleteAllParts) {
      enqueueJob(firestore, batch, 'refreshInvitations', { journeyId: trip.journeyId });
    }
    const deletions = createFieldDeletions(Object.keys(trip));
    return { ...deletions, isDeleted: true, memberIds: [] };
  });
}

/** Sync states stay: they tell each device what became of its edits. */
export async function deleteTripContent(dependencies, { tripId }) {
  const { firestore } = dependencies;
  await deleteParentMedia(dependencies, { parentPath: `trips/${tripId}` });
  await deleteCollections(firestore.doc(`trips/${tripId}`), 'syncStates');
}

export const deleteTrip = defineCallable({
  access: 'tripOwner',
  schema: z.object({ tripId: idSchema, shouldDeleteAllParts: z.boolean().default(false) }),
  rateLimit: { name: 'deleteTrip', maxCallCount: 300, windowMs: HOUR_MS },
  handle: (dependencies, { input }) => markTripDeleted(dependencies, input.tripId, input),
});
