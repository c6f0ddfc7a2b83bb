import { isCalendarDate } from '../time/index.js';

/** Returns `{ trip, date, yearCount }` per trip that was under way on `today` in an earlier year. */
export function listAnniversaries(trips, today) {
  return trips
    .flatMap((trip) => {
      const years = new Set([trip.startDate.slice(0, 4), trip.endDate.slice(0, 4)]);
      return [...years].map((year) => ({
        trip,
        date: year + today.slice(4),
        yearCount: today.slice(0, 4) - year,
      }));
    })
    .filter(({ trip, date }) => date >= trip.startDate && date <= trip.endDate)
    .filter(({ date, yearCount }) => yearCount > 0 && isCalendarDate(date))
    .sort((first, second) => first.yearCount - second.yearCount);
}
