import { useEffect, useState } from 'react';

/**
 * Returns `useResource(key)`, which yields `{ value, error, retry }` for `loadResource(key)`.
 * Loaded values are kept for the life of the app, so later mounts get them on their first render.
 * A null `key` loads nothing.
 */
export function createResourceHook(loadResource) {
  const valuesByKey = new Map();

  return function useResource(key) {
    const [outcome, setOutcome] = useState({});
    const value = valuesByKey.get(key) ?? null;
    const error = outcome.key === key ? outcome.error : undefined;
    const shouldLoad = key !== null && !value && !error;

    useEffect(() => {
      if (!shouldLoad) return;
      loadResource(key).then(
        (loadedValue) => {
          valuesByKey.set(key, loadedValue);
          setOutcome({ key });
        },
        (loadError) => setOutcome({ key, error: loadError }),
      );
    }, [key, shouldLoad]);

    return { value, error: value ? undefined : error, retry: () => setOutcome({}) };
  };
}
