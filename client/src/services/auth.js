import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth';
import { awaitAuthRequest } from './authRequest';

/** A password reset must not reveal whether an address has an account. */
function ignoreUnknownUser(error) {
  if (error.code !== 'auth/user-not-found') throw error;
}

const APPLE_REASONS = { 'wrong-credentials': 'apple-failed' };

function createAppleCredential({ idToken, rawNonce }) {
  return new OAuthProvider('apple.com').credential({ idToken, rawNonce });
}

function describeUser({ uid, email, providerData }) {
  return { userId: uid, email, providerIds: providerData.map(({ providerId }) => providerId) };
}

/** Firebase Authentication. Every failure is a ReasonError. */
export function createAuthService(firebaseAuth) {
  const submitCredential = (credential, reasonOverrides) =>
    awaitAuthRequest(
      reauthenticateWithCredential(firebaseAuth.currentUser, credential),
      reasonOverrides,
    );
  return {
    /** Emits `{ userId, email, providerIds }` or null: once restored, then on every change. */
    subscribe: (listener) =>
      onAuthStateChanged(firebaseAuth, (user) => listener(user && describeUser(user))),
    signIn: (email, password) =>
      awaitAuthRequest(signInWithEmailAndPassword(firebaseAuth, email, password)),
    signUp: (email, password) =>
      awaitAuthRequest(createUserWithEmailAndPassword(firebaseAuth, email, password)),
    sendPasswordReset: (email) =>
      awaitAuthRequest(sendPasswordResetEmail(firebaseAuth, email).catch(ignoreUnknownUser)),
    signInWithApple: (credential) =>
      awaitAuthRequest(
        signInWithCredential(firebaseAuth, createAppleCredential(credential)),
        APPLE_REASONS,
      ),
    reauthenticate: (password) =>
      submitCredential(EmailAuthProvider.credential(firebaseAuth.currentUser.email, password), {
        'wrong-credentials': 'wrong-password',
      }),
    reauthenticateWithApple: (credential) =>
      submitCredential(createAppleCredential(credential), APPLE_REASONS),
    changePassword: (password) =>
      awaitAuthRequest(updatePassword(firebaseAuth.currentUser, password)),
    signOut: () => awaitAuthRequest(signOut(firebaseAuth)),
  };
}
