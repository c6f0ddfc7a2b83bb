import { loadPlaceIndex } from '@roamfold/domain/places';
import { createResourceHook } from '../../hooks/createResourceHook';

const usePlaceResource = createResourceHook(loadPlaceIndex);

/** Returns `{ placeIndex, error, retry }`. `placeIndex` is null until the data has loaded. */
export function usePlaceIndex({ isEnabled = true } = {}) {
  const { value, error, retry } = usePlaceResource(isEnabled ? 'placeIndex' : null);
  return { placeIndex: value, error, retry };
}
