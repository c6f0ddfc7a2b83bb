import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectQueueSummary } from '../../../sync/selectors';
import { indexById } from '../../../sync/sourceGroup';
import { useOpenParts, usePartRecords } from '../../journeys/hooks/useJourneyParts';
import { usePartQueries } from '../../journeys/hooks/usePartQueries';

/** The device may hold only a page of the journal, so every shared entry comes from the server. */
const createEntryQuery = (tripId) => ({ path: `trips/${tripId}/journalEntries` });

/** Returns the live `source` of `buildPublication` with `hasUnsentEdits`, or null while it loads. */
export function useTripSource(parts) {
  const isLoaded = useOpenParts(parts);
  const dayLists = usePartRecords(parts, 'days');
  const bookingLists = usePartRecords(parts, 'bookings');
  const entries = usePartQueries(parts, createEntryQuery);
  const hasUnsentEdits = useSelector((state) =>
    parts.some(({ id }) => selectQueueSummary(state, id).pendingCount > 0),
  );
  return useMemo(() => {
    if (!isLoaded || !entries) return null;
    const dayDocuments = dayLists.map(indexById);
    return { parts, dayDocuments, entries, bookings: bookingLists.flat(), hasUnsentEdits };
  }, [isLoaded, parts, dayLists, bookingLists, entries, hasUnsentEdits]);
}
