import { listDates } from '../time/index.js';
import { getBookingType, hasTwoEnds } from './bookingTypes.js';
import { getBookingEnds } from './schedule.js';

/** Where an entry without a time goes in its day. Other roles sort at noon. */
const DEFAULT_SORT_TIMES = { checkOut: '00:00', checkIn: '24:00', night: '24:00' };

function listEntries(booking) {
  const { start, end } = getBookingEnds(booking);
  if (!start.date) return [];
  const type = getBookingType(booking);
  const createEntry = (role, { date, time = null }) => ({ booking, role, date, time });

  if (type === 'lodging') {
    if (!end.date) return [createEntry('checkIn', start)];
    const nights = listDates(start.date, end.date)
      .slice(1, -1)
      .map((date, index) => ({ ...createEntry('night', { date }), nightNumber: index + 2 }));
    return [createEntry('checkIn', start), ...nights, createEntry('checkOut', end)];
  }
  const [startRole, endRole] = hasTwoEnds(type) ? ['departure', 'arrival'] : ['start', 'end'];
  const entries = [createEntry(startRole, start)];
  if (end.date && end.date !== start.date) entries.push(createEntry(endRole, end));
  return entries;
}

function getSortKey({ booking, role, time }) {
  return `${time ?? DEFAULT_SORT_TIMES[role] ?? '12:00'} ${booking.id}`;
}

/**
 * Returns a Map from local date to its `{ booking, role, date, time, nightNumber? }` entries in
 * order. Lodging has a 'checkIn', a 'night' on each later night and a 'checkOut'. Other bookings
 * have a 'departure' or 'start', and an 'arrival' or 'end' when that is on another date.
 */
export function getBookingEntriesByDate(bookings) {
  const entries = bookings.flatMap(listEntries);
  entries.sort((a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1));
  const entriesByDate = new Map();
  for (const entry of entries) {
    if (!entriesByDate.has(entry.date)) entriesByDate.set(entry.date, []);
    entriesByDate.get(entry.date).push(entry);
  }
  return entriesByDate;
}
