import ICAL from 'ical.js';
import { bookingSchema, cleanLink, getBookingProblem } from '../bookings/index.js';
import { addDaysToDate, isCalendarDate } from '../time/index.js';
import { parseInput } from '../validation/index.js';
import { convertOffsetsToUtc, readSchedule, readStartDate } from './calendarTimes.js';
import { BOOKING_PROPERTY, ITEM_PROPERTY } from './createCalendar.js';
import { assertImportable, assertImportRowCount, cleanImportedText } from './importLimits.js';
import { inferBookingFields } from './inferBookingFields.js';

const MAX_LENGTHS = { summary: 120, location: 120, description: 2000 };
/** The parser would take trailing spaces as part of a component's name, and find no event. */
const PADDED_BOUNDARY_PATTERN = /^((?:BEGIN|END):\w+)[ \t]+$/gim;

function listEvents(text) {
  assertImportable(/^BEGIN:VCALENDAR/i.test(text), 'This isn’t a calendar (.ics) file.');
  try {
    const parsed = ICAL.parse(convertOffsetsToUtc(text.replace(PADDED_BOUNDARY_PATTERN, '$1')));
    const calendars = typeof parsed[0] === 'string' ? [parsed] : parsed;
    return calendars.flatMap((calendar) =>
      new ICAL.Component(calendar).getAllSubcomponents('vevent'),
    );
  } catch {
    return assertImportable(false, 'This calendar file is damaged or incomplete.');
  }
}

const readText = (event, name) => String(event.getFirstPropertyValue(name) ?? '').trim();
const readShortenedText = (event, name) => readText(event, name).slice(0, MAX_LENGTHS[name]);

function readBooking(event, defaultTimezone, { findAirport, findTimezoneOnDate }) {
  assertImportable(readText(event, 'status').toUpperCase() !== 'CANCELLED', 'It was cancelled.');
  assertImportable(!event.hasProperty(ITEM_PROPERTY), 'It’s an itinerary item, not a booking.');
  const [title, placeName, note] = Object.keys(MAX_LENGTHS).map((name) =>
    readShortenedText(event, name),
  );
  const [lat, lng] = event.getFirstPropertyValue('geo') ?? [];
  const { startTime, endTime, ...details } = event.hasProperty(BOOKING_PROPERTY)
    ? JSON.parse(decodeURIComponent(readText(event, BOOKING_PROPERTY)))
    : inferBookingFields({ title, description: note, location: placeName }, findAirport);
  const schedule = readSchedule(event, {
    ...details,
    startTimezone:
      details.startTimezone ?? findTimezoneOnDate?.(readStartDate(event)) ?? defaultTimezone,
  });
  // Nobody checks out on the day of arrival, so a hotel's one-day event is one night.
  if (
    details.kind === 'lodging' &&
    isCalendarDate(schedule.startAt) &&
    schedule.endAt === schedule.startAt &&
    !event.hasProperty(BOOKING_PROPERTY)
  ) {
    schedule.endAt = addDaysToDate(schedule.startAt, 1);
  }
  const addTime = (date, time) => (time && isCalendarDate(date) ? `${date}T${time}` : date);

  const booking = parseInput(bookingSchema, {
    title: title || 'Untitled event',
    placeName,
    lat,
    lng,
    note,
    url: cleanLink(readText(event, 'url')),
    ...details,
    ...schedule,
    startAt: addTime(schedule.startAt, startTime),
    endAt: addTime(schedule.endAt, endTime),
  });
  const problem = getBookingProblem(booking);
  assertImportable(!problem, problem?.message);
  return booking;
}

function getWarning(event) {
  if (event.hasProperty('rrule')) return 'It repeats. Only its first date is imported.';
  const isShortened = Object.entries(MAX_LENGTHS).some(
    ([name, maxLength]) => readText(event, name).length > maxLength,
  );
  return isShortened ? 'Its text is too long and is shortened.' : null;
}

/**
 * Returns the booking fields of each event, with a `warning` if something is left out. An event
 * that cannot be read gives `{ title, problem }`. A file that cannot be read throws.
 *
 * @param {string} defaultTimezone For floating times, and for showing UTC times.
 * @param [lookups.findAirport] `(iataCode) => { name, lat, lng, timezone }`, for flights' zones.
 * @param [lookups.findTimezoneOnDate] `(date) => timezone`, which replaces `defaultTimezone`.
 */
export function parseCalendarBookings(text, defaultTimezone, lookups = {}) {
  const events = listEvents(cleanImportedText(text).trim());
  assertImportRowCount(events.length);
  return events.map((event) => {
    try {
      const warning = getWarning(event);
      return { ...readBooking(event, defaultTimezone, lookups), ...(warning && { warning }) };
    } catch (error) {
      const title = readShortenedText(event, 'summary') || 'Untitled event';
      return { title, problem: error.details?.message ?? 'It can’t be read.' };
    }
  });
}
