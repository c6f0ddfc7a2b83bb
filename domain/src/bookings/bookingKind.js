import { z } from 'zod/v3';
import { assertCondition } from '../errors/index.js';
import { participantIdsSchema } from '../participants/index.js';
import { defineRecordKind } from '../records/index.js';
import { isCalendarDate, isLocalDateTime } from '../time/index.js';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  placeShape,
  timezoneSchema,
} from '../validation/index.js';
import { BOOKING_KINDS, TRANSPORT_MODES } from './bookingTypes.js';
import { cleanLink } from './links.js';
import { getScheduleProblem } from './schedule.js';

export const MAX_BOOKING_COUNT = 300;
export const MAX_BOOKING_TITLE_LENGTH = 120;
const MAX_LINK_LENGTH = 2000;

const localDateTimeSchema = z
  .string()
  .refine((text) => isCalendarDate(text) || isLocalDateTime(text), 'Choose a date.')
  .nullable()
  .default(null);

const iataCodeSchema = z
  .string()
  .regex(/^[A-Z]{3}$/, 'An airport code has three letters.')
  .nullable()
  .default(null);

const linkSchema = z
  .string()
  .trim()
  .nullish()
  .refine(
    (text) => !text || cleanLink(text),
    'Enter a web address without spaces, such as example.com/booking.',
  )
  .transform((text) => text && cleanLink(text))
  .pipe(createOptionalTextSchema('A link', MAX_LINK_LENGTH));

/** `startAt` and `endAt` are `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm`, local to their zones. */
export const bookingSchema = z.object({
  kind: z.enum(BOOKING_KINDS),
  transportMode: z.enum(TRANSPORT_MODES).nullable().default(null),
  title: createRequiredTextSchema('A title', MAX_BOOKING_TITLE_LENGTH, 'Give it a title.'),
  startAt: localDateTimeSchema,
  endAt: localDateTimeSchema,
  ...placeShape,
  iataCode: iataCodeSchema,
  startTimezone: timezoneSchema.nullable().default(null),
  endPlaceName: placeShape.placeName,
  endLat: placeShape.lat,
  endLng: placeShape.lng,
  endIataCode: iataCodeSchema,
  endTimezone: timezoneSchema.nullable().default(null),
  carrierOrVenue: createOptionalTextSchema('This', 120),
  serviceNumber: createOptionalTextSchema('A number', 20),
  confirmationCode: createOptionalTextSchema('A confirmation code', 40),
  url: linkSchema,
  note: createOptionalTextSchema('A note', 2000),
  participantIds: participantIdsSchema,
});

/** Returns `{ field, message }` for valid fields that do not fit together, or null. */
export function getBookingProblem(booking) {
  if (booking.kind === 'link' && !booking.url) {
    return { field: 'url', message: 'Paste or type the link.' };
  }
  if (booking.kind === 'map' && !booking.url && !booking.placeName) {
    return { field: 'url', message: 'Choose a place or paste a map link.' };
  }
  const scheduleProblem = getScheduleProblem(booking);
  return scheduleProblem && { field: 'endAt', message: scheduleProblem };
}

function validateBooking(_transaction, booking) {
  const problem = getBookingProblem(booking);
  assertCondition(!problem, 'invalid-input', `${problem?.field}: ${problem?.message}`, problem);
}

function handleBookingChange(transaction, { id: bookingId, before, after }) {
  const code = after?.confirmationCode;
  if (transaction.isAuthoritative && code && code !== before?.confirmationCode) {
    transaction.enqueueJob('redactPublishedCode', { tripId: transaction.tripId, bookingId });
  }
}

export const bookingKind = defineRecordKind({
  name: 'Booking',
  collectionName: 'bookings',
  fieldsSchema: bookingSchema,
  fieldGroups: [
    ['startAt', 'endAt'],
    ['placeName', 'lat', 'lng', 'iataCode', 'startTimezone'],
    ['endPlaceName', 'endLat', 'endLng', 'endIataCode', 'endTimezone'],
  ],
  getLabel: ({ title }) => `“${title}”`,
  maxCount: MAX_BOOKING_COUNT,
  pluralNoun: 'bookings',
  onChange: handleBookingChange,
  validate: validateBooking,
});
