import { IDEAS_DAY_ID } from '@roamfold/domain/itinerary';
import { useCallback } from 'react';
import { attemptEdit, useTripEditor } from '../../tripData/hooks/useTripEditor';

/** Returns `moveItem(item, { targetDayId, afterItemId })`, which returns null when refused. */
export function useMoveItem(tripId) {
  const editor = useTripEditor(tripId);
  return useCallback(
    ({ id, dayId }, target) => {
      const args = { id, dayId, ...target };
      const mutationId = attemptEdit(() => editor.runMutation('moveItineraryItem', args));
      // Ideas sort by support, so the item may not be among those in view.
      if (mutationId && target.targetDayId === IDEAS_DAY_ID)
        editor.offerUndo(mutationId, 'Moved to Ideas');
      return mutationId;
    },
    [editor],
  );
}
