export { writeActivityEntry } from './activityEntries.js';
export { canUndoActivity, createHistoryMutations } from './historyMutations.js';
export { logDeletions } from './deletionLog.js';
export { defineRestoreMutation } from './restoreRecord.js';
