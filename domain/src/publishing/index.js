export {
  buildPublication,
  getPublicationDigest,
  listPublicationPhotoKeys,
  listPublicationRedactions,
} from './publication.js';
export { createDraftChoices } from './draftChoices.js';
export { canPublishEntry, listDefaultHighlights } from './highlights.js';
export { listRedactions } from './listRedactions.js';
export {
  MAX_HIGHLIGHT_COUNT,
  MAX_POST_PHOTO_COUNT,
  postFieldsShape,
  storyDraftSchema,
  tipDraftSchema,
} from './postSchemas.js';
export {
  createRedactor,
  limitRedactedLength,
  redactCopiedContent,
  redactPublishedContent,
} from './redaction.js';
export { getSnapshotChunkId, splitSections } from './snapshotChunks.js';
export {
  buildStoryContent,
  buildTipContent,
  pickPublicItem,
  pickPublicLeg,
} from './tripContent.js';
