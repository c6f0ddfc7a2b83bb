import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { createSyncContext, createSyncEngine } from '../sync/createSyncEngine';
import { presenceSlice } from '../sync/presence';
import { syncSlice } from '../sync/syncSlice';
import { uploadAttemptsSlice } from '../sync/uploadState';
import { backendApi } from './backendApi';
import { createDeviceValues, deviceValuesSlice } from './deviceValues';
import { createProfileLoader } from './profileLoader';
import { createSessionMedia } from './sessionMedia';

/** A feature adds its slice with `slice.injectInto(rootReducer)`. */
export const rootReducer = combineSlices(
  syncSlice,
  presenceSlice,
  deviceValuesSlice,
  uploadAttemptsSlice,
  backendApi,
);

/** Creates all state of one signed-in user. Nothing in it is shared with the next account. */
export function createSession({ services, userId, clientId }) {
  const store = configureStore({
    reducer: rootReducer,
    // The development checks walk the whole state, which is megabytes with a large trip open.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(backendApi.middleware),
  });
  const context = createSyncContext({ store, services, userId, clientId });
  const { scope, storage } = context;
  const engine = createSyncEngine(context);
  const deviceValues = createDeviceValues(context);
  const media = createSessionMedia(context, deviceValues);

  const { onOnline, onOffline } = backendApi.internalActions;
  scope.addCleanup(
    services.connectivity.subscribe((isOnline) =>
      store.dispatch(isOnline ? onOnline() : onOffline()),
    ),
  );

  return {
    userId,
    store,
    context,
    engine,
    deviceValues,
    profiles: createProfileLoader(context, deviceValues),
    media,
    async start() {
      await Promise.all([engine.start(), deviceValues.restoreValues()]);
      media.start();
    },
    stop: scope.close,
    /** Stops the session and deletes everything that it stored, unsent edits included. */
    async eraseDeviceData() {
      scope.close();
      await storage.removeKeys(await storage.listKeys());
      await media.eraseFiles();
    },
  };
}
