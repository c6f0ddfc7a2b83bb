import { isParticipant } from '../participants/index.js';
import { addDaysToDate, getLocalDateTime } from '../time/index.js';
import { getCurrentDayIndex } from '../trips/index.js';

/** An item that is not marked as done stays next for this long after its time. */
const ITEM_GRACE_PERIOD_MS = 60 * 60 * 1000;

export function getCurrentDate(trip, now) {
  return addDaysToDate(trip.startDate, getCurrentDayIndex(trip, now));
}

/** Returns the day's first item for `userId` that is neither done nor over at `now`, or null. */
export function findNextItem({ date, leg, items }, now, userId) {
  const cutoff = getLocalDateTime(new Date(now - ITEM_GRACE_PERIOD_MS), leg.timezone);
  const isOver = ({ time }) => Boolean(time) && `${date}T${time}` < cutoff;
  const lastOverIndex = items.map(isOver).lastIndexOf(true);
  const isAhead = (item, index) => (item.time ? !isOver(item) : index > lastOverIndex);
  const isOpen = (item) => !item.isDone && isParticipant(item, userId);
  return items.find((item, index) => isOpen(item) && isAhead(item, index)) ?? null;
}
