export { writeActivityEntry } from './activityEntries.js';
export { canUndoActivity, createHistoryMutations } from './historyMutations.js';
