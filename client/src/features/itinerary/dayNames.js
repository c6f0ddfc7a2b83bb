import { formatWeekdayDate } from '@roamfold/domain/time';

/** "Day 2" */
export function formatDayName(day) {
  return `Day ${day.dayIndex + 1}`;
}

/** "Day 2 · Wed 2 Jun" */
export function formatDayWithDate(day) {
  return `${formatDayName(day)} · ${formatWeekdayDate(day.date)}`;
}
