import { z } from 'zod/v3';
import { MAX_MEMBER_COUNT } from '../trips/members.js';
import { idSchema } from '../validation/index.js';

/** Null means everyone. Ids are sorted, so that equal selections never conflict. */
export const participantIdsSchema = z
  .array(idSchema)
  .max(MAX_MEMBER_COUNT, `Choose up to ${MAX_MEMBER_COUNT} people.`)
  .nullish()
  .transform((userIds) => (userIds?.length ? [...new Set(userIds)].sort() : null));

/** Whether an itinerary item or booking names who is going. */
export function hasParticipants({ participantIds }) {
  return participantIds?.length > 0;
}

export function isParticipant(record, userId) {
  return !hasParticipants(record) || record.participantIds.includes(userId);
}
