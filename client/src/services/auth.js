import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { awaitAuthRequest } from './authRequest';

/** A password reset must not reveal whether an address has an account. */
function ignoreUnknownUser(error) {
  if (error.code !== 'auth/user-not-found') throw error;
}

/** Firebase Authentication. Every failure is a ReasonError. */
export function createAuthService(firebaseAuth) {
  return {
    /** Calls `listener` with `{ userId, email }` or null: once restored, then on every change. */
    subscribe: (listener) =>
      onAuthStateChanged(firebaseAuth, (user) =>
        listener(user && { userId: user.uid, email: user.email }),
      ),
    signIn: (email, password) =>
      awaitAuthRequest(signInWithEmailAndPassword(firebaseAuth, email, password)),
    signUp: (email, password) =>
      awaitAuthRequest(createUserWithEmailAndPassword(firebaseAuth, email, password)),
    sendPasswordReset: (email) =>
      awaitAuthRequest(sendPasswordResetEmail(firebaseAuth, email).catch(ignoreUnknownUser)),
    signOut: () => awaitAuthRequest(signOut(firebaseAuth)),
  };
}
