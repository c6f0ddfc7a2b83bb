const TARGET_CHUNK_BYTE_COUNT = 500_000;

/** The id of a document in `posts/{postId}/snapshotChunks`. */
export function getSnapshotChunkId(revision, chunkIndex) {
  return `${revision}-${chunkIndex}`;
}

/**
 * Splits `sections` into one or more lists that each fit in a document. A section over the target
 * gets a chunk of its own; none is larger than the day document that it came from.
 */
export function splitSections(sections) {
  const chunks = [[]];
  let chunkByteCount = 0;
  for (const section of sections) {
    const byteCount = new TextEncoder().encode(JSON.stringify(section)).length;
    if (chunkByteCount > 0 && chunkByteCount + byteCount > TARGET_CHUNK_BYTE_COUNT) {
      chunks.push([]);
      chunkByteCount = 0;
    }
    chunks.at(-1).push(section);
    chunkByteCount += byteCount;
  }
  return chunks;
}
