/** Buffers writes over `readDocument(collection, id)`. A null document is absent or deleted. */
export function createDocumentOverlay(readDocument) {
  const writes = new Map();
  return {
    get(collection, id) {
      const write = writes.get(`${collection}/${id}`);
      return write ? write.document : (readDocument(collection, id) ?? null);
    },
    set(collection, id, document) {
      writes.set(`${collection}/${id}`, { collection, id, document });
    },
    listWrites: () => [...writes.values()],
  };
}
