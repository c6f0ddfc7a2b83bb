/** Splits `list` into consecutive slices of `chunkSize`. The last may be shorter. */
export function splitIntoChunks(list, chunkSize) {
  return Array.from({ length: Math.ceil(list.length / chunkSize) }, (_, index) =>
    list.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
