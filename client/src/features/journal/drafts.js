import { convertEntryToValues, createEntryValues } from '@roamfold/domain/journalViews';
import { getDeviceTimezone } from '../../services/deviceTimezone';
import { createId } from '../../services/ids';
import { DRAFT_KEY_PREFIX, selectDrafts } from '../../sync/draftState';

/** A trip has one draft for a new entry, and one per edited entry or itinerary item. */
export function getDraftKey({ tripId, entryId, itemId }) {
  return `${DRAFT_KEY_PREFIX}journal:${tripId}:${entryId ?? itemId ?? 'new'}`;
}

/** The audience of the user's last entry in a trip is proposed for the next one. */
export const getVisibilityKey = (tripId) => `journalVisibility:${tripId}`;

/** `params` are the composer's route parameters. `entry` is the base of an edit. */
export function createDraft({ params, trip, days, entry, visibility }) {
  const isLinkedItem = ({ id }) => id === params.itemId;
  const day = days.find(({ items }) => items.some(isLinkedItem));
  const values = entry
    ? convertEntryToValues(entry)
    : createEntryValues({
        trip,
        day,
        visibility,
        item: day?.items.find(isLinkedItem),
        now: new Date(),
        deviceTimezone: getDeviceTimezone(),
      });
  return {
    kind: 'journal',
    params,
    id: entry?.id ?? createId(),
    baseEntry: entry ?? null,
    initialValues: values,
    values,
  };
}

export function selectJournalDrafts(state, parts) {
  return selectDrafts(state).filter(
    ({ kind, params }) => kind === 'journal' && parts.some(({ id }) => id === params.tripId),
  );
}
