/** Browser tabs share storage. A lock ends with `release()` or with its tab. */
export const locks = {
  isStorageShared: true,
  /** Resolves to `{ release }`, or to null while another tab holds the lock. */
  tryAcquire: (name) =>
    new Promise((resolve, reject) => {
      const holdLock = (lock) =>
        lock ? new Promise((release) => resolve({ release })) : resolve(null);
      navigator.locks.request(name, { ifAvailable: true }, holdLock).catch(reject);
    }),
};
