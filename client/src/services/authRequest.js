import { ReasonError } from '@roamfold/domain/errors';
import { awaitWithTimeout } from './awaitWithTimeout';

export const AUTH_TIMEOUT_MS = 15_000;

const REASON_BY_CODE = {
  'auth/invalid-credential': 'wrong-credentials',
  'auth/wrong-password': 'wrong-credentials',
  'auth/user-not-found': 'wrong-credentials',
  'auth/invalid-email': 'invalid-email',
  'auth/email-already-in-use': 'email-taken',
  'auth/weak-password': 'weak-password',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/user-disabled': 'account-disabled',
  'auth/user-mismatch': 'apple-mismatch',
  'auth/account-exists-with-different-credential': 'email-taken',
  'auth/too-many-requests': 'auth-rate-limited',
  'auth/network-request-failed': 'auth-unreachable',
};

/** Settles as the Firebase Auth `request` does, with ReasonErrors and a timeout. */
export function awaitAuthRequest(request, reasonOverrides = {}) {
  function throwReasonError({ code, message }) {
    const reason = REASON_BY_CODE[code] ?? code;
    throw new ReasonError(reasonOverrides[reason] ?? reason, message);
  }
  return awaitWithTimeout(request.catch(throwReasonError), AUTH_TIMEOUT_MS, 'auth request');
}
