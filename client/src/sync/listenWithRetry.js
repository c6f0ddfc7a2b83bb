import { getRetryDelayMs } from './retryingTask.js';

/** An error ends a Firestore listener for good, so `startListener(observer)` runs again after one. */
export function listenWithRetry(clock, startListener, { onData, onStale, onError }) {
  let failureCount = 0;
  let cancelCurrent;

  function startAttempt() {
    cancelCurrent = startListener({
      onStale,
      onData(data) {
        failureCount = 0;
        onData(data);
      },
      onError(error) {
        cancelCurrent();
        cancelCurrent = clock.setTimer(startAttempt, getRetryDelayMs(failureCount));
        failureCount += 1;
        onStale?.();
        onError?.(error);
      },
    });
  }

  startAttempt();
  return () => cancelCurrent();
}
