import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { appState } from './appState';
import { createAuthService } from './auth';
import { createBackend } from './backend';
import { createConnectivity } from './connectivity';
import { createDatabase } from './database';
import { initializeFirebaseAuth } from './initializeFirebaseAuth';
import { locks } from './locks';

/**
 * Builds the services that `createApp` takes. `onFirebaseInitialized` receives the SDK instances
 * before their first use.
 */
export function createServices({
  firebaseConfig,
  onFirebaseInitialized,
  connectivity = createConnectivity(),
}) {
  const firebaseApp = initializeApp(firebaseConfig);
  const auth = initializeFirebaseAuth(firebaseApp);
  const firestore = initializeFirestore(firebaseApp, { ignoreUndefinedProperties: true });
  const functions = getFunctions(firebaseApp);
  onFirebaseInitialized?.({ auth, firestore, functions });

  return {
    auth: createAuthService(auth),
    database: createDatabase(firestore, connectivity),
    backend: createBackend(functions, connectivity),
    storage: AsyncStorage,
    connectivity,
    appState,
    locks,
  };
}
