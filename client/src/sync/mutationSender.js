import {
  getMutationId,
  MAX_BATCH_CHARACTER_COUNT,
  MAX_BATCH_MUTATION_COUNT,
  PROTOCOL_VERSION,
} from '@roamfold/domain/mutations';
import { createRetryingTask } from './retryingTask.js';
import { syncEvents } from './syncSlice.js';

const CONFIRMATION_TIMEOUT_MS = 4000;
const MAX_CONFIRMATION_TIMEOUT_MS = 120_000;

/** Returns the longest prefix of `entries` that fits one request, as protocol mutations. */
export function takeBatch(entries) {
  const mutations = [];
  let characterCount = 1;
  for (const entry of entries.slice(0, MAX_BATCH_MUTATION_COUNT)) {
    const { clientId, sequence, name, args, updatedAt } = entry;
    const mutation = { clientId, sequence, name, args, updatedAt };
    characterCount += JSON.stringify(mutation).length + 1;
    if (characterCount > MAX_BATCH_CHARACTER_COUNT) break;
    mutations.push(mutation);
  }
  return mutations;
}

/**
 * Sends one trip's queue in order, one request at a time. A response only advances the position to
 * send from; entries leave the queue when a snapshot confirms them.
 */
function createTripSender(
  { store, backend, clock, connectivity, scope },
  { queueStorage, onUnconfirmed },
  tripId,
) {
  const deliveredSequences = new Map();
  const acknowledgedIds = new Set();
  let cancelConfirmationTimer = null;

  /** The server may forget a refusal only after this device has stored it. */
  function listRejectionIdsToAcknowledge({ caches, queues }) {
    const { syncState, isConfirmed } = caches[tripId] ?? {};
    const rejectionIds = Object.keys((isConfirmed && syncState?.rejections) || {});
    if (rejectionIds.length === 0) return [];
    const pendingEntries = (queues[tripId] ?? []).filter(({ rejection }) => !rejection);
    const pendingIds = new Set(pendingEntries.map(getMutationId));
    return rejectionIds
      .filter((id) => !acknowledgedIds.has(id) && !pendingIds.has(id) && queueStorage.isDurable(id))
      .slice(0, MAX_BATCH_MUTATION_COUNT);
  }

  const isUndelivered = ({ rejection, clientId, sequence }) =>
    !rejection && sequence > (deliveredSequences.get(clientId) ?? 0);

  /** A delivered mutation that no snapshot confirms means that a listener missed its commit. */
  function watchConfirmation(timeoutMs) {
    cancelConfirmationTimer?.();
    cancelConfirmationTimer = scope.setTimer(() => {
      const entries = store.getState().sync.queues[tripId] ?? [];
      if (entries.every((entry) => entry.rejection || isUndelivered(entry))) return;
      if (connectivity.getIsOnline()) onUnconfirmed(tripId);
      watchConfirmation(Math.min(timeoutMs * 2, MAX_CONFIRMATION_TIMEOUT_MS));
    }, timeoutMs);
  }

  async function sendBatches() {
    while (connectivity.getIsOnline() && !scope.isClosed) {
      const { sync } = store.getState();
      const mutations = takeBatch((sync.queues[tripId] ?? []).filter(isUndelivered));
      const acknowledgedRejectionIds = listRejectionIdsToAcknowledge(sync);
      if (mutations.length + acknowledgedRejectionIds.length === 0) return;
      await backend.pushMutations({
        protocolVersion: PROTOCOL_VERSION,
        tripId,
        sentAt: clock.getNow(),
        mutations,
        acknowledgedRejectionIds,
      });
      mutations.forEach(({ clientId, sequence }) => deliveredSequences.set(clientId, sequence));
      acknowledgedRejectionIds.forEach((id) => acknowledgedIds.add(id));
      watchConfirmation(CONFIRMATION_TIMEOUT_MS);
    }
  }

  return createRetryingTask(scope, sendBatches, (hasFailed) => {
    if (hasFailed === Boolean(store.getState().sync.failingTripIds[tripId])) return;
    store.dispatch(syncEvents.pushFinished({ tripId, hasFailed }));
  });
}

export function createMutationSender(context, options) {
  const senders = new Map();
  return {
    sendTrip(tripId) {
      if (!senders.has(tripId)) {
        senders.set(tripId, createTripSender(context, options, tripId));
      }
      senders.get(tripId).schedule();
    },
    sendAll: () => senders.forEach((sender) => sender.schedule()),
    /** Skips the backoff, for when the connection has probably returned. */
    retryAll: () => senders.forEach((sender) => sender.runNow()),
  };
}
