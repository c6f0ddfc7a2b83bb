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

/** Resolves to the snapshots of the unanswered invitations to any of a journey's `parts`. */
export async function readJourneyInvitations(firestore, parts) {
  const results = await Promise.all(
    parts.map(({ id }) => queryTripInvitations(firestore, id).get()),
  );
  return results.flatMap(({ docs }) => docs);
}

/** What someone who is invited sees before joining. They join all of a journey's `parts`. */
export function createTripPreview(parts) {
  const [{ title, startDate, legs }] = parts;
  const { endDate } = parts.at(-1);
  return { title, startDate, endDate, destinationName: legs[0].destinationName };
}
