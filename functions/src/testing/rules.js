import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

let environment;

beforeAll(async () => {
  // The SDK logs each denied write, and these tests deny on purpose.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({});
});

afterAll(() => environment.cleanup());

/** Returns the client SDK's Firestore under the security rules, as `user` or signed out. */
export function getClientFirestore(user) {
  const context = user
    ? environment.authenticatedContext(user.id)
    : environment.unauthenticatedContext();
  return context.firestore();
}
