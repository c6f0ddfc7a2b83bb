import { getRandomBytes } from 'expo-crypto';
import uuid from 'react-native-uuid';

/** Returns a UUID from the platform's secure generator; the library's default is Math.random. */
export function createId() {
  return uuid.v4({ random: Array.from(getRandomBytes(16)) });
}
