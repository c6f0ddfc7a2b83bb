import { convertToInstant, getDayDifference } from '../time/index.js';

const MAX_BOOKING_DAY_COUNT = 366;

function createEnd(localDateTime, timezone, place) {
  const [date = null, time = null] = localDateTime?.split('T') ?? [];
  return { date, time, timezone, place: place.name ? place : null };
}

/** Returns `{ start, end }`, each `{ date, time, timezone, place }` with null for unknown parts. */
export function getBookingEnds(booking) {
  const { placeName, lat, lng, iataCode, endPlaceName, endLat, endLng, endIataCode } = booking;
  const endPlace = { name: endPlaceName, lat: endLat, lng: endLng, iataCode: endIataCode };
  return {
    start: createEnd(booking.startAt, booking.startTimezone, {
      name: placeName,
      lat,
      lng,
      iataCode,
    }),
    end: createEnd(booking.endAt, booking.endTimezone, endPlace),
  };
}

/** Returns the known local dates of a booking's ends, earliest first. */
export function listBookingDates(booking) {
  const { start, end } = getBookingEnds(booking);
  return [start.date, end.date].filter(Boolean).sort();
}

function getEpochMs({ date, time, timezone }, defaultTime) {
  return convertToInstant(`${date}T${time ?? defaultTime}`, timezone).getTime();
}

/** Returns the elapsed time across zones, or null unless both ends have a time. */
export function getDurationMinutes(booking) {
  const { start, end } = getBookingEnds(booking);
  return start.time && end.time ? (getEpochMs(end) - getEpochMs(start)) / 60_000 : null;
}

/**
 * Returns the local end date minus the local start date, or null without both: the nights of a
 * lodging, 1 for an overnight flight, and -1 for some flights across the date line.
 */
export function getDayOffset(booking) {
  const { start, end } = getBookingEnds(booking);
  return start.date && end.date ? getDayDifference(start.date, end.date) : null;
}

/** Returns the message for dates and zones that a booking cannot have, or null. */
export function getScheduleProblem(booking) {
  const { start, end } = getBookingEnds(booking);
  if ((start.date && !start.timezone) || (end.date && !end.timezone)) return 'Choose a time zone.';
  if (!end.date) return null;
  if (!start.date) return 'Choose the start date too.';
  if (getEpochMs(end, '23:59') < getEpochMs(start, '00:00')) {
    return 'This would end before it starts. Check the dates and local times.';
  }
  if (getDayOffset(booking) > MAX_BOOKING_DAY_COUNT) {
    return `A booking can last up to ${MAX_BOOKING_DAY_COUNT} days.`;
  }
  return null;
}

/** Returns `bookings` in the order in which they happen, then the undated ones, oldest first. */
export function sortBookings(bookings) {
  return bookings
    .map((booking) => {
      const { start } = getBookingEnds(booking);
      return { booking, startMs: start.date ? getEpochMs(start, '12:00') : Number.MAX_VALUE };
    })
    .sort((a, b) => a.startMs - b.startMs || a.booking.createdAt - b.booking.createdAt)
    .map(({ booking }) => booking);
}
