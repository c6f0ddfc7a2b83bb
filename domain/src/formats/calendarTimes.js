import {
  addDaysToDate,
  convertToInstant,
  getLocalDateTime,
  isCalendarDate,
  isLocalDateTime,
  isValidTimezone,
} from '../time/index.js';
import { assertImportable } from './importLimits.js';

const OFFSET_TIME_PATTERN =
  /^(DTSTART|DTEND)[^:\n]*:(\d{4})-?(\d\d)-?(\d\d)T(\d\d):?(\d\d):?\d\d(?:\.\d+)?(?:Z|([+-]\d\d):?(\d\d)?) *$/gim;

/** Legacy IANA links that booking systems still write. */
const LEGACY_TIMEZONES = new Map([
  ['US/Eastern', 'America/New_York'],
  ['US/Central', 'America/Chicago'],
  ['US/Mountain', 'America/Denver'],
  ['US/Arizona', 'America/Phoenix'],
  ['US/Pacific', 'America/Los_Angeles'],
  ['US/Alaska', 'America/Anchorage'],
  ['US/Hawaii', 'Pacific/Honolulu'],
]);

/** Some senders write an ISO 8601 offset or fraction, after which the parser would ignore the zone. */
export function convertOffsetsToUtc(text) {
  return text.replace(
    OFFSET_TIME_PATTERN,
    (line, name, year, month, day, hour, minute, offsetHours = '+00', offsetMinutes = '00') => {
      const instantText = new Date(
        `${year}-${month}-${day}T${hour}:${minute}:00${offsetHours}:${offsetMinutes}`,
      ).toJSON();
      return instantText ? `${name}:${instantText.replace(/[-:]|\.000/g, '')}` : line;
    },
  );
}

/** Some calendar apps put a vendor path before the IANA name. */
function findIanaName(timezoneId) {
  const segments = timezoneId.split('/');
  return segments.map((_, index) => segments.slice(index).join('/')).find(isValidTimezone);
}

/** Returns `{ localTime, timezone }`. A time with no IANA zone is expressed in `defaultTimezone`. */
function readTime(property, defaultTimezone) {
  const text = property.toJSON()[3];
  const localTime = /T\d/.test(text) ? text.slice(0, 16) : text.slice(0, 10);
  assertImportable(
    isCalendarDate(localTime) || isLocalDateTime(localTime),
    'Its date can’t be read.',
  );
  const timezoneId = text.endsWith('Z') ? 'UTC' : property.getParameter('tzid');
  if (!timezoneId || isCalendarDate(localTime)) return { localTime, timezone: defaultTimezone };

  if (/^(Etc\/)?(UTC|GMT)$/.test(timezoneId)) {
    const instant = convertToInstant(localTime, 'UTC');
    return { localTime: getLocalDateTime(instant, defaultTimezone), timezone: defaultTimezone };
  }
  const timezone = LEGACY_TIMEZONES.get(timezoneId) ?? findIanaName(timezoneId);
  if (timezone) return { localTime, timezone };
  const time = property.getFirstValue();
  assertImportable(time.zone.tzid !== 'floating', `Its time zone “${timezoneId}” isn’t known.`);
  return {
    localTime: getLocalDateTime(time.toUnixTime() * 1000, defaultTimezone),
    timezone: defaultTimezone,
  };
}

function readEnd(event, start, defaultTimezone) {
  const endProperty = event.getFirstProperty('dtend');
  const duration = event.getFirstPropertyValue('duration');
  if (endProperty) return readTime(endProperty, defaultTimezone);
  if (!duration) return null;
  const durationMs = duration.toSeconds() * 1000;
  const localTime = isCalendarDate(start.localTime)
    ? addDaysToDate(start.localTime, duration.weeks * 7 + duration.days)
    : getLocalDateTime(
        convertToInstant(start.localTime, start.timezone).getTime() + durationMs,
        defaultTimezone,
      );
  return { localTime, timezone: defaultTimezone };
}

/** Returns the event's `YYYY-MM-DD` as it is written, in whatever zone. */
export function readStartDate(event) {
  return event.getFirstProperty('dtstart')?.toJSON()[3].slice(0, 10);
}

/** Returns a booking's four schedule fields from an ical.js event component. */
export function readSchedule(event, { startTimezone, endTimezone }) {
  assertImportable(event.hasProperty('dtstart'), 'It has no date.');
  const start = readTime(event.getFirstProperty('dtstart'), startTimezone);
  const end = readEnd(event, start, endTimezone ?? start.timezone);
  // An all-day event's end is the day after its last.
  const isExclusive = isCalendarDate(end?.localTime) && end.localTime > start.localTime;
  return {
    startAt: start.localTime,
    startTimezone: start.timezone,
    endAt: isExclusive ? addDaysToDate(end.localTime, -1) : (end?.localTime ?? null),
    endTimezone: end?.timezone ?? endTimezone ?? null,
  };
}
