import { DRAFT_KEY_PREFIX } from '../../sync/draftState';
import { selectTrips } from '../../sync/selectors';

/** Returns the device keys of journal drafts whose trip was deleted or is no longer the user's. */
export function selectOrphanedDraftKeys(state) {
  if (!state.sync.listedTrips) return [];
  const isOrphaned = (draft) =>
    draft?.kind === 'journal' && !selectTrips(state).some(({ id }) => id === draft.params.tripId);
  return Object.keys(state.deviceValues).filter(
    (key) => key.startsWith(DRAFT_KEY_PREFIX) && isOrphaned(state.deviceValues[key]),
  );
}
