import { readMatches } from '../platform/lookups.js';

/** The same for both directions, so that one query finds the blocks with a page of people. */
export function getPairId(firstUserId, secondUserId) {
  return [firstUserId, secondUserId].sort().join('/');
}

/** Returns those of at most 30 `userIds` that have a block with `viewerId`, either way. */
export async function readHiddenUserIds({ firestore }, viewerId, userIds) {
  const pairIds = userIds.map((userId) => getPairId(viewerId, userId));
  const blocks = await readMatches(firestore.collectionGroup('userBlocks'), 'pairId', pairIds);
  return new Set(blocks.flatMap((block) => block.userIds).filter((id) => id !== viewerId));
}
