import { answerMutations } from '../answers/index.js';
import { addBookings, bookingKind } from '../bookings/index.js';
import {
  discussionCollections,
  discussionMutations,
  tripCommentKind,
} from '../discussion/index.js';
import { expenseKind } from '../expenses/index.js';
import { createHistoryMutations, defineRestoreMutation } from '../history/index.js';
import { itineraryItemKind, itineraryMutations } from '../itinerary/index.js';
import {
  journalEntryKind,
  journalIndexCollection,
  journalMutations,
  privateJournalEntryKind,
} from '../journal/index.js';
import { journeyMutations } from '../journeys/index.js';
import { coverMutations, mediaCollection } from '../media/index.js';
import { packingItemKind, packingMutations, privatePackingItemKind } from '../packing/index.js';
import { pollKind, pollMutations } from '../polls/index.js';
import { readinessMutations, taskKind } from '../readiness/index.js';
import { defineCollection, systemCollections } from '../records/index.js';
import { todayMutations } from '../today/todayMutations.js';
import { tripKind, tripMutations } from '../trips/index.js';

const recordKinds = [
  itineraryItemKind,
  packingItemKind,
  privatePackingItemKind,
  bookingKind,
  taskKind,
  tripCommentKind,
  pollKind,
  journalEntryKind,
  privateJournalEntryKind,
  expenseKind,
];

/** Mutations beyond each kind's create, update and delete. An equal name replaces the default. */
const customMutations = {
  ...tripMutations,
  ...itineraryMutations,
  ...packingMutations,
  addBookings,
  ...journeyMutations,
  ...readinessMutations,
  ...answerMutations,
  ...discussionMutations,
  ...pollMutations,
  ...journalMutations,
  ...coverMutations,
  ...todayMutations,
  restoreRecord: defineRestoreMutation(recordKinds, (name) => mutationsByName.get(name)),
};

function indexByName(entries) {
  return Object.fromEntries(entries.map((entry) => [entry.name, entry]));
}

export const kindsByName = indexByName([tripKind, ...recordKinds]);

export const collectionsByName = indexByName([
  defineCollection('trips', { getPath: () => 'trips', isListened: false }),
  ...systemCollections,
  ...discussionCollections,
  mediaCollection,
  journalIndexCollection,
  ...recordKinds.map(({ collection }) => collection),
]);

export const mutationsByName = new Map(
  [
    ...recordKinds.map(({ mutations }) => mutations),
    createHistoryMutations(kindsByName),
    customMutations,
  ].flatMap(Object.entries),
);
