export { createInitialSchedule } from './initialSchedule.js';
export { createMemberDocument, getColorIndex, MAX_MEMBER_COUNT } from './members.js';
export { getCurrentDayIndex } from './progress.js';
export { createScheduleFields, planDateChange, sumDayCounts } from './schedule.js';
export { tripKind } from './tripKind.js';
export { tripMutations } from './tripMutations.js';
export {
  getDateRangeProblem,
  legSchema,
  MAX_TRIP_DAY_COUNT,
  MAX_TRIP_TITLE_LENGTH,
  tripFieldsSchema,
} from './tripSchemas.js';
