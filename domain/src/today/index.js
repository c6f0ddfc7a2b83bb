import { addDaysToDate, getLocalDateTime } from '../time/index.js';
import { getCurrentDayIndex } from '../trips/index.js';

/** An item that is not marked as done stays next for this long after its time. */
const ITEM_GRACE_PERIOD_MS = 60 * 60 * 1000;

export function getCurrentDate(trip, now) {
  return addDaysToDate(trip.startDate, getCurrentDayIndex(trip, now));
}

/** Returns the first item of the itinerary day that is neither done nor over at `now`, or null. */
export function findNextItem({ date, leg, items }, now) {
  const cutoff = getLocalDateTime(new Date(now - ITEM_GRACE_PERIOD_MS), leg.timezone);
  const isOver = ({ time }) => Boolean(time) && `${date}T${time}` < cutoff;
  const lastOverIndex = items.map(isOver).lastIndexOf(true);
  const isAhead = (item, index) => (item.time ? !isOver(item) : index > lastOverIndex);
  return items.find((item, index) => !item.isDone && isAhead(item, index)) ?? null;
}
