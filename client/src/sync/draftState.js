import { selectDeviceValues } from './selectors.js';

/** Device values under this prefix are unsaved drafts. The photos that they name are kept. */
export const DRAFT_KEY_PREFIX = 'draft:';

/** Device values under these prefixes are the unsent text of an input bar. */
export const COMMENT_DRAFT_KEY_PREFIX = 'commentDraft:';
export const PACKING_DRAFT_KEY_PREFIX = 'packingDraft:';

export function selectDrafts(state) {
  return selectDeviceValues(state, DRAFT_KEY_PREFIX);
}
