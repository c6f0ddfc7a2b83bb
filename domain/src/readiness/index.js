export { listReadinessChecks } from './checks.js';
export { readinessMutations, sortTasks, taskKind, taskSchema } from './tasks.js';
