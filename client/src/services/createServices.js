import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { createAppleSignIn } from './appleSignIn';
import { appState } from './appState';
import { createAuthService } from './auth';
import { createBackend } from './backend';
import { createConnectivity } from './connectivity';
import { createDatabase } from './database';
import { initializeFirebaseAuth } from './initializeFirebaseAuth';
import { locks } from './locks';
import { openFileDirectory } from './media/fileDirectory';
import { createMediaStore } from './media/mediaStore';
import { createPushGateway } from './pushGateway';

function getCloudEndpoints({ projectId }) {
  return {
    firestoreUrl: 'https://firestore.googleapis.com',
    functionsUrl: `https://us-central1-${projectId}.cloudfunctions.net`,
  };
}

/**
 * Builds the services that `createApp` takes. `onFirebaseInitialized` receives the SDK instances
 * before their first use. `endpoints` are the addresses of requests that bypass the SDK.
 */
export function createServices({
  firebaseConfig,
  appleServiceId,
  supportEmail,
  onFirebaseInitialized,
  endpoints = getCloudEndpoints(firebaseConfig),
  connectivity = createConnectivity(),
}) {
  const firebaseApp = initializeApp(firebaseConfig);
  const auth = initializeFirebaseAuth(firebaseApp);
  const firestore = initializeFirestore(firebaseApp, { ignoreUndefinedProperties: true });
  const functions = getFunctions(firebaseApp);
  onFirebaseInitialized?.({ auth, firestore, functions });
  const backend = createBackend(functions, connectivity);
  const authService = createAuthService(auth);
  const database = createDatabase(firestore, connectivity);
  const { projectId } = firebaseConfig;
  const relayUrl = `${endpoints.functionsUrl}/relayAppleSignIn`;

  return {
    auth: authService,
    appleSignIn: appleServiceId ? createAppleSignIn({ serviceId: appleServiceId, relayUrl }) : null,
    supportEmail,
    database,
    backend,
    pushGateway: createPushGateway({ auth: authService, database }),
    /** Returns the https address that opens the app at `path`, such as `/join/CODE`. */
    getShareUrl: (path) => `${endpoints.functionsUrl}/openLink${path}`,
    mediaStore: createMediaStore({ auth, backend, connectivity, endpoints, projectId }),
    openFileDirectory,
    storage: AsyncStorage,
    connectivity,
    appState,
    locks,
  };
}
