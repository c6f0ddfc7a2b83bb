import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** Listens to `path`. `data` is undefined until the server answers, and null for no document. */
export function useLiveDocument(path) {
  const { database } = useServices();
  const [state, setState] = useState({});
  useEffect(
    () =>
      database.listenToDocument(path, {
        onData: (data) => setState({ path, data }),
        onError: (error) => setState({ path, error }),
      }),
    [database, path],
  );
  return state.path === path ? state : {};
}
