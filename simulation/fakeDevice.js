import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { createSyncContext, createSyncEngine } from '../client/src/sync/createSyncEngine.js';
import { syncSlice } from '../client/src/sync/syncSlice.js';
import { createFakeDatabase } from './fakeDatabase.js';

export const NO_FAULTS = { isStorageFailing: false, isNetworkLossy: false, isTokenExpired: false };

export function createDevice(userId) {
  return {
    ...NO_FAULTS,
    userId,
    isOnline: true,
    clockOffsetMs: 0,
    storedItems: new Map(),
    lockHolders: new Map(),
    runs: new Set(),
  };
}

export function setDeviceOnline(device, isOnline) {
  if (device.isOnline === isOnline) return;
  device.isOnline = isOnline;
  device.runs.forEach((run) => run.connectivityListeners.forEach((listener) => listener(isOnline)));
}

/** Operations finish in order after a delay, so a crash can fall between any two of them. */
function createFakeStorage({ random, acceptedMutationIds }, device, clock) {
  const latencyMs = random.getInteger(1, 40);
  const deferOperation = (runOperation) =>
    new Promise((resolve) => clock.setTimer(resolve, latencyMs)).then(() => {
      if (device.isStorageFailing && random.getBoolean(0.5)) throw new Error('storage failure');
      return runOperation();
    });
  const { storedItems } = device;
  return {
    getAllKeys: () => deferOperation(() => [...storedItems.keys()]),
    getItem: (key) => deferOperation(() => storedItems.get(key) ?? null),
    multiRemove: (keys) => deferOperation(() => keys.forEach((key) => storedItems.delete(key))),
    setItem: (key, text) =>
      deferOperation(() => {
        storedItems.set(key, text);
        if (key.includes(':queue:')) acceptedMutationIds.add(key.split(':').at(-1));
      }),
  };
}

function createFakeBackend({ random, scheduler, server, errors }, device, clock) {
  const isLost = () => device.isNetworkLossy && random.getBoolean(0.3);
  const deliverRequest = (request, delayMs) =>
    scheduler
      .waitForDelay(delayMs)
      .then(() => server.pushMutations(device.userId, structuredClone(request)))
      .catch((error) => errors.push(error));

  return {
    async pushMutations(request) {
      const isDelivered = !device.isTokenExpired && !isLost();
      if (isLost()) deliverRequest(request, random.getInteger(1, 30_000));
      if (isDelivered) await deliverRequest(request, random.getInteger(1, 200));
      await new Promise((resolve) => clock.setTimer(resolve, random.getInteger(1, 400)));
      if (!isDelivered || !device.isOnline || isLost()) throw new Error('no response');
    },
  };
}

function createFakeLocks({ lockHolders }, run) {
  return {
    isStorageShared: true,
    async tryAcquire(name) {
      if (lockHolders.get(name)?.isAlive) return null;
      lockHolders.set(name, run);
      return { release: () => lockHolders.delete(name) };
    },
  };
}

/** Starts the real sync engine on `device`, as an app launch or one more browser tab. */
export function startRun(world, device) {
  const { scheduler } = world;
  const { userId } = device;
  const run = { device, isAlive: true, isReady: false, connectivityListeners: new Set() };
  const clock = {
    getNow: () => scheduler.getNow() + device.clockOffsetMs,
    setTimer: (callback, delayMs) => scheduler.setTimer(() => run.isAlive && callback(), delayMs),
  };
  const connectivity = {
    getIsOnline: () => device.isOnline,
    subscribe(listener) {
      run.connectivityListeners.add(listener);
      return () => run.connectivityListeners.delete(listener);
    },
  };
  const services = {
    connectivity,
    appState: { subscribe: () => () => {} },
    storage: createFakeStorage(world, device, clock),
    backend: createFakeBackend(world, device, clock),
    database: createFakeDatabase({ ...world, clock, connectivity, userId }),
    locks: createFakeLocks(device, run),
  };
  const clientId = `client${(world.runCount += 1)}`;
  run.store = configureStore({ reducer: combineSlices(syncSlice), middleware: () => [] });
  run.engine = createSyncEngine(
    createSyncContext({ store: run.store, services, userId, clientId, clock }),
  );
  run.engine.start().then(() => (run.isReady = true));
  device.runs.add(run);
  return run;
}

/** Ends a run with no chance to clean up: its timers, storage operations and locks just stop. */
export function killRun(run) {
  run.isAlive = false;
  run.device.runs.delete(run);
}
