import { isLocalDateTime } from './timesOfDay.js';
import { getTimezoneAlias } from './timezoneAliases.js';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** Excludes UTC offsets and lower-case names, which only some engines accept. */
const TIMEZONE_NAME_PATTERN = /^(UTC|GMT|[A-Z][a-z]+(\/[A-Z][\w+-]{1,29}){1,2})$/;

/** Zone names are case-insensitive to Intl, so the number of valid cache keys needs a bound. */
const MAX_CACHED_FORMATTER_COUNT = 600;

const formattersByTimezone = new Map();

function createFormatter(timeZone) {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });
}

function getFormatter(timezone) {
  if (typeof timezone !== 'string') {
    throw new RangeError(`timezone must be an IANA zone name, got ${timezone}`);
  }
  let formatter = formattersByTimezone.get(timezone);
  if (formatter) return formatter;

  try {
    formatter = createFormatter(timezone);
  } catch (error) {
    const alias = getTimezoneAlias(timezone);
    if (!alias) throw error;
    formatter = createFormatter(alias);
  }
  if (formattersByTimezone.size >= MAX_CACHED_FORMATTER_COUNT) formattersByTimezone.clear();
  formattersByTimezone.set(timezone, formatter);
  return formatter;
}

export function isValidTimezone(name) {
  if (typeof name !== 'string' || !TIMEZONE_NAME_PATTERN.test(name)) return false;
  try {
    getFormatter(name);
    return true;
  } catch {
    return false;
  }
}

/** Returns the `YYYY-MM-DDTHH:mm` in `timezone` at `instant` (a Date or epoch milliseconds). */
export function getLocalDateTime(instant, timezone) {
  const fields = {};
  for (const { type, value } of getFormatter(timezone).formatToParts(instant)) fields[type] = value;
  return `${fields.year}-${fields.month}-${fields.day}T${fields.hour}:${fields.minute}`;
}

/** Returns the `YYYY-MM-DD` in `timezone` at `instant` (a Date or epoch milliseconds). */
export function getLocalDate(instant, timezone) {
  return getLocalDateTime(instant, timezone).slice(0, 10);
}

/** Returns how many minutes `timezone` is ahead of UTC at `instant`. */
export function getUtcOffsetMinutes(instant, timezone) {
  const wallClockMs = Date.parse(`${getLocalDateTime(instant, timezone)}:00Z`);
  return wallClockMs / MINUTE_MS - Math.floor(Number(instant) / MINUTE_MS);
}

/**
 * Returns the Date at which clocks in `timezone` show `localDateTime`. A repeated time takes its
 * first occurrence; a skipped time moves forward by the length of the gap.
 */
export function convertToInstant(localDateTime, timezone) {
  if (!isLocalDateTime(localDateTime)) {
    throw new RangeError(`localDateTime must be YYYY-MM-DDTHH:mm, got ${localDateTime}`);
  }
  const wallClockMs = Date.parse(`${localDateTime}:00Z`);
  // The offset in force before a transition comes first: it yields both the first occurrence of a
  // repeated time and the forward shift of a skipped one.
  const candidates = [wallClockMs - DAY_MS, wallClockMs + DAY_MS].map(
    (sampleMs) => wallClockMs - getUtcOffsetMinutes(sampleMs, timezone) * MINUTE_MS,
  );
  if (candidates[0] === candidates[1]) return new Date(candidates[0]);
  const exactMs = candidates.find((ms) => getLocalDateTime(ms, timezone) === localDateTime);
  return new Date(exactMs ?? candidates[0]);
}

/**
 * Returns `(time) => Date`, which is `convertToInstant` for many `HH:mm` times of one `date`. It
 * needs Intl, which is slow, for each time only on a day on which the clocks change.
 */
export function createDayConverter(date, timezone) {
  const convertTime = (time) => convertToInstant(`${date}T${time}`, timezone);
  const getWallClockMs = (time) => Date.parse(`${date}T${time}:00Z`);
  const [firstOffsetMs, lastOffsetMs] = ['00:00', '23:59'].map(
    (time) => getWallClockMs(time) - convertTime(time),
  );
  if (firstOffsetMs !== lastOffsetMs) return convertTime;
  return (time) => new Date(getWallClockMs(time) - firstOffsetMs);
}
