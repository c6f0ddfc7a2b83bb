import { setTimeout as waitForDelay } from 'node:timers/promises';
import { GrpcStatus } from 'firebase-admin/firestore';

const MAX_ATTEMPT_COUNT = 40;
const BASE_RETRY_DELAY_MS = 10;
const MAX_RETRY_DELAY_MS = 500;
const CONTENTION_CODES = new Set([
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
]);

/** Reruns `runAttempt` with jittered backoff while its write preconditions fail. */
export async function retryOnContention(runAttempt) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await runAttempt();
    } catch (error) {
      if (!CONTENTION_CODES.has(error.code) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      const delayMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
      await waitForDelay(Math.random() * delayMs);
    }
  }
}

/**
 * Commits the batch that `prepareBatch()` resolves to, if any. It prepares again while the batch's
 * preconditions fail.
 */
export function commitPreparedBatch(prepareBatch) {
  return retryOnContention(async () => {
    await (await prepareBatch())?.commit();
  });
}
