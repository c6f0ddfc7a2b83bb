/** A `demo-` project id makes the Firebase CLI and SDKs work without an account or a network. */
export const PROJECT_ID = 'demo-roamfold';

export const firebaseConfig = { projectId: PROJECT_ID, apiKey: 'demo-key', appId: 'demo-app' };

const PORT_NAMES = [
  'app',
  'auth',
  'firestore',
  'functions',
  'firestoreWebsocket',
  'hub',
  'logging',
  'eventarc',
  'tasks',
  'fakeAi',
];

/**
 * A stack's ports are consecutive, so the dev entry derives the emulators' ports at run time from
 * the port that served it, and one bundle works with every stack.
 */
export function getPorts(appPort) {
  return Object.fromEntries(PORT_NAMES.map((name, index) => [name, appPort + index]));
}
