import { ReasonError } from '@roamfold/domain/errors';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

const POSITION_TIMEOUT_MS = 20_000;

/** Asks for permission if needed, and resolves to `{ lat, lng }`. */
export async function getCurrentPosition() {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) throw new ReasonError('location-denied', 'location permission was not granted');
  const { coords } = await new Promise((resolve, reject) => {
    const error = new ReasonError('timeout', `no position within ${POSITION_TIMEOUT_MS} ms`);
    const timer = setTimeout(reject, POSITION_TIMEOUT_MS, error);
    // High accuracy uses satellites, which work where there is no signal.
    getCurrentPositionAsync({ accuracy: Accuracy.High })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
  return { lat: coords.latitude, lng: coords.longitude };
}
