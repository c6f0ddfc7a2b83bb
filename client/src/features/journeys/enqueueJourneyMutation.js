import { ReasonError } from '@roamfold/domain/errors';
import { listJourneyParts, listPartMutations } from '@roamfold/domain/journeys';
import { selectTrip, selectTrips } from '../../sync/selectors';

const PART_LOAD_TIMEOUT_MS = 5000;

function waitForParts(store, parts) {
  const hasAllParts = () => parts.every(({ id }) => selectTrip(store.getState(), id));
  if (hasAllParts()) return Promise.resolve();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      unsubscribe();
      reject(new ReasonError('journey-part-unavailable'));
    }, PART_LOAD_TIMEOUT_MS);
    const unsubscribe = store.subscribe(() => {
      if (!hasAllParts()) return;
      clearTimeout(timer);
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Enqueues a `mutation` of the trip document, then those that keep the dates and title of its
 * journey's other parts consistent with the result. Resolves to the first one's id.
 */
export async function enqueueJourneyMutation({ engine, store }, tripId, mutation) {
  const trips = selectTrips(store.getState());
  const trip = trips.find(({ id }) => id === tripId) ?? { id: tripId };
  const listedParts = listJourneyParts(trip, trips);
  const closers = listedParts.map(({ id }) => engine.openTrip(id));
  try {
    await waitForParts(store, listedParts);
    const parts = listedParts.map(({ id }) => selectTrip(store.getState(), id));
    const mutationId = engine.enqueueMutation(tripId, mutation);
    for (const partMutation of listPartMutations(parts, selectTrip(store.getState(), tripId))) {
      engine.enqueueMutation(partMutation.tripId, partMutation);
    }
    return mutationId;
  } finally {
    closers.forEach((closeTrip) => closeTrip());
  }
}

export function undoJourneyMutation(session, tripId, activityId) {
  return enqueueJourneyMutation(session, tripId, { name: 'undoActivity', args: { activityId } });
}
