import { isCalendarDate } from './calendarDates.js';

const TIME_OF_DAY_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const TYPED_TIME_PATTERN =
  /^(\d{1,2})(?:\s*[:.,h]?\s*(\d{2})(?::00)?)?\s*(?:h|hrs?|([ap])\.?\s*(?:m\.?)?)?$/;
const TIMES_BY_NAME = new Map([
  ['noon', '12:00'],
  ['midday', '12:00'],
  ['midnight', '00:00'],
]);

/** Whether `text` is a 24-hour time written as `HH:mm`. */
function isTimeOfDay(text) {
  return typeof text === 'string' && TIME_OF_DAY_PATTERN.test(text);
}

/** Whether `text` is an existing date and time written as `YYYY-MM-DDTHH:mm`. */
export function isLocalDateTime(text) {
  return (
    typeof text === 'string' &&
    text[10] === 'T' &&
    isCalendarDate(text.slice(0, 10)) &&
    isTimeOfDay(text.slice(11))
  );
}

/** Converts a typed time (`9`, `9.30`, `0930`, `21h30`, `9:30 pm`) to `HH:mm`, or returns null. */
export function parseTimeOfDay(text) {
  const normalizedText = text.normalize('NFKC').trim().toLowerCase();
  const match = TYPED_TIME_PATTERN.exec(normalizedText);
  if (!match) return TIMES_BY_NAME.get(normalizedText) ?? null;

  const [, hourText, minuteText = '00', meridiem] = match;
  let hour = Number(hourText);
  if (meridiem) {
    if (hour < 1 || hour > 12) return null;
    hour = (hour % 12) + (meridiem === 'p' ? 12 : 0);
  }
  const time = `${String(hour).padStart(2, '0')}:${minuteText}`;
  return isTimeOfDay(time) ? time : null;
}
