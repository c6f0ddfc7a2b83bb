import { z } from 'zod/v3';
import { idSchema } from '../validation/index.js';

export const PROTOCOL_VERSION = 1;
export const MAX_BATCH_MUTATION_COUNT = 250;
export const MAX_BATCH_CHARACTER_COUNT = 600_000;
export const OVERSIZED_CHANGE_MESSAGE = 'This change is too large to save.';

export const pushRequestSchema = z.object({
  protocolVersion: z.literal(PROTOCOL_VERSION),
  tripId: idSchema,
  /** The device clock when the request left, from which the server derives the clock's offset. */
  sentAt: z.number().finite(),
  mutations: z
    .array(
      z.object({
        clientId: z.string().max(40).pipe(idSchema),
        sequence: z.number().int().positive().safe(),
        name: z.string().max(64),
        args: z.unknown(),
        updatedAt: z.number().finite(),
      }),
    )
    .max(MAX_BATCH_MUTATION_COUNT)
    .refine(
      (mutations) => JSON.stringify(mutations).length <= MAX_BATCH_CHARACTER_COUNT,
      OVERSIZED_CHANGE_MESSAGE,
    ),
  acknowledgedRejectionIds: z.array(idSchema).max(MAX_BATCH_MUTATION_COUNT).default([]),
});

export function getMutationId({ clientId, sequence }) {
  return `${clientId}_${sequence}`;
}

/** Whether the server has applied or refused `mutation`, according to `syncState`. */
export function isMutationProcessed(syncState, { clientId, sequence }) {
  return sequence <= (syncState?.clients?.[clientId]?.sequence ?? 0);
}
