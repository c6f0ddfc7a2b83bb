import { createRetryingTask } from './retryingTask.js';
import { syncEvents } from './syncSlice.js';

/** A retrying task whose failures show as the device's storage problem. */
export function createStorageTask({ scope, store }, area, runAttempt) {
  return createRetryingTask(scope, runAttempt, (hasFailed) => {
    if (hasFailed === Boolean(store.getState().sync.storageFailures[area])) return;
    store.dispatch(syncEvents.storageOperationFinished({ area, hasFailed }));
  });
}

/**
 * Brings storage keys to their latest requested state, where null removes the key. A key that
 * fails stays requested and holds up no other. `freeSpace` runs after a failure, and `onStored`
 * after any attempt.
 */
export function createStorageWriter(context, area, { freeSpace, onStored } = {}) {
  const requestedStates = new Map();

  async function storeKey([key, state]) {
    await (state ? context.storage.writeState(key, state) : context.storage.removeKeys([key]));
    if (requestedStates.get(key) === state) requestedStates.delete(key);
  }

  const task = createStorageTask(context, area, async () => {
    const results = await Promise.allSettled([...requestedStates].map(storeKey));
    onStored?.();
    const failure = results.find(({ status }) => status === 'rejected');
    if (!failure) return;
    await freeSpace?.();
    throw failure.reason;
  });

  return {
    setState(key, state, delayMs) {
      requestedStates.set(key, state);
      task.schedule(delayMs);
    },
    isStored: (key) => !requestedStates.has(key),
  };
}
