import { randomBytes, randomUUID } from 'node:crypto';
import { createInviteCode, INVITE_CODE_LENGTH } from '@roamfold/domain/invites';
import { PROTOCOL_VERSION } from '@roamfold/domain/mutations';
import { unpackDocument } from '@roamfold/domain/records';
import { createTripArguments } from '@roamfold/domain/testing';
import { routeAction } from '../actions.js';
import { runJob } from '../jobs/runJob.js';
import { getDependencies } from '../platform/dependencies.js';
import { pushMutations } from '../sync/pushMutations.js';

export const dependencies = getDependencies();
export const { firestore } = dependencies;

afterAll(() => firestore.terminate());

export async function readDocument(path) {
  const data = (await firestore.doc(path).get()).data();
  return data && unpackDocument(data);
}

export async function readCollection(path) {
  const { docs } = await firestore.collection(path).get();
  return docs.map((snapshot) => unpackDocument(snapshot.data()));
}

/** Does what the job trigger does in production, until no job is left. */
export async function runPendingJobs(jobDependencies = dependencies) {
  const { docs } = await firestore.collection('jobs').get();
  for (const snapshot of docs) await runJob(jobDependencies, snapshot);
  if (docs.length > 0) await runPendingJobs(jobDependencies);
}

/** Returns a signed-in caller with no profile, whose calls run the real handlers in-process. */
export function createTestCaller(id = randomUUID()) {
  const auth = { uid: id, token: { auth_time: Math.floor(Date.now() / 1000) } };
  const clientId = randomUUID();
  let sequence = 0;

  const createPushRequest = (tripId, mutations) => ({
    protocolVersion: PROTOCOL_VERSION,
    tripId,
    sentAt: Date.now(),
    mutations: mutations.map((mutation) => ({
      clientId,
      sequence: (sequence += 1),
      updatedAt: Date.now(),
      ...mutation,
    })),
  });
  const sendPushRequest = (data, overrides) =>
    pushMutations({ ...dependencies, ...overrides }, { auth, data });

  return {
    id,
    auth,
    createPushRequest,
    sendPushRequest,
    /** Resolves to `{ rejections }`. */
    pushMutations: (tripId, mutations) => sendPushRequest(createPushRequest(tripId, mutations)),
    callAction: (action, input, overrides) =>
      routeAction({ ...dependencies, ...overrides }, { auth, data: { action, input } }),
  };
}

export async function createTestUser(displayName = 'Test Traveller') {
  const caller = createTestCaller();
  const handle = `user_${randomBytes(6).toString('hex')}`;
  await caller.callAction('createProfile', { displayName, handle });
  return { ...caller, displayName, handle };
}

export function createTestUsers(userCount) {
  return Promise.all(Array.from({ length: userCount }, () => createTestUser()));
}

export function createTestInviteCode() {
  return createInviteCode(randomBytes(INVITE_CODE_LENGTH));
}

/** Creates a trip with days `day-1`, `day-2`, … that `members` have joined. */
export async function createSharedTrip(owner, members = [], tripOptions = {}) {
  const tripId = randomUUID();
  const code = createTestInviteCode();
  await owner.pushMutations(tripId, [
    { name: 'createTrip', args: createTripArguments(tripOptions) },
  ]);
  await owner.callAction('claimInviteCode', { tripId, code });
  for (const member of members) await member.callAction('joinTrip', { code });
  return { tripId, code };
}
