import { assertCondition } from '../errors/index.js';
import { createScheduleFields, sumDayCounts } from './schedule.js';
import { getDateRangeProblem } from './tripSchemas.js';

export function assertDateRange({ startDate, endDate }) {
  const message = getDateRangeProblem(startDate, endDate);
  assertCondition(!message, 'invalid-input', `invalid date range ${startDate} to ${endDate}`, {
    field: 'endDate',
    message,
  });
}

/** Returns the schedule fields of a new trip, whose ids are `leg-1`, `day-1` and so on. */
export function createInitialSchedule(startDate, legs) {
  const schedule = createScheduleFields({
    startDate,
    legs: legs.map((leg, index) => ({ ...leg, id: `leg-${index + 1}` })),
    dayIds: Array.from({ length: sumDayCounts(legs) }, (_, index) => `day-${index + 1}`),
  });
  assertDateRange(schedule);
  return schedule;
}
