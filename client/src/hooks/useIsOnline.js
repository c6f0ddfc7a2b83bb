import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

export function useIsOnline() {
  const { connectivity } = useServices();
  return useSyncExternalStore(connectivity.subscribe, connectivity.getIsOnline);
}
