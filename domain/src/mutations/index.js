export { applyMutation } from './applyMutation.js';
export {
  getMutationId,
  isMutationProcessed,
  MAX_BATCH_CHARACTER_COUNT,
  MAX_BATCH_MUTATION_COUNT,
  OVERSIZED_CHANGE_MESSAGE,
  PROTOCOL_VERSION,
  pushRequestSchema,
} from './protocol.js';
export { collectionsByName, kindsByName } from './registry.js';
