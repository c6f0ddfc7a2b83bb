export { MAX_POLL_OPTION_COUNT, pollKind, pollOptionSchema, pollSchema } from './pollKind.js';
export { pollMutations } from './pollMutations.js';
export { canManagePoll, getPollItemId, getVote, tallyPoll } from './tally.js';
