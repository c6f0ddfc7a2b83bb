import { getFieldChanges } from '@roamfold/domain/records';
import { useMemo } from 'react';
import { showErrorNotice, showNotice } from '../../../components/Notice';
import { createId } from '../../../services/ids';
import { useSession } from '../../../store/SessionProvider';

/** Runs an edit outside a form and shows its refusal as a notice. Returns its result, or null. */
export function attemptEdit(runEdit) {
  try {
    return runEdit();
  } catch (error) {
    showErrorNotice(error);
    return null;
  }
}

function createTripEditor(engine, tripId) {
  const enqueueMutation = (mutation) => engine.enqueueMutation(tripId, mutation);
  const undoMutation = (activityId) =>
    attemptEdit(() => enqueueMutation({ name: 'undoActivity', args: { activityId } }));
  const offerUndo = (mutationId, message) =>
    showNotice({ message, action: { label: 'Undo', onPress: () => undoMutation(mutationId) } });

  return {
    runMutation: (name, args) => enqueueMutation({ name, args }),
    /** An itinerary item's `fields` include its `dayId`. */
    createRecord: (kind, fields) =>
      enqueueMutation(kind.createInsertMutation({ id: createId(), ...fields })),
    /**
     * Sends only the `values` that differ from `baseRecord`, the record as its form opened. A record
     * that was deleted since then is restored with `values`.
     */
    updateRecord(kind, baseRecord, values) {
      const fieldChanges = getFieldChanges(kind, baseRecord, values);
      if (!fieldChanges) return null;
      const { mutationId, isRestored } = engine.enqueueEdit(tripId, {
        ...kind.createUpdateMutation(baseRecord, fieldChanges),
        restoreMutation: kind.isUndoable && kind.createRestoreMutation(baseRecord),
      });
      if (isRestored) {
        showNotice({ message: 'This was deleted while you edited it. Saving brought it back.' });
      }
      return mutationId;
    },
    /** Shows the outcome, with Undo where the kind allows it. */
    deleteRecord(kind, record) {
      const mutationId = attemptEdit(() => enqueueMutation(kind.createDeleteMutation(record)));
      if (mutationId && kind.isUndoable) offerUndo(mutationId, `Deleted ${kind.getLabel(record)}`);
      return mutationId;
    },
    undoMutation,
    offerUndo,
  };
}

/**
 * Edits a trip, online or offline. Each edit is synchronous: it returns its mutation id, or throws
 * a ReasonError (which `useSchemaForm` or `attemptEdit` shows) and changes nothing.
 */
export function useTripEditor(tripId) {
  const { engine } = useSession();
  return useMemo(() => createTripEditor(engine, tripId), [engine, tripId]);
}
