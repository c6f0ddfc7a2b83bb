import { z } from 'zod/v3';
import { getDayCount, isCalendarDate } from '../time/index.js';
import {
  getDateRangeProblem,
  legSchema,
  MAX_TRIP_TITLE_LENGTH,
  tripFieldsSchema,
} from '../trips/index.js';
import { createOptionalTextSchema } from '../validation/index.js';

export const STYLE_TAGS = [
  'Food',
  'Culture',
  'Nature',
  'Beach',
  'Adventure',
  'Nightlife',
  'Relaxed',
  'Family',
  'Budget',
  'Luxury',
];

function validateDateRange({ startDate, endDate }, context) {
  if (!isCalendarDate(startDate) || !isCalendarDate(endDate)) return;
  const message = getDateRangeProblem(startDate, endDate);
  if (message) context.addIssue({ code: 'custom', path: ['endDate'], message });
}

/** Reports on the field itself, because a form shows no nested errors. */
const destinationSchema = z.any().superRefine((place, context) => {
  const { error } = legSchema.shape.destinationName.safeParse(place?.name ?? '');
  if (error) context.addIssue({ code: 'custom', message: error.issues[0].message });
});

export const tripSettingsFormSchema = tripFieldsSchema
  .pick({ title: true, startDate: true, endDate: true, styleTags: true })
  .superRefine(validateDateRange);

export const newTripFormSchema = tripSettingsFormSchema
  .innerType()
  .extend({
    destination: destinationSchema,
    title: createOptionalTextSchema('A title', MAX_TRIP_TITLE_LENGTH),
    type: z.enum(['solo', 'group']),
  })
  .superRefine(validateDateRange);

export function suggestTripTitle(destinationName) {
  const title = `Trip to ${destinationName}`;
  return title.length <= MAX_TRIP_TITLE_LENGTH ? title : 'My trip';
}

/** A place typed as free text has no coordinates, and takes `defaultTimezone`. */
export function convertPlaceToLeg(place, dayCount, defaultTimezone) {
  const timezone = place.timezone ?? defaultTimezone;
  return legSchema.parse({ ...place, destinationName: place.name, timezone, dayCount });
}

/** Converts the values of `newTripFormSchema` to the arguments of the `createTrip` mutation. */
export function createTripArguments({ destination, title, endDate, ...fields }, defaultTimezone) {
  return {
    ...fields,
    title: title ?? suggestTripTitle(destination.name),
    legs: [convertPlaceToLeg(destination, getDayCount(fields.startDate, endDate), defaultTimezone)],
  };
}
