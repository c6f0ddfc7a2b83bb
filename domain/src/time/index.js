export {
  addDaysToDate,
  convertFromDeviceDate,
  convertToDeviceDate,
  getDayCount,
  getDayDifference,
  isCalendarDate,
  listDates,
} from './calendarDates.js';
export {
  formatDate,
  formatDateRange,
  formatDuration,
  formatLocalDateTime,
  formatMonth,
  formatShortDate,
  formatTimeAgo,
  formatTimezoneName,
  formatUtcOffset,
  formatWeekdayDate,
} from './formatting.js';
export { isLocalDateTime, parseTimeOfDay } from './timesOfDay.js';
export {
  convertToInstant,
  createDayConverter,
  getLocalDate,
  getLocalDateTime,
  getUtcOffsetMinutes,
  isValidTimezone,
} from './timezones.js';
export { getTripStatus } from './tripStatus.js';
