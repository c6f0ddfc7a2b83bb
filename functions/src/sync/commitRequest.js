import { GrpcStatus } from 'firebase-admin/firestore';
import { retryOnContention } from '../platform/contention.js';
import { commitMutations } from './commitMutations.js';
import { createDocumentStore } from './documentStore.js';

/**
 * Commits a push request, in halves if Firestore refuses the whole. A commit holds 10 MiB, undo
 * data and index entries included, which no limit on the request can guarantee. A mutation that is
 * too large alone is refused, so that it cannot block its queue. Resolves to `{ rejections }`.
 */
export function commitRequest({ firestore, logger }, call) {
  const store = createDocumentStore(firestore);
  const { tripId, mutations } = call.request;
  const logError = (error) => logger.error(`mutation failed in trip ${tripId}`, error);

  /** Mutations that are committed already are skipped as replays, and keep their index. */
  async function commitPrefix(endIndex, { isOversized } = {}) {
    const request = { ...call.request, mutations: mutations.slice(0, endIndex) };
    const { rejections, unexpectedErrors } = await retryOnContention(() =>
      commitMutations(store, { ...call, request, isOversized }),
    );
    unexpectedErrors.forEach(logError);
    return { rejections };
  }

  async function commitRange(startIndex, endIndex) {
    try {
      return await commitPrefix(endIndex);
    } catch (error) {
      if (error.code !== GrpcStatus.INVALID_ARGUMENT) throw error;
      if (endIndex - startIndex <= 1) {
        logError(error);
        return commitPrefix(endIndex, { isOversized: true });
      }
      const middleIndex = Math.floor((startIndex + endIndex) / 2);
      await commitRange(startIndex, middleIndex);
      return commitRange(middleIndex, endIndex);
    }
  }

  return commitRange(0, mutations.length);
}
