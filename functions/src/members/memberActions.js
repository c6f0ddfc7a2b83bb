import { inviteCodeSchema } from '@roamfold/domain/invites';
import { idSchema } from '@roamfold/domain/validation';
import { z } from 'zod/v3';
import { defineCallable } from '../platform/defineCallable.js';
import { HOUR_MS } from '../platform/rateLimit.js';
import { removeTripMember, transferTripOwnership } from './changeMembers.js';

const RATE_LIMIT = { name: 'membership', maxCallCount: 200, windowMs: HOUR_MS };

export const removeMember = defineCallable({
  access: 'tripOwner',
  schema: z.object({ tripId: idSchema, userId: idSchema, replacementCode: inviteCodeSchema }),
  rateLimit: RATE_LIMIT,
  handle: (dependencies, { userId, input }) =>
    removeTripMember(dependencies, { ...input, actorId: userId }),
});

export const leaveTrip = defineCallable({
  access: 'tripMember',
  schema: z.object({ tripId: idSchema }),
  rateLimit: RATE_LIMIT,
  handle: (dependencies, { userId, input }) => removeTripMember(dependencies, { ...input, userId }),
});

export const transferOwnership = defineCallable({
  access: 'tripOwner',
  schema: z.object({ tripId: idSchema, userId: idSchema }),
  rateLimit: RATE_LIMIT,
  handle: (dependencies, { userId, input }) =>
    transferTripOwnership(dependencies, { ...input, actorId: userId }),
});
