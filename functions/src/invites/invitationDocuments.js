export function getInvitationReference(firestore, tripId, recipientId) {
  return firestore.doc(`invitations/${tripId}_${recipientId}`);
}

export function queryTripInvitations(firestore, tripId) {
  return firestore.collection('invitations').where('tripId', '==', tripId);
}

/** Adds the deletion of every invitation that `query` matches to `batch`. */
export async function deleteInvitations(batch, query) {
  (await query.get()).docs.forEach(({ ref }) => batch.delete(ref));
}

/** What someone who is invited sees of a trip before joining. */
export function createTripPreview({ title, startDate, endDate, legs }) {
  return { title, startDate, endDate, destinationName: legs[0].destinationName };
}
