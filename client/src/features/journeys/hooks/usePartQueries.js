import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import { listenWithRetry } from '../../../sync/listenWithRetry';
import { systemClock } from '../../../sync/scope';

/**
 * Listens to `createQuery(tripId)`, a stable function, for each of `parts`. Returns all their
 * documents, each with its `tripId`, or null until every query has answered.
 */
export function usePartQueries(parts, createQuery) {
  const { database } = useServices();
  const [documentsByTripId, setDocumentsByTripId] = useState({});
  const joinedTripIds = parts.map(({ id }) => id).join();

  useEffect(() => {
    const unsubscribers = joinedTripIds.split(',').map((tripId) => {
      const startListener = (observer) => database.listenToQuery(createQuery(tripId), observer);
      return listenWithRetry(systemClock, startListener, {
        onData(documents) {
          const partDocuments = documents.map((document) => ({ ...document, tripId }));
          setDocumentsByTripId((previous) => ({ ...previous, [tripId]: partDocuments }));
        },
      });
    });
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [database, joinedTripIds, createQuery]);

  return useMemo(() => {
    const documentLists = joinedTripIds.split(',').map((tripId) => documentsByTripId[tripId]);
    return documentLists.every(Boolean) ? documentLists.flat() : null;
  }, [documentsByTripId, joinedTripIds]);
}
