export * from './limits.js';
export {
  assertAttachable,
  createMediaDocument,
  createMediaKey,
  getChunkId,
  isOwnMediaKey,
  mediaCollection,
  setMediaParent,
  updateMediaParents,
} from './mediaDocuments.js';
export { coverMutations } from './coverMutations.js';
