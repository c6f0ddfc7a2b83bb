import { assertCondition, ReasonError } from '@roamfold/domain/errors';
import {
  applyMutation,
  getMutationId,
  isMutationProcessed,
  OVERSIZED_CHANGE_MESSAGE,
} from '@roamfold/domain/mutations';
import { pruneClients } from './syncState.js';

/**
 * Applies a request's new mutations to the overlay `documents`. A refused mutation advances the
 * sequence like an applied one, so it never blocks the queue.
 *
 * @returns {{syncState, unexpectedErrors: Error[]}}
 */
export function applyBatch({
  documents,
  previousSyncState,
  request,
  userId,
  receivedAt,
  isOversized,
}) {
  const syncState = structuredClone(previousSyncState);
  const clockOffsetMs = receivedAt - request.sentAt;
  const unexpectedErrors = [];

  request.mutations.forEach((mutation, index) => {
    if (isMutationProcessed(syncState, mutation)) return;
    const { clientId, sequence } = mutation;
    // `clockOffsetMs` includes the request's latency, so alone it can reorder one client's edits.
    const minUpdatedAt = (syncState.clients[clientId]?.updatedAt ?? 0) + 1;
    const correctedUpdatedAt = Math.max(mutation.updatedAt + clockOffsetMs, minUpdatedAt);
    const updatedAt = Math.min(correctedUpdatedAt, receivedAt);
    syncState.clients[clientId] = { sequence, updatedAt, usedAt: receivedAt };
    try {
      assertCondition(
        syncState.isMember || mutation.name === 'createTrip',
        syncState.accessEndReason === 'deleted' ? 'trip-deleted' : 'not-a-member',
      );
      assertCondition(!isOversized, 'invalid-input', 'mutation exceeds the commit size limit', {
        message: OVERSIZED_CHANGE_MESSAGE,
      });
      applyMutation(
        documents,
        { ...mutation, updatedAt },
        // The fraction keeps one batch's activity entries in order.
        { tripId: request.tripId, userId, now: receivedAt + index / 1000, isAuthoritative: true },
      );
      syncState.isMember = true;
    } catch (error) {
      const isExpected = error instanceof ReasonError;
      if (!isExpected) unexpectedErrors.push(error);
      const { reason, details } = isExpected ? error : new ReasonError('internal');
      syncState.rejections[getMutationId(mutation)] = { reason, details };
    }
  });

  request.acknowledgedRejectionIds.forEach((id) => delete syncState.rejections[id]);
  syncState.clients = pruneClients(syncState.clients);
  return { syncState, unexpectedErrors };
}
