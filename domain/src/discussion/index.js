export { discussionMutations, tripCommentKind } from './commentKind.js';
export { discussionCollections, getThreadId, summarizeThreads, TRIP_THREAD_ID } from './threads.js';
