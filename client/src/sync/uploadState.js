import { createSlice } from '@reduxjs/toolkit';

/** A device value under this prefix and a media key marks a photo that is still to be uploaded. */
export const UPLOAD_KEY_PREFIX = 'upload:';
/** Device values under this prefix are unsaved drafts. The photos that they name are kept. */
export const DRAFT_KEY_PREFIX = 'draft:';
/** Device values under these prefixes are the unsent text of an input bar. */
export const COMMENT_DRAFT_KEY_PREFIX = 'commentDraft:';
export const PACKING_DRAFT_KEY_PREFIX = 'packingDraft:';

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

export function selectValues({ deviceValues }, prefix) {
  return Object.keys(deviceValues)
    .filter((name) => name.startsWith(prefix) && deviceValues[name])
    .map((name) => deviceValues[name]);
}

/** Returns the keys that wait for their upload, oldest first. */
export function selectUploadKeys(state) {
  return selectValues(state, UPLOAD_KEY_PREFIX)
    .sort((first, second) => first.queuedAt - second.queuedAt)
    .map(({ key }) => key);
}

export function selectUploadError({ uploadAttempts }) {
  return Object.values(uploadAttempts).find(({ error }) => error)?.error;
}

export function selectIsUploadQueued(state, key) {
  return Boolean(state.deviceValues[UPLOAD_KEY_PREFIX + key]);
}

export function selectDrafts(state) {
  return selectValues(state, DRAFT_KEY_PREFIX);
}
