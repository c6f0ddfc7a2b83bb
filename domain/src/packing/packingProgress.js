/** Whether `userId` sees the item's box ticked. */
export function isPackedForUser(item, userId) {
  return item.scope === 'everyone' ? item.packedUserIds.includes(userId) : item.packed;
}

/** A shared item is a member's own when it is assigned to them or, unassigned, they packed it. */
export function isOwnPackingItem(item, userId) {
  return item.scope !== 'shared' || (item.assigneeId ?? item.packedBy) === userId;
}

/** Counts current members only: a former member's tick stays stored, but no longer counts. */
export function countPackers(item, memberIds) {
  return item.packedUserIds.filter((packerId) => memberIds.includes(packerId)).length;
}

/** Returns `{ packedCount, itemCount }` of `items` as `userId` sees them. */
export function getUserPackingProgress(items, userId) {
  const packedItems = items.filter((item) => isPackedForUser(item, userId));
  return { packedCount: packedItems.length, itemCount: items.length };
}

/** The same for every member: an item for everyone counts once all have packed it. */
export function getGroupPackingProgress(items, memberIds) {
  const groupItems = items.filter(({ scope }) => scope !== 'private');
  const packedItems = groupItems.filter((item) =>
    item.scope === 'everyone' ? countPackers(item, memberIds) === memberIds.length : item.packed,
  );
  return { packedCount: packedItems.length, itemCount: groupItems.length };
}
