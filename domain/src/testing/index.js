import { listItineraryDays } from '../itinerary/index.js';
import { applyMutation, getMutationId } from '../mutations/index.js';
import { createDocumentOverlay } from '../records/index.js';

export const LISBON_LEG = {
  destinationName: 'Lisbon',
  lat: 38.72,
  lng: -9.14,
  timezone: 'Europe/Lisbon',
  countryCode: 'PT',
};

export function createTripArguments({ dayCount = 5, ...overrides } = {}) {
  return {
    title: 'Lisbon',
    startDate: '2027-06-01',
    type: 'group',
    legs: [{ ...LISBON_LEG, dayCount }],
    ...overrides,
  };
}

/** An in-memory trip of `memberIds`, whose first member owns it and is the default author. */
export function createTestTrip({ memberIds = ['ana', 'ben', 'cleo'], ...tripOptions } = {}) {
  const documents = createDocumentOverlay(() => null);
  const tripId = 'trip';
  let sequence = 0;

  /** Returns the mutation's id, which is also its activity entry's. */
  function runMutation(name, args, { userId = memberIds[0], updatedAt } = {}) {
    sequence += 1;
    const now = sequence * 1000;
    const mutation = { clientId: userId, sequence, name, args, updatedAt: updatedAt ?? now };
    applyMutation(documents, mutation, { tripId, userId, now, isAuthoritative: true });
    return getMutationId(mutation);
  }

  const getTrip = () => documents.get('trips', tripId);
  const listDocuments = (collectionName) =>
    documents
      .listWrites()
      .filter(({ collection, document }) => collection === collectionName && document)
      .map(({ document }) => document);
  const listDays = () =>
    listItineraryDays(
      getTrip(),
      Object.fromEntries(listDocuments('days').map((day) => [day.id, day])),
    );

  runMutation('createTrip', createTripArguments(tripOptions));
  documents.set('trips', tripId, { ...getTrip(), memberIds });
  return { documents, runMutation, getTrip, listDocuments, listDays };
}

/** Returns the reason code that `runOperation` throws, or null. */
export function getThrownReason(runOperation) {
  try {
    runOperation();
    return null;
  } catch (error) {
    if (!error.reason) throw error;
    return error.reason;
  }
}
