import { assertCondition, ReasonError } from '@roamfold/domain/errors';
import { applyMutation, getMutationId, isMutationProcessed } from '@roamfold/domain/mutations';
import { pruneClients } from './syncState.js';

/**
 * Applies a request's new mutations to the overlay `documents`. A refused mutation advances the
 * sequence like an applied one, so it never blocks the queue.
 *
 * @returns {{syncState, unexpectedErrors: Error[]}}
 */
export function applyBatch({ documents, previousSyncState, request, userId, receivedAt }) {
  const syncState = structuredClone(previousSyncState);
  const clockOffsetMs = receivedAt - request.sentAt;
  const unexpectedErrors = [];

  request.mutations.forEach((mutation, index) => {
    if (isMutationProcessed(syncState, mutation)) return;
    syncState.clients[mutation.clientId] = { sequence: mutation.sequence, usedAt: receivedAt };
    try {
      assertCondition(
        syncState.isMember || mutation.name === 'createTrip',
        syncState.accessEndReason === 'deleted' ? 'trip-deleted' : 'not-a-member',
      );
      applyMutation(
        documents,
        { ...mutation, updatedAt: Math.min(mutation.updatedAt + clockOffsetMs, receivedAt) },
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
