import { assertCondition } from '@roamfold/domain/errors';
import { getSnapshotChunkId } from '@roamfold/domain/publishing';
import { readSnapshots } from '../platform/paging.js';

const RECENT_TRIP_COUNT = 20;

export function listChunkPaths({ id, revision, chunkCount }) {
  return Array.from(
    { length: chunkCount },
    (_, index) => `templates/${id}/snapshotChunks/${getSnapshotChunkId(revision, index)}`,
  );
}

/** Resolves to the body of the `templates` document `template`. */
export async function readTemplateSections({ firestore }, template) {
  const chunks = await readSnapshots(firestore, listChunkPaths(template));
  assertCondition(
    chunks.every(({ exists }) => exists),
    'template-changed',
    `revision ${template.revision} of template ${template.id} was replaced`,
  );
  return chunks.flatMap((chunk) => chunk.get('sections'));
}

/** A deleted template and someone else's fail alike. */
export function assertTemplateOwner(snapshot, userId) {
  assertCondition(
    snapshot.get('ownerId') === userId,
    'template-unavailable',
    `template ${snapshot.id} does not exist or is not owned by user ${userId}`,
  );
}

async function readCodes(tripSnapshots) {
  const results = await Promise.all(
    tripSnapshots.map(({ ref }) => ref.collection('bookings').select('confirmationCode').get()),
  );
  return results.flatMap(({ docs }) =>
    docs.flatMap((booking) => booking.get('confirmationCode') ?? []),
  );
}

/**
 * Resolves to the `bookings` whose codes a template must not hold, and its server-only `record`,
 * which keeps the source journey's codes for when the trip is gone. Only trips that `userId` is
 * still a member of are read, so redaction never reveals a code that they could not see.
 */
export async function readTemplateCodes({ firestore }, { userId, templateId, sourceTripId }) {
  const [stored, { docs: trips }] = await Promise.all([
    firestore.doc(`templateSources/${templateId}`).get(),
    firestore
      .collection('trips')
      .where('memberIds', 'array-contains', userId)
      .select('journeyId', 'endDate')
      .get(),
  ]);
  const tripId = stored.get('tripId') ?? sourceTripId ?? null;
  const journeyId = trips.find(({ id }) => id === tripId)?.get('journeyId');
  const isSource = (trip) =>
    trip.id === tripId || (journeyId && trip.get('journeyId') === journeyId);
  const recentTrips = trips
    .filter((trip) => !isSource(trip))
    .sort((first, second) => second.get('endDate').localeCompare(first.get('endDate')))
    .slice(0, RECENT_TRIP_COUNT);
  const [sourceCodes, recentCodes] = await Promise.all(
    [trips.filter(isSource), recentTrips].map(readCodes),
  );
  const codes = [...new Set([...(stored.get('codes') ?? []), ...sourceCodes])];
  return {
    record: { tripId, codes },
    bookings: [...codes, ...recentCodes].map((confirmationCode) => ({ confirmationCode })),
  };
}

/** The `loadSource` of a template's post. */
export async function loadTemplateSource(dependencies, { userId, draft: { templateId } }) {
  const snapshot = await dependencies.firestore.doc(`templates/${templateId}`).get();
  assertTemplateOwner(snapshot, userId);
  const [sections, { bookings }] = await Promise.all([
    readTemplateSections(dependencies, snapshot.data()),
    readTemplateCodes(dependencies, { userId, templateId }),
  ]);
  const template = { ...snapshot.data(), sections };
  return { template, bookings, entries: [], coverKeys: [], sourceIds: [templateId] };
}
