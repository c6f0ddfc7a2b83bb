import { IDEAS_DAY_ID, MAX_IDEA_COUNT } from '../itinerary/index.js';
import { listDuplicateMutations } from '../memories/duplicateTrip.js';
import { redactCopiedContent } from '../publishing/index.js';
import {
  convertTemplateToValues,
  getTemplateDayId,
  listUnscheduledItems,
} from './templateForms.js';

export function listTemplateDayIds(dayCount) {
  return Array.from({ length: dayCount }, (_, index) => getTemplateDayId(index + 1));
}

/** Returns `template`, or its part `content`, as a trip gets it. Only an owner has `redactions`. */
export function removeTemplateCodes({ redactions = [], ...template }, content = template) {
  const bookings = redactions.map(({ code }) => ({ confirmationCode: code }));
  return redactCopiedContent(content, bookings);
}

/**
 * Returns the mutations that create the trip of `tripArguments` and fill it from `template`.
 * `dayIds` names the template day of each trip day. Items of other days become ideas.
 */
export function listNewTripMutations(template, tripArguments, dayIds) {
  const { dayDocuments, items } = convertTemplateToValues(removeTemplateCodes(template));
  const ideas = listUnscheduledItems(dayDocuments, dayIds).slice(0, MAX_IDEA_COUNT);
  const documents = {
    days: { ...dayDocuments, [IDEAS_DAY_ID]: { items: ideas } },
    packingItems: items.map((item) => ({ ...item, scope: 'shared' })),
  };
  return listDuplicateMutations({ ...tripArguments, dayIds }, documents, tripArguments);
}
