import { getRetryDelayMs } from './retryingTask.js';

/** An error ends a Firestore listener for good, so `listen(observer)` is called again after one. */
export function listenWithRetry(clock, listen, { onData, onStale }) {
  let failureCount = 0;
  let cancelCurrent;

  function startListener() {
    cancelCurrent = listen({
      onStale,
      onData(data) {
        failureCount = 0;
        onData(data);
      },
      onError() {
        cancelCurrent();
        cancelCurrent = clock.setTimer(startListener, getRetryDelayMs(failureCount));
        failureCount += 1;
        onStale?.();
      },
    });
  }

  startListener();
  return () => cancelCurrent();
}
