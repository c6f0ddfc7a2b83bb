import { ReasonError } from '@roamfold/domain/errors';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { awaitWithTimeout } from './awaitWithTimeout';

const POSITION_TIMEOUT_MS = 20_000;

/** Asks for permission if needed, and resolves to `{ lat, lng }`. */
export async function getCurrentPosition() {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) throw new ReasonError('location-denied', 'location permission was not granted');
  // High accuracy uses satellites, which work where there is no signal.
  const request = getCurrentPositionAsync({ accuracy: Accuracy.High });
  const { coords } = await awaitWithTimeout(request, POSITION_TIMEOUT_MS, 'position request');
  return { lat: coords.latitude, lng: coords.longitude };
}
