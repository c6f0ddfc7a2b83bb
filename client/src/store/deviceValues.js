import { createSlice } from '@reduxjs/toolkit';
import { createStorageTask, createStorageWriter } from '../sync/storageWriter';

const KEY_PREFIX = 'value:';

export const deviceValuesSlice = createSlice({
  name: 'deviceValues',
  initialState: {},
  reducers: {
    valuesRestored: (state, { payload: storedValues }) => ({ ...storedValues, ...state }),
    valueChanged: (state, { payload: { key, value } }) => ({ ...state, [key]: value }),
  },
});

/** JSON values of one user on this device, such as drafts. Each has a storage key of its own. */
export function createDeviceValues(context) {
  const { storage, store } = context;
  const writer = createStorageWriter(context, 'valueWrite');
  const readEntry = async (storageKey) => [
    storageKey.slice(KEY_PREFIX.length),
    (await storage.readState(storageKey))?.value,
  ];
  const restoreTask = createStorageTask(context, 'valueRead', async () => {
    const entries = await Promise.all((await storage.listKeys(KEY_PREFIX)).map(readEntry));
    store.dispatch(deviceValuesSlice.actions.valuesRestored(Object.fromEntries(entries)));
  });

  return {
    restoreValues: restoreTask.runNow,
    getValue: (key) => store.getState().deviceValues[key] ?? null,
    /** A null `value` removes the key. */
    setValue(key, value) {
      store.dispatch(deviceValuesSlice.actions.valueChanged({ key, value }));
      writer.setState(KEY_PREFIX + key, value === null ? null : { value });
    },
  };
}
