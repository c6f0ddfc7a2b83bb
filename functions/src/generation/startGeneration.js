import { assertCondition } from '@roamfold/domain/errors';
import {
  createJobInput,
  generationOptionSchemas,
  getQuotaPeriod,
  MAX_DAILY_GENERATION_COUNT,
} from '@roamfold/domain/generation';
import { DOCUMENT_FORMAT_VERSION, getExpiryTime } from '@roamfold/domain/records';
import { idSchema } from '@roamfold/domain/validation';
import { z } from 'zod/v3';
import { retryOnContention } from '../platform/contention.js';
import { defineCallable } from '../platform/defineCallable.js';
import { HOUR_MS } from '../platform/rateLimit.js';
import { createDocumentStore } from '../sync/documentStore.js';

export function getGenerationQuotaPath(userId) {
  return `users/${userId}/quotas/generations`;
}

/** Reserves one generation and creates its job in one commit. Repeating a `jobId` does nothing. */
export const startGeneration = defineCallable({
  access: 'tripMember',
  schema: z.discriminatedUnion(
    'kind',
    Object.entries(generationOptionSchemas).map(([kind, options]) =>
      z.object({ tripId: idSchema, jobId: idSchema, kind: z.literal(kind), options }),
    ),
  ),
  rateLimit: { name: 'startGeneration', maxCallCount: 200, windowMs: HOUR_MS },
  handle(
    { firestore, getNow, aiService },
    { userId, trip, input: { tripId, jobId, kind, options } },
  ) {
    assertCondition(aiService, 'ai-not-configured', 'AI_BASE_URL is empty');
    const store = createDocumentStore(firestore);
    const [quotaPath, jobPath] = [
      getGenerationQuotaPath(userId),
      `trips/${tripId}/aiJobs/${jobId}`,
    ];
    return retryOnContention(async () => {
      const [quota, existingJob] = await store.getAll([quotaPath, jobPath]);
      if (existingJob.data) return;
      const createdAt = getNow();
      const { periodStart, resetsAt } = getQuotaPeriod(createdAt);
      const usedCount = quota.data?.periodStart === periodStart ? quota.data.usedCount : 0;
      assertCondition(
        usedCount < MAX_DAILY_GENERATION_COUNT,
        'generation-limit',
        `usedCount must be < ${MAX_DAILY_GENERATION_COUNT}`,
        { resetsAt },
      );
      const job = {
        id: jobId,
        formatVersion: DOCUMENT_FORMAT_VERSION,
        tripId,
        userId,
        kind,
        input: createJobInput(trip, options),
        status: 'pending',
        progress: 0,
        createdAt,
        expiresAt: getExpiryTime(createdAt),
      };
      await store.commit([
        { path: quotaPath, data: { periodStart, usedCount: usedCount + 1 }, previous: quota },
        { path: jobPath, data: job },
      ]);
    });
  },
});
