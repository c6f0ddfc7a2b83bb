import { assertCondition } from '@roamfold/domain/errors';
import { unpackDocument } from '@roamfold/domain/records';
import { readSnapshots } from '../platform/lookups.js';
import { readJourneyParts } from '../trips/changeTrip.js';

async function readRecords(query) {
  return (await query.get()).docs.map((snapshot) => ({
    ...unpackDocument(snapshot.data()),
    id: snapshot.id,
  }));
}

/** Loads what a tip is built from: the journey's parts, the chosen entries and the codes. */
export async function loadTipSource({ firestore }, { userId, draft: { tripId, highlights } }) {
  const snapshots = await readJourneyParts(firestore, tripId);
  const parts = snapshots.map((snapshot) => snapshot.data());
  assertCondition(
    parts.every(({ memberIds }) => memberIds.includes(userId)),
    'not-a-member',
    `user ${userId} is not a member of trip ${tripId}`,
  );
  const tripIds = parts.map(({ id }) => id);
  const entryPaths = highlights
    .filter((locator) => tripIds.includes(locator.tripId))
    .map((locator) => `trips/${locator.tripId}/journalEntries/${locator.id}`);
  const [entrySnapshots, ...bookingLists] = await Promise.all([
    readSnapshots(firestore, entryPaths),
    ...snapshots.map(({ ref }) =>
      readRecords(ref.collection('bookings').select('confirmationCode')),
    ),
  ]);
  const entries = entrySnapshots
    .filter(({ exists }) => exists)
    .map((snapshot) => ({ ...snapshot.data(), tripId: snapshot.ref.parent.parent.id }));
  return { parts, entries, bookings: bookingLists.flat(), sourceIds: tripIds, coverKeys: [] };
}

export async function loadStorySource(dependencies, call) {
  const source = await loadTipSource(dependencies, call);
  const readDays = async ({ id }) => {
    const days = await readRecords(dependencies.firestore.collection(`trips/${id}/days`));
    return Object.fromEntries(days.map((day) => [day.id, day]));
  };
  return {
    ...source,
    dayDocuments: await Promise.all(source.parts.map(readDays)),
    coverKeys: source.parts.flatMap(({ coverKey }) => coverKey ?? []),
  };
}
