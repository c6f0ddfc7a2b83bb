import { attemptEdit, useTripEditor } from '../../tripData/hooks/useTripEditor';

/** Returns `setAnswer(item, { choice, reason? })` for the user's own answer. */
export function useSetAnswer(tripId) {
  const editor = useTripEditor(tripId);
  return ({ id, dayId }, answer) =>
    attemptEdit(() => editor.runMutation('setItemAnswer', { id, dayId, ...answer }));
}
