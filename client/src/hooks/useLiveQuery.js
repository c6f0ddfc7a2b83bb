import { useEffect, useState } from 'react';
import { listenWithRetry } from '../sync/listenWithRetry';
import { systemClock } from '../sync/scope';
import { useServices } from './useServices';

/**
 * Listens to a database query outside a trip's content. Returns `{ documents, receivedAt }`, with
 * null documents until the server first answers. While a changed query loads, the result stays.
 */
export function useLiveResult(query) {
  const { database } = useServices();
  const [result, setResult] = useState({ documents: null, receivedAt: 0 });
  const serializedQuery = JSON.stringify(query);
  useEffect(() => {
    const startListener = (observer) =>
      database.listenToQuery(JSON.parse(serializedQuery), observer);
    const onData = (documents) => setResult({ documents, receivedAt: systemClock.getNow() });
    return listenWithRetry(systemClock, startListener, { onData });
  }, [database, serializedQuery]);
  return result;
}

export function useLiveQuery(query) {
  return useLiveResult(query).documents;
}
