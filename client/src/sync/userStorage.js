import { createPersistoid, getStoredState } from 'redux-persist';

const STORAGE_FORMAT_VERSION = 1;

/** One user's part of AsyncStorage. Every failure rejects. */
export function createUserStorage(storage, userId) {
  const keyPrefix = `roamfold:v${STORAGE_FORMAT_VERSION}:${userId}:`;
  const addPrefix = (key) => keyPrefix + key;

  return {
    async listKeys(prefix = '') {
      return (await storage.getAllKeys())
        .filter((key) => key.startsWith(addPrefix(prefix)))
        .map((key) => key.slice(keyPrefix.length));
    },
    async removeKeys(keys) {
      if (keys.length > 0) await storage.multiRemove(keys.map(addPrefix));
    },
    /** Resolves to the object stored under `key`, or undefined. */
    readState: (key) => getStoredState({ key, keyPrefix, storage }),
    /**
     * Stores a non-empty object and resolves to its size in characters. A persistoid per write
     * avoids `persistReducer`, which overwrites stored state after a failed read, and `flush()`
     * resolves even when the write failed.
     */
    async writeState(key, state) {
      let characterCount;
      let writeError;
      const setItem = (storageKey, text) => {
        characterCount = text.length;
        return storage.setItem(storageKey, text);
      };
      const writeFailHandler = (error) => (writeError = error);
      const persistoid = createPersistoid({
        key,
        keyPrefix,
        storage: { setItem },
        writeFailHandler,
      });
      persistoid.update(state);
      await persistoid.flush();
      if (writeError) throw writeError;
      return characterCount;
    },
  };
}
