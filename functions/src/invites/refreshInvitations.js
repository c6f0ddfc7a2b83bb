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
    const parts = await readParts(firestore, journeyId);
    for (const { ref, updateTime } of await readJourneyInvitations(firestore, parts)) {
      await ref.update({ tripPreview: createTripPreview(parts) }, { lastUpdateTime: updateTime });
    }
  });
}
