import { IDEAS_DAY_ID } from '@roamfold/domain/itinerary';
import { formatWeekdayDate } from '@roamfold/domain/time';

/** "Day 2" or "Ideas" */
export function formatDayName(day) {
  return day.id === IDEAS_DAY_ID ? 'Ideas' : `Day ${day.dayIndex + 1}`;
}

/** "Day 2 · Wed 2 Jun" */
export function formatDayWithDate(day) {
  return `${formatDayName(day)} · ${day.date ? formatWeekdayDate(day.date) : 'No day yet'}`;
}
