import { DOCUMENT_FORMAT_VERSION } from '../records/index.js';

export const MAX_MEMBER_COUNT = 20;

export function createMemberDocument({ tripId, userId, role, joinedAt }) {
  return { formatVersion: DOCUMENT_FORMAT_VERSION, tripId, userId, role, joinedAt };
}

/**
 * Returns the palette index that `userId` has throughout the app, or the next free one where
 * `usedIndexes` (those of a trip's other members) holds it: presence dots have no initial.
 */
export function getColorIndex(userId, usedIndexes = []) {
  let hash = 0;
  for (const character of userId) hash = (hash * 31 + character.codePointAt(0)) % 1_000_003;
  return Array.from(
    { length: MAX_MEMBER_COUNT },
    (_, offset) => (hash + offset) % MAX_MEMBER_COUNT,
  ).find((index) => !usedIndexes.includes(index));
}
