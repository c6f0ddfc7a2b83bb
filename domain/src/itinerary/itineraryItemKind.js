import { z } from 'zod/v3';
import { assertCondition } from '../errors/index.js';
import { participantIdsSchema } from '../participants/index.js';
import { defineRecordKind } from '../records/index.js';
import { parseTimeOfDay } from '../time/index.js';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  placeShape,
} from '../validation/index.js';
import {
  createPositions,
  IDEAS_DAY_ID,
  listDayItems,
  MAX_DAY_ITEM_COUNT,
  MAX_IDEA_COUNT,
  resolveDayId,
} from './days.js';
import { dayStorage } from './dayStorage.js';

/** Leaves a margin under Firestore's 1 MiB. Twelve items cannot reach it. */
const MAX_DAY_BYTE_COUNT = 900_000;

export const itineraryItemSchema = z.object({
  title: createRequiredTextSchema('A title', 120, 'Give it a title.'),
  time: createOptionalTextSchema('A time', 20)
    .refine((text) => !text || parseTimeOfDay(text), 'Enter a time such as 9:30 or 2 pm.')
    .transform((text) => text && parseTimeOfDay(text)),
  ...placeShape,
  note: createOptionalTextSchema('A note', 2000),
});

const measuredItemLists = new WeakSet();

function assertDaySize(items) {
  if (items.length <= MAX_DAY_ITEM_COUNT || measuredItemLists.has(items)) return;
  const byteCount = new TextEncoder().encode(JSON.stringify(items)).length;
  assertCondition(
    byteCount <= MAX_DAY_BYTE_COUNT,
    'day-too-large',
    `day byteCount must be <= ${MAX_DAY_BYTE_COUNT}, got ${byteCount}`,
  );
  measuredItemLists.add(items);
}

function validateItem(transaction, { dayId }, before) {
  const items = listDayItems(transaction, dayId);
  const isIdea = dayId === IDEAS_DAY_ID;
  const maxCount = isIdea ? MAX_IDEA_COUNT : MAX_DAY_ITEM_COUNT;
  assertCondition(
    items.length <= maxCount || before?.dayId === dayId || transaction.isDayOverflowAllowed,
    isIdea ? 'record-limit' : 'day-full',
    `item count of day ${dayId} must be <= ${maxCount}`,
    { maxCount, pluralNoun: 'ideas' },
  );
  assertDaySize(items);
}

/** A restored item's day may have been removed, and its sort key taken, in the meantime. */
function prepareRestoredItem(transaction, item) {
  const dayId = resolveDayId(transaction, item.dayId);
  const otherItems = listDayItems(transaction, dayId).filter(({ id }) => id !== item.id);
  const collisionIndex = otherItems.findIndex(({ position }) => position === item.position);
  const position =
    collisionIndex < 0 ? item.position : createPositions(otherItems, collisionIndex)[0];
  return { ...item, dayId, position };
}

export const itineraryItemKind = defineRecordKind({
  name: 'ItineraryItem',
  collectionName: 'days',
  storage: dayStorage,
  fieldsSchema: itineraryItemSchema.extend({ participantIds: participantIdsSchema }),
  fieldGroups: [Object.keys(placeShape)],
  getLabel: ({ title }) => `“${title}”`,
  validate: validateItem,
  prepareRestoredRecord: prepareRestoredItem,
});
