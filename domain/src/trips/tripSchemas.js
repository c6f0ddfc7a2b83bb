import { z } from 'zod/v3';
import { currencyCodeSchema, MAX_AMOUNT } from '../money/index.js';
import { getDayCount } from '../time/index.js';
import {
  calendarDateSchema,
  createRequiredTextSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_PLACE_NAME_LENGTH,
  timezoneSchema,
} from '../validation/index.js';

export const MAX_TRIP_DAY_COUNT = 60;
export const MAX_TRIP_TITLE_LENGTH = 80;
const MAX_STYLE_TAG_COUNT = 12;

/** Returns the message for a range that a trip cannot have, or null. */
export function getDateRangeProblem(startDate, endDate) {
  const dayCount = getDayCount(startDate, endDate);
  if (dayCount < 1) return 'The end date can’t be before the start date.';
  if (dayCount > MAX_TRIP_DAY_COUNT) return `A trip can last up to ${MAX_TRIP_DAY_COUNT} days.`;
  return null;
}

const LEG_TRANSPORTS = ['flight', 'train', 'bus', 'ferry', 'car', 'bicycle', 'walk'];

/** `transport` is how the traveller reaches the leg. */
export const legSchema = z.object({
  destinationName: createRequiredTextSchema(
    'A destination',
    MAX_PLACE_NAME_LENGTH,
    'Choose a destination.',
  ),
  lat: latitudeSchema,
  lng: longitudeSchema,
  timezone: timezoneSchema,
  countryCode: z.string().length(2).nullable().default(null),
  transport: z.enum(LEG_TRANSPORTS).nullable().default(null),
  dayCount: z
    .number()
    .int()
    .min(1, 'Stay at least one day.')
    .max(MAX_TRIP_DAY_COUNT, `A trip can last up to ${MAX_TRIP_DAY_COUNT} days.`),
});

/** The fields that any member edits. Membership, type and the invite code belong to the server. */
export const tripFieldsSchema = z.object({
  title: createRequiredTextSchema('A title', MAX_TRIP_TITLE_LENGTH, 'Give your trip a title.'),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  currencyCode: currencyCodeSchema.nullable().default(null),
  budgetAmount: z.number().int().positive().max(MAX_AMOUNT).nullable().default(null),
  styleTags: z
    .array(createRequiredTextSchema('A style', 30, 'A style can’t be empty.'))
    .max(MAX_STYLE_TAG_COUNT, `Choose up to ${MAX_STYLE_TAG_COUNT} styles.`)
    .default([]),
});
