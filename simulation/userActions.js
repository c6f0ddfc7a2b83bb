import { ReasonError } from '@roamfold/domain/errors';
import { IDEAS_DAY_ID, itineraryItemKind } from '@roamfold/domain/itinerary';
import { getMutationId } from '@roamfold/domain/mutations';
import { getFieldChanges } from '@roamfold/domain/records';
import { addDaysToDate } from '@roamfold/domain/time';
import { selectRejectedEntries } from '../client/src/sync/selectors.js';
import { selectTripDocuments } from '../client/src/sync/tripView.js';

export const TRIP_ID = 'trip';

const createItem = ({ uniqueText, dayId }) =>
  itineraryItemKind.createInsertMutation({ id: uniqueText, dayId, title: uniqueText });

const updateItem = ({ random, item, uniqueText }) =>
  item &&
  itineraryItemKind.createUpdateMutation(
    item,
    getFieldChanges(itineraryItemKind, item, {
      [random.pickElement(['title', 'note'])]: uniqueText,
    }),
  );

const deleteItem = ({ item }) => item && itineraryItemKind.createDeleteMutation(item);

function moveItem({ random, documents, item, dayId }) {
  const afterItemId = random.pickElement(documents.days?.[dayId]?.items ?? [])?.id ?? null;
  const args = { id: item?.id, dayId: item?.dayId, targetDayId: dayId, afterItemId };
  return item && { name: 'moveItineraryItem', args };
}

function addItems({ random, uniqueText, dayId }) {
  const items = Array.from({ length: random.getInteger(1, 8) }, () => ({ title: uniqueText }));
  const args = { shouldReplace: random.getBoolean(0.3), days: [{ dayId, items }] };
  return { name: 'addItineraryItems', args };
}

function changePacking({ random, documents, uniqueText }) {
  const { id } = random.pickElement(Object.values(documents.packingItems ?? {})) ?? {};
  if (!id || random.getBoolean(0.1)) {
    const items = Array.from({ length: 12 }, (_, index) => ({ name: `${uniqueText} ${index}` }));
    return { name: 'addPackingItems', args: { items } };
  }
  if (random.getBoolean(0.15)) return { name: 'deletePackingItem', args: { id } };
  return { name: 'setPackingItemPacked', args: { id, isPacked: random.getBoolean(0.7) } };
}

function changeDates({ random, trip }) {
  const startDate = addDaysToDate(trip.startDate, random.getInteger(-2, 2));
  return {
    name: 'updateTrip',
    args: {
      changes: { startDate, endDate: addDaysToDate(startDate, random.getInteger(0, 5)) },
      base: { startDate: trip.startDate, endDate: trip.endDate },
      shouldKeepItemDates: random.getBoolean(0.5),
    },
  };
}

function undoActivity({ random, documents }) {
  const activityId = random.pickElement(Object.keys(documents.activityEntries ?? {}));
  return activityId && { name: 'undoActivity', args: { activityId } };
}

const restoreOverwrittenValue = ({ random, documents }) =>
  random.pickElement(Object.values(documents.conflictNotices ?? {}))?.restoreMutation;

const WEIGHTED_MUTATION_BUILDERS = [
  ...Array(3).fill([createItem, updateItem, moveItem, changePacking]).flat(),
  deleteItem,
  addItems,
  changeDates,
  undoActivity,
  restoreOverwrittenValue,
];

/** Returns null when the app refuses the edit at once, as a form would show. */
function attemptEdit(runEdit) {
  try {
    return runEdit();
  } catch (error) {
    if (error instanceof ReasonError) return null;
    throw error;
  }
}

export function editTrip(world, run) {
  const { random } = world;
  const documents = selectTripDocuments(run.store.getState(), TRIP_ID);
  const trip = documents.trips?.[TRIP_ID];
  if (!trip) return;
  const items = Object.values(documents.days ?? {}).flatMap((day) => day.items);
  const mutation = random.pickElement(WEIGHTED_MUTATION_BUILDERS)({
    random,
    documents,
    trip,
    // Few targets, so that members often edit the same item.
    item: random.pickElement(items.slice(0, 6)),
    dayId: random.pickElement([...trip.dayIds, IDEAS_DAY_ID]),
    uniqueText: `text${(world.editCount += 1)}`,
  });
  const mutationId = mutation && attemptEdit(() => run.engine.enqueueMutation(TRIP_ID, mutation));
  if (mutationId) world.runsByMutationId.set(mutationId, run);
}

export function resolveRejection(world, run) {
  const entry = world.random.pickElement(selectRejectedEntries(run.store.getState()));
  if (!entry) return;
  if (world.random.getBoolean(0.5)) {
    run.engine.discardRejectedEntry(entry);
    world.discardedMutationIds.add(getMutationId(entry));
    return;
  }
  const mutationId = attemptEdit(() => run.engine.retryRejectedEntry(entry));
  if (!mutationId) return;
  world.runsByMutationId.set(mutationId, run);
  world.retryIdsByMutationId.set(getMutationId(entry), mutationId);
}
