import assert from 'node:assert/strict';
import { IDEAS_DAY_ID, MAX_DAY_ITEM_COUNT } from '@roamfold/domain/itinerary';
import { getMutationId } from '@roamfold/domain/mutations';
import { getDayCount } from '@roamfold/domain/time';
import { MAX_TRIP_DAY_COUNT } from '@roamfold/domain/trips';
import { selectTripDocuments } from '../client/src/sync/tripView.js';
import { TRIP_ID } from './userActions.js';

const getCollection = (collections, name) => collections[`trips/${TRIP_ID}/${name}`] ?? {};
const listItems = (collections) =>
  Object.values(getCollection(collections, 'days')).flatMap(({ items }) => items);

function listNewDocuments(previousCollections, collections, name) {
  const previousDocuments = getCollection(previousCollections, name);
  return Object.entries(getCollection(collections, name))
    .filter(([id]) => !previousDocuments[id])
    .map(([, document]) => document);
}

function assertDays(trip, previousCollections, collections, canOverflow) {
  const previousDays = getCollection(previousCollections, 'days');
  for (const { id, items } of Object.values(getCollection(collections, 'days'))) {
    const isSorted = items.every(
      (item, index) => item.dayId === id && (items[index - 1]?.position ?? '') < item.position,
    );
    assert(isSorted, `items of day ${id} are misplaced or out of order`);
    if (id === IDEAS_DAY_ID || items.length === 0) continue;
    assert(trip.dayIds.includes(id), `removed day ${id} still has items`);
    const maxCount = Math.max(MAX_DAY_ITEM_COUNT, previousDays[id]?.items.length ?? 0);
    assert(canOverflow || items.length <= maxCount, `day ${id} grew to ${items.length} items`);
  }
}

/** Checks one commit: the trip is well formed, limits hold, and no item vanishes or doubles. */
export function assertCommit(previousCollections, collections) {
  const trip = collections.trips[TRIP_ID];
  const dayCount = getDayCount(trip.startDate, trip.endDate);
  assert(dayCount <= MAX_TRIP_DAY_COUNT);
  assert.equal(new Set(trip.dayIds).size, dayCount);
  assert.equal(trip.legs[0].dayCount, dayCount);

  const newEntries = listNewDocuments(previousCollections, collections, 'activityEntries');
  const canOverflow = newEntries.some(({ summary }) =>
    /^(changed the dates|undid|restored)/.test(summary),
  );
  assertDays(trip, previousCollections, collections, canOverflow);

  const items = listItems(collections);
  const accountedIds = new Set(items.map(({ id }) => id));
  assert.equal(accountedIds.size, items.length, 'an item is on two days');
  [...newEntries, ...listNewDocuments(previousCollections, collections, 'changeChunks')]
    .flatMap(({ changes }) => changes)
    .forEach(({ id, after }) => after || accountedIds.add(id));
  for (const { id } of listItems(previousCollections)) {
    assert(accountedIds.has(id), `item ${id} vanished without a logged deletion`);
  }
}

function assertRunConverged({ collections }, run) {
  const trip = collections.trips[TRIP_ID];
  const documents = selectTripDocuments(run.store.getState(), TRIP_ID);
  const isMember = trip.memberIds.includes(run.device.userId);
  assert.deepEqual(documents.trips?.[TRIP_ID], isMember ? trip : undefined);
  for (const name of ['days', 'packingItems']) {
    assert.deepEqual(documents[name] ?? {}, isMember ? getCollection(collections, name) : {});
  }
  const hasCachedCopy = [...run.device.storedItems.keys()].some((key) => /:tripShard:/.test(key));
  assert.equal(hasCachedCopy, isMember, `cached copy of ${run.device.userId}`);
}

/** Checks the promise once every fault has ended and the system is idle. */
export function assertConvergence(world) {
  const { server, devices, acceptedMutationIds, runsByMutationId } = world;
  const runs = devices.flatMap((device) => [...device.runs]);
  const heldEntries = runs.flatMap((run) => run.store.getState().sync.queues[TRIP_ID] ?? []);
  const heldIds = heldEntries.map(getMutationId).sort();
  for (const entry of heldEntries) {
    const id = getMutationId(entry);
    assert(
      entry.rejection && server.verdicts.get(id)?.isRejected,
      `mutation ${id} is still queued`,
    );
  }
  runs.forEach((run) => assertRunConverged(server, run));

  const storedIds = devices
    .flatMap(({ storedItems }) => [...storedItems.keys()])
    .flatMap((key) => key.split(':queue:')[1] ?? []);
  assert.deepEqual(storedIds.sort(), heldIds, 'stored and held mutations differ');

  for (const [id, run] of runsByMutationId) {
    if (!acceptedMutationIds.has(id) && !run.isAlive) continue;
    const verdict = server.verdicts.get(id);
    assert(verdict, `accepted mutation ${id} never reached the server`);
    if (!verdict.isRejected || heldIds.includes(id)) continue;
    const retryId = world.retryIdsByMutationId.get(id);
    const isResolved = server.verdicts.has(retryId) || world.discardedMutationIds.has(id);
    assert(isResolved, `refused mutation ${id} was dropped`);
  }
}
