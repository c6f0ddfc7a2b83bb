import { DOCUMENT_FORMAT_VERSION } from '../records/index.js';
import { IDEAS_DAY_ID, listDayItems } from './days.js';

function setDayItems({ documents }, dayId, items) {
  documents.set('days', dayId, { id: dayId, formatVersion: DOCUMENT_FORMAT_VERSION, items });
}

/**
 * Preconditions guard only written documents. Mutations that rely on an item being on no day all
 * write this one, so that two concurrent restores cannot put the item on two days.
 */
function guardAbsence({ documents }) {
  const count = documents.get('recordCounts', 'absentItems')?.count ?? 0;
  documents.set('recordCounts', 'absentItems', { count: count + 1 });
}

/** Stores itinerary items inside their day's document, sorted by `position`. */
export const dayStorage = {
  /** Reads only the hinted day, unless the item has moved or is gone. */
  read(transaction, { id, dayId }) {
    const findInDay = (candidateDayId) =>
      listDayItems(transaction, candidateDayId).find((item) => item.id === id);
    const hintedItem = dayId && findInDay(dayId);
    if (hintedItem) return hintedItem;
    const item = [...transaction.getTrip().dayIds, IDEAS_DAY_ID].map(findInDay).find(Boolean);
    if (!item) guardAbsence(transaction);
    return item ?? null;
  },

  write(transaction, before, after) {
    const listOtherItems = ({ id, dayId }) =>
      listDayItems(transaction, dayId).filter((item) => item.id !== id);
    if (before) setDayItems(transaction, before.dayId, listOtherItems(before));
    if (!after) return;
    const items = listOtherItems(after);
    setDayItems(transaction, after.dayId, [
      ...items.filter(({ position }) => position <= after.position),
      after,
      ...items.filter(({ position }) => position > after.position),
    ]);
  },
};
