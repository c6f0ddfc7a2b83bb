import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createAiService } from '../../functions/src/generation/aiService.js';
import { runGeneration } from '../../functions/src/generation/runGeneration.js';
import {
  createSharedTrip,
  createTestUsers,
  dependencies,
  firestore,
  readCollection,
  readDocument,
} from '../../functions/src/testing/backend.js';
import { getClientFirestore } from '../../functions/src/testing/rules.js';
import { startFakeAiServer } from './fakeAiServer.js';

let server;
let requests;
let aiService;
let logger;
let owner;
let member;
let tripId;

beforeEach(async () => {
  requests = [];
  logger = { warn: jest.fn() };
  server = await startFakeAiServer(0, (request) => requests.push(request));
  const baseUrl = `http://127.0.0.1:${server.address().port}/v1/`;
  aiService = createAiService({ baseUrl, model: 'fake', getApiKey: () => 'key' });
  [owner, member] = await createTestUsers(2);
  ({ tripId } = await createSharedTrip(owner, [member], { title: 'Secret title', dayCount: 4 }));
}, 60_000);

afterEach(() => server.close().closeAllConnections());

function startJob(wishes, overrides, jobId = randomUUID()) {
  const input = {
    tripId,
    jobId,
    kind: 'itinerary',
    options: { interests: ['Food'], pace: 'packed', wishes },
  };
  return owner
    .callAction('startGeneration', input, { aiService, ...overrides })
    .then(() => `trips/${tripId}/aiJobs/${jobId}`);
}

async function runJob(wishes, elapsedMs = 0) {
  const path = await startJob(wishes);
  const { createdAt } = await readDocument(path);
  await runGeneration(
    { ...dependencies, aiService, logger, getNow: () => createdAt + elapsedMs },
    firestore.doc(path),
  );
  return readDocument(path);
}

const readUsedCount = async () =>
  (await readDocument(`users/${owner.id}/quotas/generations`)).usedCount;

test('a 60-day trip is generated in parts, counts once, and sends nothing personal', async () => {
  ({ tripId } = await createSharedTrip(owner, [], { title: 'Secret title', dayCount: 60 }));
  const { result } = await runJob();
  expect(result.days.map(({ items }) => items.length)).toEqual(Array(60).fill(7));
  expect([requests.length, await readUsedCount()]).toEqual([15, 1]);
  for (const secret of ['Secret title', owner.displayName, owner.id, tripId]) {
    expect(JSON.stringify(requests)).not.toContain(secret);
  }
}, 60_000);

test('an off-schema answer is retried once with its violations', async () => {
  expect(await runJob('fake:off-schema-once')).toMatchObject({ status: 'done' });
  expect(requests[1].messages.at(-1).content).toMatch(/days: .*exactly 4/);
});

test.each([
  ['429', 'ai-busy', 3],
  ['503', 'ai-busy', 3],
  ['truncated', 'ai-invalid', 2],
  ['off-schema', 'ai-invalid', 2],
])(
  'mode %s fails with %s after %d requests and changes no day',
  async (mode, reason, requestCount) => {
    expect(await runJob(`fake:${mode}`)).toMatchObject({ status: 'failed', reason });
    expect(requests).toHaveLength(requestCount);
    expect(logger.warn.mock.calls).toEqual([[expect.stringContaining(reason)]]);
    expect(await readCollection(`trips/${tripId}/days`)).toEqual([]);
  },
);

test('a slow answer fails 30 s after the job was created', async () => {
  expect(await runJob('fake:slow', 29_800)).toMatchObject({
    status: 'failed',
    reason: 'ai-timeout',
  });
  expect(await readUsedCount()).toBe(1);
});

test('a job that never reaches the service costs no quota', async () => {
  expect(await runJob(null, 31_000)).toMatchObject({ reason: 'ai-timeout' });
  server.close();
  expect(await runJob()).toMatchObject({ reason: 'ai-unreachable' });
  await expect(startJob(null, { aiService: null })).rejects.toMatchObject({
    reason: 'ai-not-configured',
  });
  expect(await readUsedCount()).toBe(0);
});

test('40 concurrent requests create exactly 20 jobs, and the next UTC day allows more', async () => {
  const now = Date.now();
  const results = await Promise.allSettled(
    Array.from({ length: 40 }, () => startJob(null, { getNow: () => now })),
  );
  expect(results.flatMap(({ reason }) => reason?.reason ?? [])).toEqual(
    Array(20).fill('generation-limit'),
  );
  expect(await readCollection(`trips/${tripId}/aiJobs`)).toHaveLength(20);
  const startNextDayJob = () => startJob(null, { getNow: () => now + 86_400_000 }, 'repeated');
  await Promise.all([startNextDayJob(), startNextDayJob()]);
  expect(await readUsedCount()).toBe(1);
}, 60_000);

test('only its requester reads a job, and no client writes a job or the quota', async () => {
  const path = await startJob();
  const client = getClientFirestore(owner);
  await assertSucceeds(client.doc(path).get());
  await assertFails(getClientFirestore(member).doc(path).get());
  await assertFails(client.doc(path).update({ status: 'done' }));
  await assertFails(client.doc(`trips/${tripId}/aiJobs/own`).set({ userId: owner.id }));
  await assertFails(client.doc(`users/${owner.id}/quotas/generations`).set({ usedCount: 0 }));
});
