/** The interface of `openFileDirectory`, in memory. */
export function createMemoryDirectory(getNow = Date.now) {
  const files = new Map();
  return {
    async writeFile(name, base64) {
      files.set(name, { name, base64, byteCount: (base64.length * 3) / 4, savedAt: getNow() });
    },
    readBase64: async (name) => files.get(name)?.base64 ?? null,
    getUri: async (name) => (files.has(name) ? `file:///${name}` : null),
    listFiles: async () => [...files.values()],
    removeFile: async (name) => files.delete(name),
    removeAll: async () => files.clear(),
  };
}
