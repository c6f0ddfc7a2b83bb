import { browserLocalPersistence, initializeAuth } from 'firebase/auth';

export function initializeFirebaseAuth(firebaseApp) {
  return initializeAuth(firebaseApp, { persistence: browserLocalPersistence });
}
