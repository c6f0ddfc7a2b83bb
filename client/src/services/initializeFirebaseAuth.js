import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';

export function initializeFirebaseAuth(firebaseApp) {
  return initializeAuth(firebaseApp, { persistence: getReactNativePersistence(AsyncStorage) });
}
