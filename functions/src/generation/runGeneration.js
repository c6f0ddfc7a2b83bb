import {
  GENERATION_TIMEOUT_MS,
  getQuotaPeriod,
  itineraryGenerator,
  packingGenerator,
} from '@roamfold/domain/generation';
import { FieldValue } from 'firebase-admin/firestore';
import { generatePart } from './generatePart.js';
import { getGenerationQuotaPath } from './startGeneration.js';

const GENERATORS = { itinerary: itineraryGenerator, packing: packingGenerator };

/** Resolves to the job's final fields. `isCharged` is false if no request reached the service. */
async function generateOutcome({ aiService, getNow, logger }, job, onProgress) {
  const { id, kind, input, createdAt } = job;
  const remainingMs = createdAt + GENERATION_TIMEOUT_MS - getNow();
  if (remainingMs <= 0) return { status: 'failed', reason: 'ai-timeout', isCharged: false };
  const timeoutSignal = AbortSignal.timeout(remainingMs);
  const failureController = new AbortController();
  let hasResponse = false;
  const callOptions = {
    signal: AbortSignal.any([timeoutSignal, failureController.signal]),
    onResponse: () => (hasResponse = true),
  };

  const parts = GENERATORS[kind].listParts(input);
  let finishedCount = 0;
  async function generateAndReport(part) {
    const answer = await generatePart(aiService, part, callOptions);
    finishedCount += 1;
    if (finishedCount < parts.length) await onProgress(finishedCount / parts.length);
    return answer;
  }

  try {
    const answers = await Promise.all(parts.map(generateAndReport));
    return {
      status: 'done',
      result: GENERATORS[kind].combineParts(answers, input),
      isCharged: true,
    };
  } catch (error) {
    failureController.abort();
    const reason = timeoutSignal.aborted ? 'ai-timeout' : (error.reason ?? 'ai-failed');
    logger.warn(`generation job ${id} failed with ${reason}: ${error.message}`);
    return { status: 'failed', reason, isCharged: hasResponse || timeoutSignal.aborted };
  }
}

/** The platform retries this after a crash, so no job stays pending. The first outcome stands. */
export async function runGeneration(dependencies, jobReference) {
  const { firestore } = dependencies;
  const job = (await jobReference.get()).data();
  if (job?.status !== 'pending') return;
  const outcome = await generateOutcome(dependencies, job, (progress) =>
    jobReference.update({ progress }),
  );

  await firestore.runTransaction(async (transaction) => {
    const quotaReference = firestore.doc(getGenerationQuotaPath(job.userId));
    const [currentJob, quota] = await transaction.getAll(jobReference, quotaReference);
    if (currentJob.get('status') !== 'pending') return;
    transaction.update(jobReference, outcome);
    if (
      !outcome.isCharged &&
      quota.get('periodStart') === getQuotaPeriod(job.createdAt).periodStart
    ) {
      transaction.update(quotaReference, { usedCount: FieldValue.increment(-1) });
    }
  });
}
