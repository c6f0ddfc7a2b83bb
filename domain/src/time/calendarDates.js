import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';

const CALENDAR_DATE_PATTERN = /^[1-9]\d{3}-\d{2}-\d{2}$/;

/**
 * Returns noon of `date` in the device's zone, for date-fns and date pickers. Some zones skip
 * midnight at a DST change; none skips noon.
 */
export function convertToDeviceDate(date) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

/** Returns the `YYYY-MM-DD` date that `deviceDate` has in the device's zone. */
export function convertFromDeviceDate(deviceDate) {
  return formatISO(deviceDate, { representation: 'date' });
}

/** Whether `text` is an existing date written as `YYYY-MM-DD`. */
export function isCalendarDate(text) {
  return (
    typeof text === 'string' &&
    CALENDAR_DATE_PATTERN.test(text) &&
    convertFromDeviceDate(convertToDeviceDate(text)) === text
  );
}

export function addDaysToDate(date, dayCount) {
  return convertFromDeviceDate(addDays(convertToDeviceDate(date), dayCount));
}

/** Returns `endDate` minus `startDate` in days: 0 for equal dates, negative when reversed. */
export function getDayDifference(startDate, endDate) {
  return differenceInCalendarDays(convertToDeviceDate(endDate), convertToDeviceDate(startDate));
}

/** Returns the number of days from `startDate` to `endDate`, both included. */
export function getDayCount(startDate, endDate) {
  return getDayDifference(startDate, endDate) + 1;
}

/** Returns every date from `startDate` to `endDate`, both included. */
export function listDates(startDate, endDate) {
  return Array.from({ length: getDayCount(startDate, endDate) }, (_, dayIndex) =>
    addDaysToDate(startDate, dayIndex),
  );
}
