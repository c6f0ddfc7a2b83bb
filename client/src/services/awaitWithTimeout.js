import { ReasonError } from '@roamfold/domain/errors';

/** Settles as `promise` does, or rejects with the reason `timeout`. The work is not cancelled. */
export function awaitWithTimeout(promise, timeoutMs, operationName) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new ReasonError('timeout', `${operationName} exceeded ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
