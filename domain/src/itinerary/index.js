export {
  getDayLabel,
  getPlaceDetail,
  IDEAS_DAY_ID,
  listDayItems,
  MAX_DAY_ITEM_COUNT,
  MAX_IDEA_COUNT,
  resolveDayId,
} from './days.js';
export { createItemFormSchema, getItemFormValues } from './itemForm.js';
export { itineraryItemKind, itineraryItemSchema } from './itineraryItemKind.js';
export { itineraryMutations } from './itineraryMutations.js';
export { listDayLegs, listItineraryDays } from './listItineraryDays.js';
export { mergeRemovedDays, planDayMerges } from './mergeRemovedDays.js';
export { planItineraryAddition } from './planItineraryAddition.js';
