import { countPackers, MAX_PACKING_ITEM_COUNT } from '@roamfold/domain/packing';
import { formatCount } from '@roamfold/domain/text';

/** Returns the person whom a shared item's row names: its packer, or else its current assignee. */
export function getNamedUserId({ scope, packedBy, assigneeId }, { memberIds }) {
  if (scope !== 'shared') return null;
  return packedBy ?? (memberIds.includes(assigneeId) ? assigneeId : null);
}

/** Returns the line below an item's name on a group trip, or null. */
export function describeItemStatus(item, { memberIds }, personName) {
  if (item.scope === 'private') return 'Only you can see this';
  if (item.scope === 'everyone') {
    return `${countPackers(item, memberIds)} of ${memberIds.length} packed`;
  }
  if (!personName) return null;
  return item.packed ? `Packed by ${personName}` : `Assigned to ${personName}`;
}

export function describeAddition({ addedItems, duplicateItems, overflowItems }) {
  return [
    addedItems.length > 0 ? `Added ${formatCount(addedItems.length, 'item')}.` : 'Nothing added.',
    duplicateItems.length > 0 && `Skipped ${duplicateItems.length} already on the list.`,
    overflowItems.length > 0 &&
      `${overflowItems.length} didn’t fit: a list holds ${MAX_PACKING_ITEM_COUNT} items.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** "Socks ×5" */
export function formatPackingItem({ name, quantity }) {
  return quantity > 1 ? `${name} ×${quantity}` : name;
}
