import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { useSession } from '../store/SessionProvider';

/** Like `useState`, for JSON that this user keeps on this device. Null means no value. */
export function useDeviceValue(key) {
  const { deviceValues } = useSession();
  const value = useSelector((state) => state.deviceValues[key] ?? null);
  const setValue = useCallback((next) => deviceValues.setValue(key, next), [deviceValues, key]);
  return [value, setValue];
}
