import { formatCount } from '@roamfold/domain/text';
import {
  COMMENT_DRAFT_KEY_PREFIX,
  PACKING_DRAFT_KEY_PREFIX,
  selectDrafts,
} from '../../sync/draftState';
import { selectDeviceValues, selectUnsavedCount } from '../../sync/selectors';
import { selectUploadKeys } from '../../sync/uploadState';

/** Names what exists only on this device, as in "2 changes and 1 photo". Empty when nothing does. */
export function describeUnsavedWork(state) {
  const countTexts = (prefix) =>
    selectDeviceValues(state, prefix).filter((text) => text.trim()).length;
  const countsByNoun = {
    change: selectUnsavedCount(state),
    photo: selectUploadKeys(state).length,
    draft: selectDrafts(state).length + countTexts(PACKING_DRAFT_KEY_PREFIX),
    comment: countTexts(COMMENT_DRAFT_KEY_PREFIX),
  };
  const phrases = Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  return [phrases.slice(0, -1).join(', '), phrases.at(-1)].filter(Boolean).join(' and ');
}
