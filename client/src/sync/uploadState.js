import { createSlice } from '@reduxjs/toolkit';
import { selectDeviceValues } from './selectors.js';

/** A device value under this prefix and a media key marks a photo that is still to be uploaded. */
export const UPLOAD_KEY_PREFIX = 'upload:';

/** Media key to `{ progress }` during an attempt, or `{ error }` after a failed one. */
export const uploadAttemptsSlice = createSlice({
  name: 'uploadAttempts',
  initialState: {},
  reducers: {
    attemptChanged(state, { payload: { key, attempt } }) {
      if (attempt) state[key] = attempt;
      else delete state[key];
    },
  },
});

/** Returns the keys that wait for their upload, oldest first. */
export function selectUploadKeys(state) {
  return selectDeviceValues(state, UPLOAD_KEY_PREFIX)
    .sort((first, second) => first.queuedAt - second.queuedAt)
    .map(({ key }) => key);
}

export function selectUploadError({ uploadAttempts }) {
  return Object.values(uploadAttempts).find(({ error }) => error)?.error;
}

export function selectIsUploadQueued(state, key) {
  return Boolean(state.deviceValues[UPLOAD_KEY_PREFIX + key]);
}
