import { useEffect, useState } from 'react';
import { useServices } from './useServices';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the current Date, refreshed every minute and on returning to the foreground. */
export function useNow() {
  const { appState } = useServices();
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const refreshNow = () => setNow(new Date());
    const timer = setInterval(refreshNow, REFRESH_INTERVAL_MS);
    const unsubscribe = appState.subscribe(refreshNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appState]);
  return now;
}
