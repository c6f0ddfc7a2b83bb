import { ReasonError } from '@roamfold/domain/errors';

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
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new ReasonError('timeout', `auth request exceeded ${AUTH_TIMEOUT_MS} ms`)),
      AUTH_TIMEOUT_MS,
    );
    request
      .then(resolve, ({ code, message }) => {
        const reason = REASON_BY_CODE[code] ?? code;
        reject(new ReasonError(reasonOverrides[reason] ?? reason, message));
      })
      .finally(() => clearTimeout(timer));
  });
}
