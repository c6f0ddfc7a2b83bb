/** One process uses a phone's storage, so every lock is free. */
export const locks = {
  isStorageShared: false,
  tryAcquire: async () => ({ release() {} }),
};
