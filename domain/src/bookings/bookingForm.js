import { z } from 'zod/v3';
import { itineraryItemSchema } from '../itinerary/index.js';
import {
  addDaysToDate,
  convertToInstant,
  getDayDifference,
  getLocalDateTime,
  isCalendarDate,
  parseTimeOfDay,
} from '../time/index.js';
import { createOptionalTextSchema } from '../validation/index.js';
import { bookingSchema, getBookingProblem, MAX_BOOKING_TITLE_LENGTH } from './bookingKind.js';
import { hasTwoEnds } from './bookingTypes.js';
import { getLinkHost } from './links.js';
import { getBookingEnds } from './schedule.js';

const FLIGHT_NUMBER_PATTERN = /^([A-Z]{3}|[A-Z\d]{2})\d{1,4}[A-Z]?$/;
const TEXT_FIELD_NAMES = ['carrierOrVenue', 'serviceNumber', 'confirmationCode', 'url', 'note'];

const dateSchema = z.string().refine((text) => !text || isCalendarDate(text), 'Check the date.');
const flightNumberSchema = z
  .string()
  .transform((text) => text.replace(/[\s-]/g, '').toUpperCase() || null)
  .refine((text) => !text || FLIGHT_NUMBER_PATTERN.test(text), 'Enter a number such as TP1351.');

/** Returns the leg that `trip` is in on `date`; outside the trip, its first or last leg. */
export function findLegOnDate(trip, date) {
  let dayIndex = isCalendarDate(date) ? getDayDifference(trip.startDate, date) : 0;
  return trip.legs.find(({ dayCount }) => (dayIndex -= dayCount) < 0) ?? trip.legs.at(-1);
}

function joinDateAndTime(date, time) {
  return date && time ? `${date}T${time}` : date;
}

/** Returns the first date on which clocks in `endTimezone` show `endTime` after the start. */
function proposeEndDate(startAt, startTimezone, endTime, endTimezone) {
  if (isCalendarDate(startAt)) return startAt;
  const startInstant = convertToInstant(startAt, startTimezone);
  const [date, time] = getLocalDateTime(startInstant, endTimezone).split('T');
  return endTime > time ? date : addDaysToDate(date, 1);
}

/**
 * Returns `{ startAt, startTimezone, endAt, endTimezone }` from a form's values, ignoring
 * incomplete ones. A zone that neither a place nor the user has set is the trip's on that date.
 */
export function resolveFormSchedule(type, trip, values) {
  const [startDate, typedEndDate] = [values.startDate, values.endDate].map((text) =>
    isCalendarDate(text) ? text : null,
  );
  const startAt = joinDateAndTime(startDate, parseTimeOfDay(values.startTime ?? ''));
  const startTimezone = values.startTimezone ?? findLegOnDate(trip, startDate).timezone;
  const endTimezone = hasTwoEnds(type)
    ? (values.endTimezone ?? findLegOnDate(trip, typedEndDate ?? startDate).timezone)
    : startTimezone;
  const endTime = parseTimeOfDay(values.endTime ?? '');
  const shouldProposeEndDate = !typedEndDate && startAt && endTime && type !== 'lodging';
  const endDate = shouldProposeEndDate
    ? proposeEndDate(startAt, startTimezone, endTime, endTimezone)
    : typedEndDate;
  return { startAt, startTimezone, endAt: joinDateAndTime(endDate, endTime), endTimezone };
}

function getDefaultTitle(type, { placeName, endPlaceName, carrierOrVenue, url }) {
  const route = placeName && endPlaceName && `${placeName} to ${endPlaceName}`;
  const host = url && getLinkHost(url);
  const titlesByType = {
    flight: route,
    transport: route,
    reservation: carrierOrVenue,
    map: placeName ?? host,
    link: host,
  };
  return titlesByType[type]?.slice(0, MAX_BOOKING_TITLE_LENGTH).trim() ?? null;
}

