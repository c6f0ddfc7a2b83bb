import { selectDrafts } from './draftState.js';
import { createRetryingTask } from './retryingTask.js';
import { selectHasStorageFailure } from './selectors.js';
import {
  selectIsUploadQueued,
  selectUploadKeys,
  UPLOAD_KEY_PREFIX,
  uploadAttemptsSlice,
} from './uploadState.js';
import { watchSyncState } from './watchSyncState.js';

const RETRY_INTERVAL_MS = 60_000;
/** Sending these again cannot succeed until the user has acted. */
const PERMANENT_REASONS = ['photo-quota', 'photo-corrupt', 'photo-too-large', 'not-a-photo'];
/** A younger file may belong to a form that is open in another browser tab. */
const MIN_ORPHAN_AGE_MS = 24 * 60 * 60 * 1000;

/**
 * Uploads the photos in `outbox`, one at a time and apart from the mutation queue. A photo is sent
 * only once no pending or refused edit names it: until then the server would hold it as
 * unreferenced, and delete it in the end.
 */
export function createUploadQueue(context, { deviceValues, outbox }) {
  const { store, scope, clock, connectivity, mediaStore } = context;
  const getError = (key) => store.getState().uploadAttempts[key]?.error;
  const setAttempt = (key, attempt) =>
    store.dispatch(uploadAttemptsSlice.actions.attemptChanged({ key, attempt }));

  function findNextKey(attemptedKeys) {
    const state = store.getState();
    const keys = selectUploadKeys(state).filter((key) => !getError(key) && !attemptedKeys.has(key));
    if (keys.length === 0 || !connectivity.getIsOnline() || scope.isClosed) return null;
    const queuedText = JSON.stringify(state.sync.queues);
    return keys.find((key) => !queuedText.includes(key));
  }

  async function discardPhoto(key) {
    await outbox.removePhoto(key);
    deviceValues.setValue(UPLOAD_KEY_PREFIX + key, null);
    setAttempt(key, null);
  }

  async function uploadPhoto(key) {
    const onProgress = (progress) => setAttempt(key, { progress });
    onProgress(0);
    try {
      // The file is gone when another browser tab has uploaded it.
      const photo = await outbox.readPhoto(key);
      if (photo) await mediaStore.put(photo, { onProgress });
      await discardPhoto(key);
    } catch ({ reason, details }) {
      setAttempt(key, { error: { reason, details } });
    }
  }

  /** A retry waits for the next run, so a photo that keeps timing out cannot starve the others. */
  async function uploadPhotos() {
    const attemptedKeys = new Set();
    for (let key = findNextKey(attemptedKeys); key; key = findNextKey(attemptedKeys)) {
      attemptedKeys.add(key);
      await uploadPhoto(key);
    }
  }
  const task = createRetryingTask(scope, uploadPhotos, () => {});

  function retryUploads(keys) {
    keys.filter(getError).forEach((key) => setAttempt(key, null));
    return task.runNow();
  }

  function retryTransientFailures() {
    const isTransient = (key) => !PERMANENT_REASONS.includes(getError(key)?.reason);
    return retryUploads(selectUploadKeys(store.getState()).filter(isTransient));
  }

  function enqueueUploads(keys) {
    keys.forEach((key, index) =>
      deviceValues.setValue(UPLOAD_KEY_PREFIX + key, { key, queuedAt: clock.getNow() + index }),
    );
    return task.runNow();
  }

  /** Repairs what a crash left: a saved photo that is not queued, or a file that nothing names. */
  async function reconcileOutbox() {
    const state = store.getState();
    if (selectHasStorageFailure(state)) return;
    const files = await outbox.listPhotos();
    for (const { key, savedAt } of files.filter((file) => !selectIsUploadQueued(state, file.key))) {
      const isNamedIn = (value) => JSON.stringify(value).includes(key);
      if (isNamedIn(state.sync.queues)) enqueueUploads([key]);
      else if (!isNamedIn(selectDrafts(state)) && clock.getNow() - savedAt > MIN_ORPHAN_AGE_MS) {
        await outbox.removePhoto(key);
      }
    }
  }

  return {
    /** Call it after queueing the mutation that names `keys`. */
    enqueueUploads,
    retryUploads,
    /** Deletes photos that have not left the device. Uploaded ones are unaffected. */
    discardPhotos: (keys) => Promise.allSettled(keys.map(discardPhoto)),
    start() {
      watchSyncState(context, ['queues'], () => task.schedule());
      scope.addCleanup(connectivity.subscribe(retryTransientFailures));
      scope.setRepeatingTimer(retryTransientFailures, RETRY_INTERVAL_MS);
      return Promise.allSettled([reconcileOutbox(), task.runNow()]);
    },
  };
}
