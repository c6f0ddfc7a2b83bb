import { Buffer } from 'node:buffer';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { createDeviceValues, deviceValuesSlice } from '../client/src/store/deviceValues.js';
import { createSyncContext, createSyncEngine } from '../client/src/sync/createSyncEngine.js';
import { syncSlice } from '../client/src/sync/syncSlice.js';
import { locks } from '../client/src/services/locks.js';

const subscribeToNothing = () => () => {};

/** A JSON reviver for the Firestore values that JSON lacks. */
export function reviveFirestoreValue(_key, value) {
  if (value?.timestampMs) return Timestamp.fromMillis(value.timestampMs);
  return value?.base64Bytes ? Buffer.from(value.base64Bytes, 'base64') : value;
}

/** Starts the app's sync engine on a copy of the AsyncStorage content `storedItems`. */
export async function startDevice({ userId, storedItems, backend, database }) {
  const items = new Map(Object.entries(storedItems));
  const services = {
    backend,
    locks,
    database: database ?? {
      listenToQuery: subscribeToNothing,
      listenToDocument: subscribeToNothing,
      listenToConsistency: subscribeToNothing,
    },
    appState: { subscribe: subscribeToNothing },
    connectivity: { getIsOnline: () => true, subscribe: subscribeToNothing },
    storage: {
      getAllKeys: async () => [...items.keys()],
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, text) => items.set(key, text),
      multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
    },
  };
  const reducer = combineSlices(syncSlice, deviceValuesSlice);
  const store = configureStore({ reducer, middleware: () => [] });
  const context = createSyncContext({ store, services, userId, clientId: crypto.randomUUID() });
  const [engine, deviceValues] = [createSyncEngine(context), createDeviceValues(context)];
  await Promise.all([engine.start(), deviceValues.restoreValues()]);
  return { store, engine, deviceValues, items, stop: context.scope.close };
}
