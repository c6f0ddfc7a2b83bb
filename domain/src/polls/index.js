export {
  MAX_POLL_OPTION_COUNT,
  MIN_POLL_OPTION_COUNT,
  pollFormSchema,
  pollKind,
} from './pollKind.js';
export { pollMutations } from './pollMutations.js';
export { canManagePoll, getPollItemId, getVote, tallyPoll } from './tally.js';
