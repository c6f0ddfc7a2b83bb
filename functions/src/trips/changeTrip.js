import { assertCondition } from '@roamfold/domain/errors';
import { retryOnContention } from '../platform/contention.js';

async function readLiveTrip(firestore, tripId) {
  const snapshot = await firestore.doc(`trips/${tripId}`).get();
  const isLive = snapshot.exists && !snapshot.get('isDeleted');
  assertCondition(isLive, 'trip-deleted', `trip ${tripId} does not exist`);
  return snapshot;
}

/** Returns the snapshots of the live parts of the trip's journey in order, or of the trip alone. */
export async function readJourneyParts(firestore, tripId) {
  const snapshot = await readLiveTrip(firestore, tripId);
  const journeyId = snapshot.get('journeyId');
  if (!journeyId) return [snapshot];
  const { docs } = await firestore.collection('trips').where('journeyId', '==', journeyId).get();
  return docs.sort((first, second) => first.get('partIndex') - second.get('partIndex'));
}

async function commitChanges(firestore, snapshots, buildChange) {
  const batch = firestore.batch();
  const trips = snapshots.map((snapshot) => snapshot.data());
  let hasChange = false;
  for (const [index, { ref, updateTime }] of snapshots.entries()) {
    const fields = await buildChange(batch, trips[index], trips);
    if (fields) batch.update(ref, fields, { lastUpdateTime: updateTime });
    hasChange ||= Boolean(fields);
  }
  if (hasChange) await batch.commit();
}

/**
 * Commits a server-side change to a live trip atomically. `buildChange(batch, trip)` adds its other
 * writes to `batch` and returns the trip fields to update, or null to change nothing. It runs again
 * when the trip changed in the meantime.
 */
export function changeTrip({ firestore }, tripId, buildChange) {
  return retryOnContention(async () =>
    commitChanges(firestore, [await readLiveTrip(firestore, tripId)], buildChange),
  );
}

/**
 * As `changeTrip`, but calls `buildChange(batch, part, parts)` for every part of the trip's journey
 * and commits them together. All parts have the same members and owner.
 */
export function changeJourney({ firestore }, tripId, buildChange) {
  return retryOnContention(async () =>
    commitChanges(firestore, await readJourneyParts(firestore, tripId), buildChange),
  );
}
