import { planItineraryAddition } from '@roamfold/domain/itinerary';
import { formatCount } from '@roamfold/domain/text';
import { showNotice } from '../../../components/Notice';
import { useItineraryDays } from './useTrip';
import { useTripEditor } from './useTripEditor';

const MAX_NAMED_ITEM_COUNT = 3;

function describeAddition({ addedCount, omittedItems }) {
  const addedText = `Added ${formatCount(addedCount, 'item')}.`;
  if (omittedItems.length === 0) return addedText;
  const titles = omittedItems.slice(0, MAX_NAMED_ITEM_COUNT).map(({ title }) => `“${title}”`);
  const otherCount = omittedItems.length - titles.length;
  return `${addedText} No room for ${titles.join(', ')}${otherCount > 0 ? ` and ${otherCount} more` : ''}.`;
}

/** Returns a function that adds `{ dayId, items }` days in one undoable step and shows the outcome. */
export function useItineraryAddition(tripId) {
  const days = useItineraryDays(tripId);
  const editor = useTripEditor(tripId);
  return function addDays(newDays, { shouldReplace = false } = {}) {
    const plan = planItineraryAddition(days, newDays, shouldReplace);
    const message = describeAddition(plan);
    if (plan.addedCount === 0) showNotice({ message });
    else editor.offerUndo(editor.runMutation('addItineraryItems', plan.args), message);
  };
}
