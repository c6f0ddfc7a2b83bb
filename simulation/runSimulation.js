import assert from 'node:assert/strict';
import { createTripArguments } from '@roamfold/domain/testing';
import { createDevice, killRun, NO_FAULTS, setDeviceOnline, startRun } from './fakeDevice.js';
import { createFakeServer } from './fakeServer.js';
import { assertCommit, assertConvergence } from './invariants.js';
import { createRandom, createScheduler } from './scheduler.js';
import { editTrip, resolveRejection, TRIP_ID } from './userActions.js';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const SETTLING_DURATION_MS = 90_000;

function toggleConnection({ random }, { device }) {
  setDeviceOnline(device, random.getBoolean(0.6));
}

function toggleFault({ random }, { device }) {
  device[random.pickElement(Object.keys(NO_FAULTS))] = random.getBoolean(0.4);
}

function skewClock({ random }, { device }) {
  device.clockOffsetMs = random.pickElement([0, 600_000, -600_000, YEAR_MS, -YEAR_MS]);
}

function openTrip(world, device) {
  startRun(world, device).engine.openTrip(TRIP_ID);
}

function restartApp(world, run) {
  killRun(run);
  openTrip(world, run.device);
}

function toggleSecondTab(world, run) {
  if (run.device.runs.size > 1) killRun(run);
  else openTrip(world, run.device);
}

function toggleMembership({ server, random }, { device: { userId } }) {
  const trip = server.collections.trips?.[TRIP_ID];
  if (trip && trip.ownerId !== userId)
    server.setMembership(TRIP_ID, userId, random.getBoolean(0.6));
}

const WEIGHTED_STEPS = [
  [editTrip, 22],
  [resolveRejection, 3],
  [toggleConnection, 3],
  [toggleFault, 4],
  [restartApp, 2],
  [toggleSecondTab, 1],
  [skewClock, 1],
  [toggleMembership, 1],
].flatMap(([runStep, weight]) => Array(weight).fill(runStep));

function createWorld(seed) {
  const random = createRandom(seed);
  const scheduler = createScheduler(Date.UTC(2027, 0, 1));
  const deviceCount = random.getInteger(2, random.getBoolean(0.1) ? 20 : 4);
  const devices = Array.from({ length: deviceCount }, (_, index) =>
    createDevice(`user${random.getBoolean(0.2) ? 0 : index}`),
  );
  let previousCollections = {};

  function handleCommit({ collections, setMembership }) {
    const isCreation = !previousCollections.trips;
    assertCommit(previousCollections, collections);
    previousCollections = collections;
    if (isCreation) devices.forEach(({ userId }) => setMembership(TRIP_ID, userId, true));
  }

  return {
    random,
    scheduler,
    devices,
    server: createFakeServer({ scheduler, random, onCommit: handleCommit }),
    errors: [],
    runCount: 0,
    editCount: 0,
    /** A mutation counts as accepted once storage holds it, or while its run is alive. */
    acceptedMutationIds: new Set(),
    runsByMutationId: new Map(),
    discardedMutationIds: new Set(),
    retryIdsByMutationId: new Map(),
  };
}

/** Runs one seeded history, throws if an invariant breaks, and returns the server's verdicts. */
export async function runSimulation(seed, stepCount) {
  const world = createWorld(seed);
  const { random, scheduler, devices } = world;
  devices.forEach((device) => openTrip(world, device));
  await scheduler.advanceTime(1000);

  const [ownerRun] = devices[0].runs;
  setDeviceOnline(devices[0], random.getBoolean(0.8));
  const creation = { name: 'createTrip', args: createTripArguments({ dayCount: 3 }) };
  world.runsByMutationId.set(ownerRun.engine.enqueueMutation(TRIP_ID, creation), ownerRun);
  await scheduler.advanceTime(1000);

  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    const run = random.pickElement([...random.pickElement(devices).runs]);
    const runStep = random.pickElement(WEIGHTED_STEPS);
    if (run.isReady || ![editTrip, resolveRejection].includes(runStep)) runStep(world, run);
    await scheduler.advanceTime(random.getInteger(0, random.getBoolean(0.5) ? 20 : 600));
    assert.ifError(world.errors[0]);
  }

  devices.forEach((device) => setDeviceOnline(Object.assign(device, NO_FAULTS), true));
  await scheduler.advanceTime(SETTLING_DURATION_MS);
  assert.ifError(world.errors[0]);
  assertConvergence(world);
  return [...world.server.verdicts.values()];
}