function convertToFields(type, trip, values) {
  const { startPlace, endPlace } = values;
  const fields = {
    kind: type === 'transport' ? 'reservation' : type,
    transportMode: values.transportMode,
    participantIds: values.participantIds,
    ...Object.fromEntries(TEXT_FIELD_NAMES.map((name) => [name, values[name]])),
    ...resolveFormSchedule(type, trip, values),
    placeName: startPlace?.name ?? null,
    lat: startPlace?.lat ?? null,
    lng: startPlace?.lng ?? null,
    iataCode: startPlace?.iataCode ?? null,
    endPlaceName: endPlace?.name ?? null,
    endLat: endPlace?.lat ?? null,
    endLng: endPlace?.lng ?? null,
    endIataCode: endPlace?.iataCode ?? null,
  };
  return { ...fields, title: values.title ?? getDefaultTitle(type, fields) };
}

/** Returns the message for each form field whose value does not fit the others. */
function getFormMessages(type, values, fields) {
  const messages = {};
  const problem = getBookingProblem(fields);
  if (!values.startDate && (values.startTime || values.endDate || values.endTime)) {
    messages.startDate = 'Choose this date too.';
  } else if (values.endTime && !fields.endAt) {
    messages.endDate = 'Choose this date too.';
  } else if (problem) {
    messages[problem.field === 'endAt' ? 'endDate' : problem.field] = problem.message;
  }
  if (!fields.title && hasTwoEnds(type)) {
    if (!values.startPlace) messages.startPlace = 'Choose where it leaves from.';
    if (!values.endPlace) messages.endPlace = 'Choose where it arrives.';
  } else if (!fields.title && !messages.url) {
    messages.title = 'Give it a name.';
  }
  return messages;
}

/** Returns the schema that converts the values of a `type` form to a booking's fields. */
export function createBookingFormSchema(type, trip) {
  // A ticket names an airport by its code and city: "NRT Tokyo".
  const placeSchema = z
    .any()
    .transform((place) =>
      type === 'flight' && place?.regionName ? { ...place, name: place.regionName } : place,
    );
  return bookingSchema
    .pick({
      ...Object.fromEntries(TEXT_FIELD_NAMES.map((name) => [name, true])),
      transportMode: true,
      participantIds: true,
      startTimezone: true,
      endTimezone: true,
    })
    .extend({
      ...(type === 'flight' && { serviceNumber: flightNumberSchema }),
      title: createOptionalTextSchema('A title', MAX_BOOKING_TITLE_LENGTH),
      startPlace: placeSchema,
      startDate: dateSchema,
      startTime: itineraryItemSchema.shape.time,
      endPlace: placeSchema,
      endDate: dateSchema,
      endTime: itineraryItemSchema.shape.time,
    })
    .transform((values, context) => {
      const fields = convertToFields(type, trip, values);
      for (const [name, message] of Object.entries(getFormMessages(type, values, fields))) {
        context.addIssue({ code: 'custom', path: [name], message });
      }
      return fields;
    });
}

/** Returns the initial values of the form that edits `booking`, or creates one of `type`. */
export function getBookingFormValues(type, booking = {}) {
  const { start, end } = getBookingEnds(booking);
  const hasDefaultTitle = booking.title === getDefaultTitle(type, booking);
  return {
    ...Object.fromEntries(TEXT_FIELD_NAMES.map((name) => [name, booking[name] ?? ''])),
    // An empty title follows the booking's places when they change.
    title: hasDefaultTitle ? '' : (booking.title ?? ''),
    transportMode: booking.transportMode ?? (type === 'transport' ? 'train' : null),
    participantIds: booking.participantIds ?? [],
    startPlace: start.place,
    startDate: start.date ?? '',
    startTime: start.time ?? '',
    startTimezone: start.date || start.place ? start.timezone : null,
    endPlace: end.place,
    endDate: end.date ?? '',
    endTime: end.time ?? '',
    endTimezone: end.date || end.place ? end.timezone : null,
  };
}
