import { format } from 'date-fns/format';

import { formatCount } from '../text/index.js';
import { convertToDeviceDate } from './calendarDates.js';

/** Formats a `YYYY-MM-DD` date with a date-fns pattern; by default "1 Jun 2027". */
export function formatDate(date, pattern = 'd MMM yyyy') {
  return format(convertToDeviceDate(date), pattern);
}

/** "1 Jun" */
export function formatShortDate(date) {
  return formatDate(date, 'd MMM');
}

/** "Tue 1 Jun" */
export function formatWeekdayDate(date) {
  return formatDate(date, 'EEE d MMM');
}

/** "June 2027", from `YYYY-MM-DD` or `YYYY-MM`. */
export function formatMonth(dateOrMonth) {
  return formatDate(`${dateOrMonth.slice(0, 7)}-01`, 'MMMM yyyy');
}

/** "1–5 Jun 2027", "28 May – 2 Jun 2027" or "30 Dec 2027 – 2 Jan 2028" */
export function formatDateRange(startDate, endDate) {
  const endText = formatDate(endDate);
  if (startDate === endDate) return endText;
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) {
    return `${formatDate(startDate, 'd')}–${endText}`;
  }
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${isSameYear ? formatShortDate(startDate) : formatDate(startDate)} – ${endText}`;
}

/** "Sat 10 Jul, 22:00", or "Sat 10 Jul" for a date without a time. */
export function formatLocalDateTime(localDateTime) {
  const [date, time] = localDateTime.split('T');
  return time ? `${formatWeekdayDate(date)}, ${time}` : formatWeekdayDate(date);
}

/** "12 h 45 min", "4 h" or "50 min" */
export function formatDuration(durationMinutes) {
  const hours = Math.floor(durationMinutes / 60);
  const minutes = durationMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "GMT", "GMT+9" or "GMT−3:30" */
export function formatUtcOffset(offsetMinutes) {
  if (offsetMinutes === 0) return 'GMT';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  const minuteText = minutes === 0 ? '' : `:${String(minutes).padStart(2, '0')}`;
  return `GMT${offsetMinutes < 0 ? '−' : '+'}${hours}${minuteText}`;
}

/** "New York time" for America/New_York */
export function formatTimezoneName(timezone) {
  return `${timezone.split('/').at(-1).replaceAll('_', ' ')} time`;
}

/** "just now", "5 min ago", "3 h ago", "2 days ago", then the date. Takes Dates or milliseconds. */
export function formatTimeAgo(instant, now) {
  const minuteCount = Math.floor((now - instant) / 60_000);
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = Math.floor(hourCount / 24);
  if (minuteCount < 1) return 'just now';
  if (hourCount < 1) return `${minuteCount} min ago`;
  if (dayCount < 1) return `${hourCount} h ago`;
  return dayCount < 7 ? `${formatCount(dayCount, 'day')} ago` : format(instant, 'd MMM yyyy');
}
