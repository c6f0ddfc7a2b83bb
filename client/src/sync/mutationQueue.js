import { assertCondition } from '@roamfold/domain/errors';
import { getMutationId } from '@roamfold/domain/mutations';
import { takeBatch } from './mutationSender.js';
import { selectUnsavedCount } from './selectors.js';
import { syncEvents } from './syncSlice.js';
import { applyQueueEntry, createViewOverlay, selectTripDocuments } from './tripView.js';

const MAX_QUEUE_LENGTH = 10_000;

/** Applies the entry to the current view, and returns what screens need to describe it later. */
function previewEntry(state, entry) {
  const overlay = createViewOverlay(selectTripDocuments(state, entry.tripId));
  let preview = { summary: 'undid a change', changes: [] };
  try {
    preview = applyQueueEntry(overlay, entry);
  } catch (error) {
    // Older and larger history is only on the server, which can still undo it.
    if (error.reason !== 'history-unavailable') throw error;
  }
  const { summary, changes } = preview;
  const [{ kind, before, after } = {}] = changes;
  const isRecordEdit = changes.length === 1 && before && after && kind.name !== 'Trip';
  return {
    summary,
    tripTitle: overlay.get('trips', entry.tripId).title,
    recordIds: changes.map(({ id }) => id),
    restoreMutation: isRecordEdit ? kind.createRestoreMutation(before) : null,
  };
}

export function createMutationQueue(context, { queueStorage, sender }) {
  const { store, clock, clientId, userId } = context;
  let sequence = 0;
  let clientOrder = null;

  /** Orders this run's edits after all adopted ones, even if the clock was set back. */
  function getClientOrder({ queues }) {
    const lastOrders = Object.values(queues).map((entries) => entries.at(-1).clientOrder + 1);
    clientOrder ??= Math.max(clock.getNow(), ...lastOrders);
    return clientOrder;
  }

  /** Returns the mutation's id, or throws a ReasonError when the current view refuses it. */
  function enqueueMutation(tripId, { name, args }, replacedMutationId = null) {
    const state = store.getState();
    assertCondition(
      selectUnsavedCount(state) < MAX_QUEUE_LENGTH,
      'queue-full',
      `queue length must be < ${MAX_QUEUE_LENGTH}`,
    );
    const mutation = {
      tripId,
      userId,
      clientId,
      clientOrder: getClientOrder(state.sync),
      sequence: sequence + 1,
      name,
      // The callable protocol would turn an undefined value into null.
      args: JSON.parse(JSON.stringify(args)),
      updatedAt: clock.getNow(),
      replacedMutationId,
    };
    assertCondition(takeBatch([mutation]).length, 'mutation-too-large', `${name} exceeds a batch`);
    const entry = Object.freeze({ ...mutation, ...previewEntry(state, mutation) });
    sequence += 1;
    queueStorage.saveEntry(entry);
    store.dispatch(syncEvents.mutationEnqueued(entry));
    sender.sendTrip(tripId);
    return getMutationId(entry);
  }

  /** Enqueues `edit`, after its `restoreMutation` if its record is deleted. */
  function enqueueEdit(tripId, edit, replacedMutationId) {
    try {
      return { mutationId: enqueueMutation(tripId, edit, replacedMutationId) };
    } catch (error) {
      if (error.reason !== 'record-deleted' || !edit.restoreMutation) throw error;
      enqueueMutation(tripId, edit.restoreMutation);
      return { mutationId: enqueueMutation(tripId, edit, replacedMutationId), isRestored: true };
    }
  }

  function removeFromQueue(entry) {
    const payload = { tripId: entry.tripId, mutationId: getMutationId(entry) };
    store.dispatch(syncEvents.mutationDiscarded(payload));
  }

  const isQueued = (entry) => store.getState().sync.queues[entry.tripId]?.includes(entry);

  return {
    enqueueMutation,
    enqueueEdit,
    discardRejectedEntry(entry) {
      queueStorage.removeEntry(entry);
      removeFromQueue(entry);
    },
    /**
     * Queues a refused edit again. The refused entry's key is removed with the next snapshot, once
     * the new one is safe.
     */
    retryRejectedEntry(entry) {
      if (!isQueued(entry)) return null;
      const { mutationId } = enqueueEdit(entry.tripId, entry, getMutationId(entry));
      removeFromQueue(entry);
      return mutationId;
    },
  };
}
