import { assertCondition } from '@roamfold/domain/errors';
import { applyMutation, isMutationProcessed } from '@roamfold/domain/mutations';
import { createDocumentOverlay } from '@roamfold/domain/records';

const NO_DOCUMENTS = Object.freeze({});

/** The last replay over each cached server state, so that a new edit replays only itself. */
const replaysByServerDocuments = new WeakMap();

export function createViewOverlay(documents) {
  return createDocumentOverlay((collection, id) => documents[collection]?.[id]);
}

export function applyQueueEntry(overlay, entry) {
  const { tripId, userId, updatedAt, name } = entry;
  assertCondition(
    name === 'createTrip' || overlay.get('trips', tripId),
    'trip-unavailable',
    `trip ${tripId} is not on this device`,
  );
  return applyMutation(overlay, entry, { tripId, userId, now: updatedAt, isAuthoritative: false });
}

function replayEntries(documents, entries, syncState) {
  const overlay = createViewOverlay(documents);
  for (const entry of entries) {
    if (entry.rejection || isMutationProcessed(syncState, entry)) continue;
    try {
      applyQueueEntry(overlay, entry);
    } catch {
      // The entry stays queued: only the server decides that it is refused.
    }
  }

  const changedCollections = {};
  for (const { collection, id, document } of overlay.listWrites()) {
    changedCollections[collection] ??= { ...documents[collection] };
    if (document) changedCollections[collection][id] = document;
    else delete changedCollections[collection][id];
  }
  return { ...documents, ...changedCollections };
}

/** Returns what screens show: `{ [collection]: { [id]: document } }` with pending edits applied. */
export function selectTripDocuments({ sync }, tripId) {
  const cache = sync.caches[tripId];
  const entries = sync.queues[tripId];
  if (!cache || !entries) return cache?.documents ?? NO_DOCUMENTS;

  const replay = replaysByServerDocuments.get(cache.documents);
  if (replay?.entries === entries) return replay.documents;
  const isExtension = replay?.entries.every((entry, index) => entry === entries[index]);
  const documents = isExtension
    ? replayEntries(replay.documents, entries.slice(replay.entries.length), cache.syncState)
    : replayEntries(cache.documents, entries, cache.syncState);
  replaysByServerDocuments.set(cache.documents, { entries, documents });
  return documents;
}
