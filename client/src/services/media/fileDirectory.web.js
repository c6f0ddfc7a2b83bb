import { clear, createStore, del, entries, get, set } from 'idb-keyval';
import { readBlobAsBase64 } from './readBlobAsBase64';

/** JPEG files in IndexedDB. A browser has no storage that is more durable than that. */
export function openFileDirectory(directoryName) {
  const store = createStore(`roamfold-${directoryName}`, 'files');
  const objectUrls = new Map();

  function revokeUrl(name) {
    URL.revokeObjectURL(objectUrls.get(name));
    objectUrls.delete(name);
  }

  return {
    async writeFile(name, base64) {
      const blob = await (await fetch(`data:image/jpeg;base64,${base64}`)).blob();
      await set(name, { blob, savedAt: Date.now() }, store);
    },
    async readBase64(name) {
      const file = await get(name, store);
      return file ? readBlobAsBase64(file.blob) : null;
    },
    async getUri(name) {
      const file = objectUrls.has(name) ? null : await get(name, store);
      if (file && !objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(file.blob));
      return objectUrls.get(name) ?? null;
    },
    listFiles: async () =>
      (await entries(store)).map(([name, { blob, savedAt }]) => ({
        name,
        byteCount: blob.size,
        savedAt,
      })),
    async removeFile(name) {
      await del(name, store);
      revokeUrl(name);
    },
    async removeAll() {
      await clear(store);
      [...objectUrls.keys()].forEach(revokeUrl);
    },
  };
}
