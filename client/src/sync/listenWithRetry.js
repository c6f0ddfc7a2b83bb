import { getRetryDelayMs } from './retryingTask.js';

/** An error ends a Firestore listener for good, so `listen(observer)` is called again after one. */
export function listenWithRetry(clock, listen, { onData, onStale, onError }) {
  let failureCount = 0;
  let cancelCurrent;

  function startListener() {
    cancelCurrent = listen({
      onStale,
      onData(data) {
        failureCount = 0;
        onData(data);
      },
      onError(error) {
        cancelCurrent();
        cancelCurrent = clock.setTimer(startListener, getRetryDelayMs(failureCount));
        failureCount += 1;
        onStale?.();
        onError?.(error);
      },
    });
  }

  startListener();
  return () => cancelCurrent();
}
