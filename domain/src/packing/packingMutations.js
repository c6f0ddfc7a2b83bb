import { z } from 'zod/v3';
import { assertCondition } from '../errors/index.js';
import { idSchema } from '../validation/index.js';
import { getPackingKey } from './categories.js';
import {
  getPackingKind,
  MAX_PACKING_ITEM_COUNT,
  packingFormSchema,
  packingItemKind,
  packingItemSchema,
  privatePackingItemKind,
} from './packingKinds.js';
import { planPackingAddition } from './planPackingAddition.js';

const POSITIONS_PER_MILLISECOND = 1000;
const MAX_NAME_ID_LENGTH = 60;

/** `scope` is the item's, as its author saw it; it only tells a private item from the others. */
const locatorSchema = z.object({
  id: idSchema,
  scope: packingFormSchema.shape.scope.default('shared'),
});

/** No fields schema has these, so no member can tick in another's name. */
function createTickFields(packedUserIds) {
  return { packedUserIds, packed: packedUserIds.length > 0, packedBy: packedUserIds[0] ?? null };
}

/** The position derives from the time, so concurrent additions need no shared counter. */
function insertItem(transaction, fields, { index = 0, packedUserIds = [] } = {}) {
  return transaction.insertRecord(getPackingKind(fields.scope), {
    ...fields,
    ...createTickFields(packedUserIds),
    position: Math.floor(transaction.updatedAt) * POSITIONS_PER_MILLISECOND + index,
  });
}

function defineCreateMutation(kind) {
  return {
    schema: z.object({ id: idSchema, fields: kind.fieldsSchema }),
    apply(transaction, { id, fields }) {
      transaction.assertRecordAbsent(kind, id);
      return `added ${kind.getLabel(insertItem(transaction, { ...fields, id }))} to the packing list`;
    },
  };
}

function listPackers({ userId, updatedAt, isAuthoritative }, item, isPacked) {
  if (item.scope === 'everyone') {
    if (!isPacked) return item.packedUserIds.filter((packerId) => packerId !== userId);
    return [...new Set([...item.packedUserIds, userId])];
  }
  // On a client, `updatedAt` is uncorrected device time and is not comparable with a stored one.
  const isSuperseded = isAuthoritative && item.fieldVersions?.packed?.updatedAt > updatedAt;
  if (isSuperseded || item.packed === isPacked) return item.packedUserIds;
  return isPacked ? [userId] : [];
}

/** Carries the desired state, so two members who tick at once do not cancel each other. */
const setPackingItemPacked = {
  schema: locatorSchema.extend({ isPacked: z.boolean() }),
  apply(transaction, { id, scope, isPacked }) {
    const kind = getPackingKind(scope);
    const item = transaction.getRecord(kind, { id });
    transaction.updateRecord(
      kind,
      item,
      createTickFields(listPackers(transaction, item, isPacked)),
    );
    return `${isPacked ? 'packed' : 'unpacked'} ${kind.getLabel(item)}`;
  },
};

/** Moves an item between the group's list and the caller's private one, with the caller's tick. */
const movePackingItem = {
  schema: locatorSchema
    .extend({ changes: packingFormSchema.partial().required({ scope: true }) })
    .refine(({ scope, changes }) => getPackingKind(scope) !== getPackingKind(changes.scope)),
  apply(transaction, { id, scope, changes }) {
    const { userId } = transaction;
    const [sourceKind, targetKind] = [scope, changes.scope].map(getPackingKind);
    const item = transaction.getRecord(sourceKind, { id });
    assertCondition(item.authorId === userId, 'author-only', `user ${userId} did not add ${id}`);
    transaction.deleteRecord(sourceKind, item);
    const movedItem = insertItem(
      transaction,
      { ...targetKind.fieldsSchema.parse({ ...item, ...changes }), id: transaction.createId() },
      { packedUserIds: item.packedUserIds.filter((packerId) => packerId === userId) },
    );
    return targetKind.isPrivate
      ? `removed ${sourceKind.getLabel(item)} from the packing list`
      : `added ${targetKind.getLabel(movedItem)} to the packing list`;
  },
};

/** A mutation cannot query, so an id derived from the name is what exposes a concurrent duplicate. */
function createNameId(name) {
  const digits = Array.from(getPackingKey(name), (symbol) => symbol.codePointAt(0).toString(36));
  return `name-${digits.join('')}`.slice(0, MAX_NAME_ID_LENGTH);
}

/**
 * Adds many items as one undoable step, without duplicates. `knownItemIds` is the shared list as
 * the author saw it; `shouldReplace` deletes exactly those, never another member's later addition.
 */
const addPackingItems = {
  schema: z.object({
    items: z.array(packingItemSchema).max(MAX_PACKING_ITEM_COUNT),
    knownItemIds: z.array(idSchema).max(MAX_PACKING_ITEM_COUNT).default([]),
    shouldReplace: z.boolean().default(false),
  }),
  apply(transaction, { items, knownItemIds, shouldReplace }) {
    const findItem = (id) => transaction.findRecord(packingItemKind, { id });
    const findItems = (ids) => [...new Set(ids)].map(findItem).filter(Boolean);
    const replacedItems = shouldReplace ? findItems(knownItemIds) : [];
    replacedItems.forEach((item) => transaction.deleteRecord(packingItemKind, item));

    const nameIds = items.map(({ name }) => createNameId(name));
    const { addedItems } = planPackingAddition(findItems([...knownItemIds, ...nameIds]), items);
    addedItems.forEach((fields, index) => {
      const nameId = createNameId(fields.name);
      const id = findItem(nameId) ? transaction.createId() : nameId;
      insertItem(transaction, { ...fields, id }, { index });
    });

    if (replacedItems.length > 0) return 'replaced the packing list';
    const label =
      addedItems.length === 1
        ? packingItemKind.getLabel(addedItems[0])
        : `${addedItems.length} items`;
    return `added ${label} to the packing list`;
  },
};

export const packingMutations = {
  createPackingItem: defineCreateMutation(packingItemKind),
  createPrivatePackingItem: defineCreateMutation(privatePackingItemKind),
  setPackingItemPacked,
  movePackingItem,
  addPackingItems,
};
