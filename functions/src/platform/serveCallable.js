import { ReasonError } from '@roamfold/domain/errors';
import { HttpsError, onCall } from 'firebase-functions/https';
import { getDependencies } from './dependencies.js';

const STATUS_BY_REASON = {
  'signed-out': 'unauthenticated',
  'account-deleted': 'permission-denied',
  'account-suspended': 'permission-denied',
  'not-a-member': 'permission-denied',
  'owner-only': 'permission-denied',
  'invalid-input': 'invalid-argument',
  'rate-limited': 'resource-exhausted',
};

/** Exposes a callable as a Cloud Function. Reason codes travel in the error's details. */
export function serveCallable(runCallable, functionOptions = {}) {
  return onCall(functionOptions, async (request) => {
    try {
      return await runCallable(getDependencies(), request);
    } catch (error) {
      if (!(error instanceof ReasonError)) throw error;
      const { reason, message, details } = error;
      const status = STATUS_BY_REASON[reason] ?? 'failed-precondition';
      throw new HttpsError(status, message, { ...details, reason });
    }
  });
}
