import { createConnectivity } from '@roamfold/client/src/services/connectivity';
import { createServices } from '@roamfold/client/src/services/createServices';
import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';
import { firebaseConfig, getPorts } from '../stackConfig';
import { fakeAppleSignIn } from './fakeAppleSignIn';
import { createSwitchableMediaStore } from './fakeMediaStore';
import { createFakePushGateway } from './fakePushGateway';
import { createSwitchableConnectivity } from './switchableConnectivity';

/** The emulators run on the machine that served the bundle. */
const serverAddress = Platform.OS === 'web' ? location.host : Constants.expoConfig.hostUri;
const [host, appPort] = serverAddress.split(':');
const ports = getPorts(Number(appPort));

function connectEmulators({ auth, firestore, functions }) {
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
}

export function createDevServices() {
  const services = createServices({
    firebaseConfig,
    supportEmail: 'support@example.com',
    onFirebaseInitialized: connectEmulators,
    endpoints: {
      firestoreUrl: `http://${host}:${ports.firestore}`,
      functionsUrl: `http://${host}:${ports.functions}/${firebaseConfig.projectId}/us-central1`,
    },
    connectivity: createSwitchableConnectivity(createConnectivity()),
  });
  return {
    ...services,
    appleSignIn: fakeAppleSignIn,
    pushGateway: createFakePushGateway(services.pushGateway),
    mediaStore: createSwitchableMediaStore(services.mediaStore),
  };
}
