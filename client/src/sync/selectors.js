import { selectTripDocuments } from './tripView.js';

const NO_ENTRIES = Object.freeze([]);
const summariesByQueue = new WeakMap();

/** Returns the trip once its content is on the device, or null. */
export function selectTrip(state, tripId) {
  return selectTripDocuments(state, tripId).trips?.[tripId] ?? null;
}

/** Returns the user's trips with pending edits applied, those created offline included. */
export function selectTrips(state) {
  const { listedTrips, queues, departures } = state.sync;
  return Object.keys({ ...listedTrips, ...queues })
    .filter((tripId) => !departures[tripId])
    .map((tripId) => (queues[tripId] && selectTrip(state, tripId)) ?? listedTrips?.[tripId])
    .filter(Boolean);
}

function summarizeQueue(entries) {
  const rejectedEntries = entries.filter(({ rejection }) => rejection);
  const recordStatuses = new Map();
  entries.forEach(({ recordIds }) => recordIds.forEach((id) => recordStatuses.set(id, 'pending')));
  for (const { recordIds } of rejectedEntries) {
    recordIds.forEach((id) => recordStatuses.set(id, 'rejected'));
  }
  return { pendingCount: entries.length - rejectedEntries.length, rejectedEntries, recordStatuses };
}

/** Returns `{ pendingCount, rejectedEntries, recordStatuses }` of one trip's queue. */
export function selectQueueSummary({ sync }, tripId) {
  const entries = sync.queues[tripId] ?? NO_ENTRIES;
  if (!summariesByQueue.has(entries)) summariesByQueue.set(entries, summarizeQueue(entries));
  return summariesByQueue.get(entries);
}

export function selectRejectedEntries(state) {
  return Object.keys(state.sync.queues).flatMap(
    (tripId) => selectQueueSummary(state, tripId).rejectedEntries,
  );
}

/** Counts pending and refused edits over all trips. */
export function selectUnsavedCount({ sync }) {
  return Object.values(sync.queues).reduce((count, entries) => count + entries.length, 0);
}

export function selectHasStorageFailure({ sync }) {
  return Object.keys(sync.storageFailures).length > 0;
}

/** Returns the device values whose key starts with `prefix`. */
export function selectDeviceValues({ deviceValues }, prefix) {
  return Object.keys(deviceValues)
    .filter((name) => name.startsWith(prefix) && deviceValues[name])
    .map((name) => deviceValues[name]);
}
