import { DOCUMENT_FORMAT_VERSION } from '../records/index.js';
import { createPositions, listDayItems } from './days.js';
import { itineraryItemKind } from './itineraryItemKind.js';

function mergeDay(transaction, sourceDayId, dayId, { shouldPrepend }) {
  const sourceItems = listDayItems(transaction, sourceDayId);
  const targetItems = listDayItems(transaction, dayId);
  createPositions(targetItems, shouldPrepend ? 0 : targetItems.length, sourceItems.length).forEach(
    (position, index) =>
      transaction.updateRecord(itineraryItemKind, sourceItems[index], { dayId, position }),
  );
  transaction.documents.set('days', sourceDayId, {
    id: sourceDayId,
    formatVersion: DOCUMENT_FORMAT_VERSION,
    items: [],
    mergedIntoDayId: dayId,
  });
}

/**
 * Moves the items of each removed day to the nearest earlier day that remains, or else to the first
 * one, in order and past the daily limit. The removed day points there, for edits still in a queue.
 */
export function mergeRemovedDays(transaction, previousDayIds, dayIds) {
  const leadingDayIds = [];
  let earlierDayId = null;
  for (const dayId of previousDayIds) {
    if (dayIds.includes(dayId)) earlierDayId = dayId;
    else if (earlierDayId) mergeDay(transaction, dayId, earlierDayId, { shouldPrepend: false });
    else leadingDayIds.unshift(dayId);
  }
  const firstDayId = previousDayIds.find((dayId) => dayIds.includes(dayId)) ?? dayIds[0];
  leadingDayIds.forEach((id) => mergeDay(transaction, id, firstDayId, { shouldPrepend: true }));
  transaction.isDayOverflowAllowed = true;
}
