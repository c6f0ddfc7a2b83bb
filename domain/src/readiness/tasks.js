import { z } from 'zod/v3';
import { notifyAssignee } from '../notifications/index.js';
import { defineRecordKind } from '../records/index.js';
import { tripKind } from '../trips/index.js';
import { calendarDateSchema, createRequiredTextSchema, idSchema } from '../validation/index.js';

const MAX_DISMISSED_CHECK_COUNT = 300;

export const taskSchema = z.object({
  title: createRequiredTextSchema('A task', 120, 'Say what needs doing.'),
  dueDate: z.preprocess((text) => text || null, calendarDateSchema.nullable()),
  assigneeId: idSchema.nullable().default(null),
  isDone: z.boolean().default(false),
});

export const taskKind = defineRecordKind({
  name: 'Task',
  collectionName: 'tasks',
  fieldsSchema: taskSchema,
  maxCount: 200,
  pluralNoun: 'tasks',
  getLabel: ({ title }) => `the task “${title}”`,
  onChange(transaction, { before, after }) {
    if (!after?.assigneeId) return;
    if (transaction.getTrip().memberIds.includes(after.assigneeId)) {
      notifyAssignee(transaction, { before, after }, { listName: 'tasks', excerpt: after.title });
    } else {
      transaction.updateRecord(taskKind, after, { assigneeId: null });
    }
  },
});

/** By due date, with undated tasks last. Ticking a task does not move it. */
export function sortTasks(tasks) {
  const getSortKey = ({ dueDate }) => dueDate ?? '9999-99-99';
  return [...tasks].sort(
    (a, b) => getSortKey(a).localeCompare(getSortKey(b)) || a.createdAt - b.createdAt,
  );
}

const setCheckDismissed = {
  schema: z.object({ checkId: z.string().max(300), isDismissed: z.boolean() }),
  apply(transaction, { checkId, isDismissed }) {
    const trip = transaction.getTrip();
    const otherIds = (trip.dismissedCheckIds ?? []).filter((id) => id !== checkId);
    const checkIds = isDismissed ? [...otherIds, checkId] : otherIds;
    transaction.updateRecord(tripKind, trip, {
      dismissedCheckIds: checkIds.slice(-MAX_DISMISSED_CHECK_COUNT),
    });
    return `${isDismissed ? 'dismissed' : 'brought back'} a readiness check`;
  },
};

export const readinessMutations = { setCheckDismissed };
