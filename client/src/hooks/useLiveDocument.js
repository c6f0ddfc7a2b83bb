import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/**
 * Listens to `path`, unless that is null. `data` is undefined until the server answers, and null
 * for no document.
 */
export function useLiveDocument(path) {
  const { database } = useServices();
  const [state, setState] = useState({});
  useEffect(() => {
    if (path === null) return undefined;
    return database.listenToDocument(path, {
      onData: (data) => setState({ path, data }),
      onError: (error) => setState({ path, error }),
    });
  }, [database, path]);
  return state.path === path ? state : {};
}
