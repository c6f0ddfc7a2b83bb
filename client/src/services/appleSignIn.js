import { APPLE_RETURN_PATH } from '@roamfold/domain/appleSignIn';
import { Platform } from 'react-native';

const loadAuthSession = () => import('./appleAuthSession');

/** `requestCredential()` resolves to `{ idToken, rawNonce, authorizationCode }`, or null if cancelled. */
export function createAppleSignIn(configuration) {
  // On the web the relay sends Apple's popup to this app, which hands the answer to its opener.
  if (Platform.OS === 'web' && location.pathname === `/${APPLE_RETURN_PATH}`) {
    loadAuthSession().then((session) => session.completeAppleSession());
  }
  return {
    requestCredential: async () => (await loadAuthSession()).requestAppleCredential(configuration),
  };
}
