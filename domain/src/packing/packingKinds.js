import { z } from 'zod/v3';
import { notifyAssignee } from '../notifications/index.js';
import { defineRecordKind } from '../records/index.js';
import { createRequiredTextSchema, idSchema } from '../validation/index.js';
import { DEFAULT_PACKING_CATEGORY } from './categories.js';

export const MAX_PACKING_ITEM_COUNT = 600;
export const MAX_PACKING_QUANTITY = 99;
const MAX_PRIVATE_ITEM_COUNT = 200;
const QUANTITY_MESSAGE = `A quantity is a whole number from 1 to ${MAX_PACKING_QUANTITY}.`;

/** What an item is, apart from who packs it. Templates and generated lists hold only this. */
export const packingContentSchema = z.object({
  name: createRequiredTextSchema('A name', 80, 'Say what to pack.'),
  category: createRequiredTextSchema('A category', 40, 'Choose or type a category.').default(
    DEFAULT_PACKING_CATEGORY,
  ),
  quantity: z
    .number()
    .int(QUANTITY_MESSAGE)
    .min(1, QUANTITY_MESSAGE)
    .max(MAX_PACKING_QUANTITY, QUANTITY_MESSAGE)
    .default(1),
});

/** One member packs a "shared" item for the group; each packs an "everyone" item for themselves. */
export const packingItemSchema = packingContentSchema.extend({
  scope: z.enum(['shared', 'everyone']).default('shared'),
  assigneeId: idSchema.nullable().default(null),
});

export const packingFormSchema = packingItemSchema.extend({
  scope: z.enum(['shared', 'everyone', 'private']),
});

const getLabel = ({ name }) => `“${name}”`;

/** Clears instead of refusing, so that an offline edit or an undo survives the assignee leaving. */
function checkAssignee(transaction, { before, after }) {
  if (!after?.assigneeId) return;
  const isValid =
    after.scope === 'shared' &&
    (after.assigneeId === before?.assigneeId ||
      transaction.getTrip().memberIds.includes(after.assigneeId));
  const notification = { listName: 'packing', excerpt: after.name };
  if (isValid) notifyAssignee(transaction, { before, after }, notification);
  else transaction.updateRecord(packingItemKind, after, { assigneeId: null });
}

export const packingItemKind = defineRecordKind({
  name: 'PackingItem',
  collectionName: 'packingItems',
  fieldsSchema: packingItemSchema,
  fieldGroups: [['scope', 'assigneeId']],
  maxCount: MAX_PACKING_ITEM_COUNT,
  pluralNoun: 'packing items',
  getLabel,
  onChange: checkAssignee,
});

export const privatePackingItemKind = defineRecordKind({
  name: 'PrivatePackingItem',
  collectionName: 'privatePackingItems',
  privateCollectionName: 'packingItems',
  fieldsSchema: packingContentSchema.extend({ scope: z.literal('private').default('private') }),
  maxCount: MAX_PRIVATE_ITEM_COUNT,
  pluralNoun: 'private packing items per member',
  getLabel,
});

export function getPackingKind(scope) {
  return scope === 'private' ? privatePackingItemKind : packingItemKind;
}
