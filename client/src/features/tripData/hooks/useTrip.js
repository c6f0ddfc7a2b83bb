import { listItineraryDays } from '@roamfold/domain/itinerary';
import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useSession } from '../../../store/SessionProvider';
import { selectTrip } from '../../../sync/selectors';
import { selectTripDocuments } from '../../../sync/tripView';

const NO_DOCUMENTS = Object.freeze({});

function selectTripAvailability(state, tripId) {
  if (selectTrip(state, tripId)) return 'ready';
  return state.sync.caches[tripId]?.isConfirmed ? 'unavailable' : 'loading';
}

/** Keeps the trip live while mounted. Returns "loading", "ready" or "unavailable". */
export function useOpenTrip(tripId) {
  const { engine } = useSession();
  useEffect(() => engine.openTrip(tripId), [engine, tripId]);
  return useSelector((state) => selectTripAvailability(state, tripId));
}

/** Returns the open trip with pending edits applied. It is never null inside a `TripGate`. */
export function useTrip(tripId) {
  return useSelector((state) => selectTrip(state, tripId));
}

/** Returns a collection's documents by id. An unchanged document keeps its identity. */
export function useTripDocuments(tripId, collectionName) {
  return useSelector((state) => selectTripDocuments(state, tripId)[collectionName] ?? NO_DOCUMENTS);
}

/** Returns a collection's documents in no particular order. */
export function useTripRecords(tripId, collectionName) {
  const documents = useTripDocuments(tripId, collectionName);
  return useMemo(() => Object.values(documents), [documents]);
}

/** Returns `[{ id, dayIndex, date, leg, items }]`. */
export function useItineraryDays(tripId) {
  const trip = useTrip(tripId);
  const dayDocuments = useTripDocuments(tripId, 'days');
  return useMemo(() => listItineraryDays(trip, dayDocuments), [trip, dayDocuments]);
}
