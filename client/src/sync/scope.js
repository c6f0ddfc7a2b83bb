export const systemClock = {
  getNow: () => Date.now(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

/** Owns timers and subscriptions, so that one `close()` ends them all. */
export function createScope(clock) {
  const cleanups = new Set();
  const scope = {
    isClosed: false,
    /** Returns a function that runs `cleanup` early. */
    addCleanup(cleanup) {
      const runCleanup = () => cleanups.delete(runCleanup) && cleanup();
      cleanups.add(runCleanup);
      if (scope.isClosed) runCleanup();
      return runCleanup;
    },
    setTimer(callback, delayMs) {
      const cancelTimer = scope.addCleanup(
        clock.setTimer(() => {
          cancelTimer();
          callback();
        }, delayMs),
      );
      return cancelTimer;
    },
    setRepeatingTimer(callback, intervalMs) {
      scope.setTimer(() => {
        scope.setRepeatingTimer(callback, intervalMs);
        callback();
      }, intervalMs);
    },
    close() {
      scope.isClosed = true;
      cleanups.forEach((runCleanup) => runCleanup());
    },
  };
  return scope;
}
