import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { listenWithRetry } from '../../sync/listenWithRetry';
import { systemClock } from '../../sync/scope';
import { selectQueueSummary } from '../../sync/selectors';
import { useOpenParts, usePartRecords } from '../journeys/useJourneyParts';

/** The device holds only a page of the journal, so every shared entry comes from the server. */
function useJourneyEntries(parts) {
  const { database } = useServices();
  const [entriesByTripId, setEntriesByTripId] = useState({});
  const joinedTripIds = parts.map(({ id }) => id).join();

  useEffect(() => {
    const unsubscribers = joinedTripIds.split(',').map((tripId) => {
      const query = { path: `trips/${tripId}/journalEntries` };
      return listenWithRetry(systemClock, (observer) => database.listenToQuery(query, observer), {
        onData(documents) {
          const entries = documents.map((entry) => ({ ...entry, tripId }));
          setEntriesByTripId((previous) => ({ ...previous, [tripId]: entries }));
        },
      });
    });
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [database, joinedTripIds]);

  return useMemo(() => {
    const entryLists = joinedTripIds.split(',').map((tripId) => entriesByTripId[tripId]);
    return entryLists.every(Boolean) ? entryLists.flat() : null;
  }, [entriesByTripId, joinedTripIds]);
}

/** Returns the live `source` of `buildPublication` with `hasUnsentEdits`, or null while it loads. */
export function useTripSource(parts) {
  const isLoaded = useOpenParts(parts);
  const dayLists = usePartRecords(parts, 'days');
  const bookingLists = usePartRecords(parts, 'bookings');
  const entries = useJourneyEntries(parts);
  const hasUnsentEdits = useSelector((state) =>
    parts.some(({ id }) => selectQueueSummary(state, id).pendingCount > 0),
  );
  return useMemo(() => {
    if (!isLoaded || !entries) return null;
    const dayDocuments = dayLists.map((days) =>
      Object.fromEntries(days.map((day) => [day.id, day])),
    );
    return { parts, dayDocuments, entries, bookings: bookingLists.flat(), hasUnsentEdits };
  }, [isLoaded, parts, dayLists, bookingLists, entries, hasUnsentEdits]);
}
