import { DOCUMENT_FORMAT_VERSION } from '@roamfold/domain/records';

/** One client is one run of the app that edited the trip. The least recently used go first. */
const MAX_CLIENT_COUNT = 2000;

export function getSyncStatePath(tripId, userId) {
  return `trips/${tripId}/syncStates/${userId}`;
}

export function createSyncState() {
  return {
    formatVersion: DOCUMENT_FORMAT_VERSION,
    isMember: false,
    accessEndReason: null,
    clients: {},
    rejections: {},
    rateCounter: null,
  };
}

export function pruneClients(clients) {
  const entries = Object.entries(clients);
  if (entries.length <= MAX_CLIENT_COUNT) return clients;
  entries.sort(([, first], [, second]) => second.usedAt - first.usedAt);
  return Object.fromEntries(entries.slice(0, MAX_CLIENT_COUNT));
}
