import { useEffect, useState } from 'react';
import { listenWithRetry } from '../sync/listenWithRetry';
import { systemClock } from '../sync/scope';
import { useServices } from './useServices';

/**
 * Listens to a database query outside a trip's content. Returns its documents, or null until the
 * server first answers. While a changed query loads, the previous documents stay.
 */
export function useLiveQuery(query) {
  const { database } = useServices();
  const [documents, setDocuments] = useState(null);
  const serializedQuery = JSON.stringify(query);
  useEffect(() => {
    const startListener = (observer) =>
      database.listenToQuery(JSON.parse(serializedQuery), observer);
    return listenWithRetry(systemClock, startListener, { onData: setDocuments });
  }, [database, serializedQuery]);
  return documents;
}
