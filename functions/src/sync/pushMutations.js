import { pushRequestSchema } from '@roamfold/domain/mutations';
import { retryOnContention } from '../platform/contention.js';
import { defineCallable } from '../platform/defineCallable.js';
import { HOUR_MS } from '../platform/rateLimit.js';
import { commitMutations } from './commitMutations.js';
import { createDocumentStore } from './documentStore.js';

export const pushMutations = defineCallable({
  access: 'deferred',
  schema: pushRequestSchema,
  rateLimit: { name: 'createTrip', maxCallCount: 300, windowMs: HOUR_MS },
  async handle({ firestore, getNow, logger }, { userId, input, authorizeAccount }) {
    const store = createDocumentStore(firestore);
    const call = { userId, request: input, receivedAt: getNow(), authorizeAccount };
    const { rejections, unexpectedErrors } = await retryOnContention(() =>
      commitMutations(store, call),
    );
    unexpectedErrors.forEach((error) =>
      logger.error(`mutation failed in trip ${input.tripId}`, error),
    );
    return { rejections };
  },
});
