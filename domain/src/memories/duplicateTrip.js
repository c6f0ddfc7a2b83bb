import { assertCondition } from '../errors/index.js';
import {
  IDEAS_DAY_ID,
  listItineraryDays,
  MAX_DAY_ITEM_COUNT,
  MAX_IDEA_COUNT,
} from '../itinerary/index.js';
import { splitIntoChunks } from '../lists/index.js';
import { privatePackingItemKind } from '../packing/index.js';
import { redactCopiedContent } from '../publishing/index.js';
import { pickFields } from '../records/index.js';
import { createInitialSchedule, tripFieldsSchema } from '../trips/index.js';

const ITEM_FIELD_NAMES = ['title', 'time', 'placeName', 'lat', 'lng', 'note'];
const PACKING_FIELD_NAMES = ['name', 'category', 'quantity', 'scope'];
/** Keeps a mutation of the longest items within one request. */
const IDEA_BATCH_SIZE = 100;

export const duplicateFormSchema = tripFieldsSchema.pick({ title: true, startDate: true });

function createItemsMutation(dayId, items) {
  const days = [{ dayId, items: items.map((item) => pickFields(item, ITEM_FIELD_NAMES)) }];
  return items.length > 0 ? { name: 'addItineraryItems', args: { days } } : [];
}

/** Items of a day that is over its limit, after a shortening, become ideas. */
function listItineraryMutations(trip, dayDocuments, dayIds) {
  const days = listItineraryDays(trip, dayDocuments);
  const ideas = days
    .flatMap(({ items }) => items.slice(MAX_DAY_ITEM_COUNT))
    .concat(dayDocuments[IDEAS_DAY_ID]?.items ?? []);
  assertCondition(
    ideas.length <= MAX_IDEA_COUNT,
    'record-limit',
    `idea count must be <= ${MAX_IDEA_COUNT}, got ${ideas.length}`,
    { maxCount: MAX_IDEA_COUNT, pluralNoun: 'ideas' },
  );
  const ideaBatches = splitIntoChunks(ideas, IDEA_BATCH_SIZE);
  return [
    ...days.flatMap(({ dayIndex, items }) =>
      createItemsMutation(dayIds[dayIndex], items.slice(0, MAX_DAY_ITEM_COUNT)),
    ),
    ...ideaBatches.flatMap((items) => createItemsMutation(IDEAS_DAY_ID, items)),
  ];
}

/**
 * Returns the mutations that build a copy of `trip` from its `documents`: the route, the plan and
 * the unticked packing list. Members, bookings, their codes and the journal belong to the original.
 */
export function listDuplicateMutations(trip, documents, { title, startDate }) {
  const { legs, type, styleTags } = trip;
  const { bookings = {}, privatePackingItems = {} } = documents;
  const { days, packingItems } = redactCopiedContent(
    { days: documents.days ?? {}, packingItems: documents.packingItems ?? {} },
    Object.values(bookings),
  );
  const items = Object.values(packingItems).map((item) => pickFields(item, PACKING_FIELD_NAMES));
  return [
    { name: 'createTrip', args: { title, startDate, legs, type, styleTags } },
    ...listItineraryMutations(trip, days, createInitialSchedule(startDate, legs).dayIds),
    ...(items.length > 0 ? [{ name: 'addPackingItems', args: { items } }] : []),
    ...Object.values(privatePackingItems).map((item) =>
      privatePackingItemKind.createInsertMutation(item),
    ),
  ];
}
