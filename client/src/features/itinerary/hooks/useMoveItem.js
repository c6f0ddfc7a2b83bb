import { useCallback } from 'react';
import { attemptEdit, useTripEditor } from '../../tripData/useTripEditor';

/** Returns `moveItem(item, { targetDayId, afterItemId })`, which returns null when refused. */
export function useMoveItem(tripId) {
  const editor = useTripEditor(tripId);
  return useCallback(
    ({ id, dayId }, target) =>
      attemptEdit(() => editor.runMutation('moveItineraryItem', { id, dayId, ...target })),
    [editor],
  );
}
