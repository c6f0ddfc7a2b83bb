import { pushRequestSchema } from '@roamfold/domain/mutations';
import { defineCallable } from '../platform/defineCallable.js';
import { HOUR_MS } from '../platform/rateLimit.js';
import { commitRequest } from './commitRequest.js';

export const pushMutations = defineCallable({
  access: 'deferred',
  schema: pushRequestSchema,
  rateLimit: { name: 'createTrip', maxCallCount: 300, windowMs: HOUR_MS },
  handle(dependencies, { userId, input: request, authorizeAccount }) {
    const receivedAt = dependencies.getNow();
    return commitRequest(dependencies, { userId, request, receivedAt, authorizeAccount });
  },
});
