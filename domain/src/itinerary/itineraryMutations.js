import { z } from 'zod/v3';
import { assertCondition } from '../errors/index.js';
import { resolveFieldChanges } from '../records/index.js';
import { idSchema } from '../validation/index.js';
import {
  createPositions,
  getDayLabel,
  listDayItems,
  MAX_IDEA_COUNT,
  resolveDayId,
} from './days.js';
import { itineraryItemKind as kind, itineraryItemSchema } from './itineraryItemKind.js';

/** An item with a time goes before the first later one. Any other item goes last. */
function getInsertionIndex(items, time) {
  const laterItemIndex = time ? items.findIndex((item) => item.time && item.time > time) : -1;
  return laterItemIndex < 0 ? items.length : laterItemIndex;
}

function getIndexAfterItem(items, afterItemId) {
  if (afterItemId === null) return 0;
  return items.findIndex(({ id }) => id === afterItemId) + 1 || items.length;
}

/** `isRestore` marks a reused id, which has to be looked for on every day. */
const createItineraryItem = {
  schema: z.object({
    id: idSchema,
    dayId: idSchema,
    fields: kind.fieldsSchema,
    isRestore: z.boolean().optional(),
  }),
  apply(transaction, { id, fields, isRestore, ...args }) {
    const dayId = resolveDayId(transaction, args.dayId);
    const items = listDayItems(transaction, dayId);
    const existingItem = isRestore
      ? transaction.findRecord(kind, { id, dayId })
      : items.find((item) => item.id === id);
    assertCondition(!existingItem, 'record-exists', `ItineraryItem ${id} already exists`);
    const [position] = createPositions(items, getInsertionIndex(items, fields.time));
    const item = transaction.insertRecord(kind, { ...fields, id, dayId, position });
    return `added ${kind.getLabel(item)} to ${getDayLabel(transaction.getTrip(), dayId)}`;
  },
};

/** `dayId` is where the author saw the item. A null `afterItemId` moves it to the top. */
const moveItineraryItem = {
  schema: z.object({
    id: idSchema,
    dayId: idSchema,
    targetDayId: idSchema,
    afterItemId: idSchema.nullable(),
  }),
  apply(transaction, { id, dayId: sourceDayId, afterItemId, ...args }) {
    // Requested first, so that the server loads both days and the trip in one read.
    listDayItems(transaction, sourceDayId);
    const targetDayId = resolveDayId(transaction, args.targetDayId);
    const item = transaction.getRecord(kind, { id, dayId: sourceDayId });
    const { dayId } = resolveFieldChanges(transaction, {
      kind,
      record: item,
      changes: { dayId: targetDayId },
      base: { dayId: resolveDayId(transaction, sourceDayId) },
      createRestoreMutation: (_item, { changes, base }) => ({
        name: 'moveItineraryItem',
        args: { id, dayId: base.dayId, targetDayId: changes.dayId, afterItemId },
      }),
    });
    if (dayId) {
      const otherItems = listDayItems(transaction, dayId).filter((other) => other.id !== id);
      const [position] = createPositions(otherItems, getIndexAfterItem(otherItems, afterItemId));
      transaction.updateRecord(kind, item, { dayId, position });
    }
    const preposition = item.dayId === targetDayId ? 'within' : 'to';
    const dayLabel = getDayLabel(transaction.getTrip(), targetDayId);
    return `moved ${kind.getLabel(item)} ${preposition} ${dayLabel}`;
  },
};

/**
 * Interleaves `items` with the day's by time. Both lists keep their own order, and an item without
 * a time stays before the next timed one of `items`. Returns the inserted records.
 */
function mergeItems(transaction, dayId, items) {
  const existingItems = listDayItems(transaction, dayId);
  let precedingCount = 0;
  return items.map((item, index) => {
    const time = items.slice(index).find((other) => other.time)?.time;
    precedingCount = Math.max(precedingCount, getInsertionIndex(existingItems, time));
    const [position] = createPositions(listDayItems(transaction, dayId), precedingCount + index);
    return transaction.insertRecord(kind, { ...item, id: transaction.createId(), dayId, position });
  });
}

/** Adds many items as one undoable step. `shouldReplace` first empties each listed day. */
const addItineraryItems = {
  schema: z.object({
    shouldReplace: z.boolean().default(false),
    days: z
      .array(z.object({ dayId: idSchema, items: z.array(itineraryItemSchema).max(MAX_IDEA_COUNT) }))
      .max(100),
  }),
  apply(transaction, { shouldReplace, days }) {
    const dayIds = days.map(({ dayId }) => resolveDayId(transaction, dayId));
    const replacedItems = shouldReplace
      ? [...new Set(dayIds)].flatMap((dayId) => listDayItems(transaction, dayId))
      : [];
    replacedItems.forEach((item) => transaction.deleteRecord(kind, item));

    const addedItems = days.flatMap(({ items }, dayIndex) =>
      mergeItems(transaction, dayIds[dayIndex], items),
    );
    if (replacedItems.length > 0) return 'replaced the itinerary';
    const label =
      addedItems.length === 1 ? kind.getLabel(addedItems[0]) : `${addedItems.length} items`;
    return `added ${label} to the itinerary`;
  },
};

export const itineraryMutations = { createItineraryItem, moveItineraryItem, addItineraryItems };
