const BASE_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;

export function getRetryDelayMs(failureCount) {
  return Math.min(BASE_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
}

/**
 * Runs `runAttempt` one call at a time. A request during a run causes one more run, and a rejection
 * is retried forever with capped backoff. `onResult(hasFailed)` follows every attempt.
 */
export function createRetryingTask(scope, runAttempt, onResult) {
  let isRunning = false;
  let isRequested = false;
  let failureCount = 0;
  let cancelTimer = null;

  async function runNow() {
    isRequested = true;
    if (isRunning || scope.isClosed) return;
    cancelTimer?.();
    cancelTimer = null;
    isRequested = false;
    isRunning = true;
    const hasFailed = await runAttempt().then(
      () => false,
      () => true,
    );
    isRunning = false;
    if (scope.isClosed) return;
    if (hasFailed) cancelTimer = scope.setTimer(runNow, getRetryDelayMs(failureCount));
    failureCount = hasFailed ? failureCount + 1 : 0;
    onResult(hasFailed);
    if (isRequested && !hasFailed) await runNow();
  }

  return {
    /** Skips any backoff. Resolves after the attempt, also when it failed. */
    runNow,
    /** Runs after `delayMs`, unless a run or a retry is scheduled already. */
    schedule(delayMs = 0) {
      if (cancelTimer) return;
      if (delayMs === 0 || isRunning) runNow();
      else cancelTimer = scope.setTimer(runNow, delayMs);
    },
  };
}
