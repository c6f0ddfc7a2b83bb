import { DOCUMENT_FORMAT_VERSION } from '../records/index.js';

export const MAX_MEMBER_COUNT = 20;

export function createMemberDocument({ tripId, userId, role, joinedAt }) {
  return { formatVersion: DOCUMENT_FORMAT_VERSION, tripId, userId, role, joinedAt };
}
