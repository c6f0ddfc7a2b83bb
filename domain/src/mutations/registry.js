import { bookingKind } from '../bookings/index.js';
import { createHistoryMutations } from '../history/index.js';
import { itineraryItemKind, itineraryMutations } from '../itinerary/index.js';
import { journeyMutations } from '../journeys/index.js';
import { packingItemKind, packingMutations, privatePackingItemKind } from '../packing/index.js';
import { readinessMutations, taskKind } from '../readiness/index.js';
import { defineCollection, systemCollections } from '../records/index.js';
import { tripKind, tripMutations } from '../trips/index.js';

const recordKinds = [
  itineraryItemKind,
  packingItemKind,
  privatePackingItemKind,
  bookingKind,
  taskKind,
];

/** Mutations beyond each kind's create, update and delete. An equal name replaces the default. */
const customMutations = {
  ...tripMutations,
  ...itineraryMutations,
  ...packingMutations,
  ...journeyMutations,
  ...readinessMutations,
};

function indexByName(entries) {
  return Object.fromEntries(entries.map((entry) => [entry.name, entry]));
}

export const kindsByName = indexByName([tripKind, ...recordKinds]);

export const collectionsByName = indexByName([
  defineCollection('trips', { getPath: () => 'trips', isListened: false }),
  ...systemCollections,
  ...recordKinds.map(({ collection }) => collection),
]);

export const mutationsByName = new Map(
  [
    ...recordKinds.map(({ mutations }) => mutations),
    createHistoryMutations(kindsByName),
    customMutations,
  ].flatMap(Object.entries),
);
