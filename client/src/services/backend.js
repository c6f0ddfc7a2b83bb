import { ReasonError } from '@roamfold/domain/errors';
import { httpsCallable } from 'firebase/functions';

const DEFAULT_TIMEOUT_MS = 20_000;
const REASON_BY_CODE = {
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'signed-out',
};

/** Calls Cloud Functions. Every failure is a ReasonError. A timeout does not cancel the call. */
export function createBackend(functions, connectivity) {
  async function callFunction(functionName, data, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
    if (!connectivity.getIsOnline()) {
      throw new ReasonError('offline', `${functionName} was not called: the device is offline`);
    }
    try {
      const response = await httpsCallable(functions, functionName, { timeout: timeoutMs })(data);
      return response.data;
    } catch (error) {
      const { reason, ...details } = error.details ?? {};
      const fallbackReason = REASON_BY_CODE[error.code] ?? 'unreachable';
      throw new ReasonError(reason ?? fallbackReason, error.message, details);
    }
  }

  return {
    callFunction,
    call: (action, input, options) => callFunction('callAction', { action, input }, options),
    pushMutations: (request) => callFunction('pushMutations', request),
  };
}
