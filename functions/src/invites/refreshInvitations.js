import { retryOnContention } from '../platform/contention.js';
import { createTripPreview, readJourneyInvitations } from './invitationDocuments.js';

/** An ordinary trip's id serves as its `journeyId`. Deleted parts are left out. */
async function readParts(firestore, journeyId) {
  const { docs } = await firestore.collection('trips').where('journeyId', '==', journeyId).get();
  return (docs.length > 0 ? docs : [await firestore.doc(`trips/${journeyId}`).get()])
    .map((snapshot) => snapshot.data())
    .filter(({ isDeleted }) => !isDeleted)
    .sort((first, second) => first.partIndex - second.partIndex);
}

/** A job that gives a journey's unanswered invitations its current title and dates. */
export function refreshInvitations({ firestore }, { journeyId }) {
  return retryOnContention(async () => {
    const invitations = await readJourneyInvitations(
      firestore,
      await readParts(firestore, journeyId),
    );
    if (invitations.length === 0) return;
    // Read after the invitations, so that an overlapping job with newer parts fails a precondition.
    const parts = await readParts(firestore, journeyId);
    if (parts.length === 0) return;
    for (const { ref, updateTime } of invitations) {
      await ref.update({ tripPreview: createTripPreview(parts) }, { lastUpdateTime: updateTime });
    }
  });
}
