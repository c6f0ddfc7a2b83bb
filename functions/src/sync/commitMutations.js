import { assertCondition } from '@roamfold/domain/errors';
import { collectionsByName, getMutationId } from '@roamfold/domain/mutations';
import { createDocumentOverlay } from '@roamfold/domain/records';
import { incrementRateCounter, MINUTE_MS } from '../platform/rateLimit.js';
import { applyBatch } from './applyBatch.js';
import { runWithLoadedDocuments } from './runWithLoadedDocuments.js';
import { createSyncState, getSyncStatePath } from './syncState.js';

const MEMBER_RATE_LIMIT = { maxCallCount: 1200, windowMs: MINUTE_MS };
const MAX_REJECTION_COUNT = 1500;

/** Assumed until the sync state is loaded, so that the first run discovers the mutations' reads. */
const ASSUMED_SYNC_STATE = { ...createSyncState(), isMember: true };

/**
 * Preconditions guard only written documents. A commit that writes the trip therefore also writes
 * the other members' sync states, which makes their calls in flight retry against the new trip.
 */
function listInvalidations(trip, userId, request) {
  const tripRevision = getMutationId(request.mutations.at(-1));
  return trip.memberIds
    .filter((memberId) => memberId !== userId)
    .map((memberId) => ({ path: getSyncStatePath(trip.id, memberId), patch: { tripRevision } }));
}

/**
 * One attempt to commit a push request atomically with the caller's sync state. `store.commit`
 * rejects when a written document changed after it was read.
 *
 * @param store `{ getAll(paths), commit(writes) }`; see `createDocumentStore`.
 * @param call.authorizeAccount Runs for a caller whom no sync state admits as a member.
 * @param [call.isOversized] Refuses the request's new mutations as too large to commit.
 */
export async function commitMutations(store, call) {
  const { userId, request, receivedAt, authorizeAccount } = call;
  const scope = { tripId: request.tripId, userId };
  const syncStatePath = getSyncStatePath(request.tripId, userId);
  const getPath = (collection, id) => `${collectionsByName[collection].getPath(scope)}/${id}`;

  const { result, loadedDocuments } = await runWithLoadedDocuments(store, (readPath) => {
    const storedSyncState = readPath(syncStatePath);
    const previousSyncState =
      storedSyncState === undefined
        ? ASSUMED_SYNC_STATE
        : { ...createSyncState(), ...storedSyncState };
    const documents = createDocumentOverlay((collection, id) => readPath(getPath(collection, id)));
    const outcome = applyBatch({ ...call, documents, previousSyncState });
    return { ...outcome, previousSyncState, documentWrites: documents.listWrites() };
  });
  const { previousSyncState, syncState, documentWrites, unexpectedErrors } = result;

  if (!previousSyncState.isMember) await authorizeAccount();
  const rateCounter = incrementRateCounter(syncState.rateCounter, MEMBER_RATE_LIMIT, receivedAt);
  assertCondition(
    Object.keys(syncState.rejections).length <= MAX_REJECTION_COUNT,
    'rate-limited',
    `unacknowledged rejection count must be <= ${MAX_REJECTION_COUNT}`,
    { retryAfterMs: 1000 },
  );

  const createWrite = (path, data) => ({ path, data, previous: loadedDocuments.get(path) });
  const writtenTrip = documentWrites.find(({ collection }) => collection === 'trips')?.document;
  await store.commit([
    createWrite(syncStatePath, { ...syncState, rateCounter }),
    ...documentWrites.map(({ collection, id, document }) =>
      createWrite(getPath(collection, id), document),
    ),
    ...(writtenTrip ? listInvalidations(writtenTrip, userId, request) : []),
  ]);

  const rejections = request.mutations
    .map(getMutationId)
    .filter((mutationId) => syncState.rejections[mutationId])
    .map((mutationId) => ({ mutationId, ...syncState.rejections[mutationId] }));
  return { rejections, unexpectedErrors };
}
