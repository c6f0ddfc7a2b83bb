import { z } from 'zod/v3';
import { ReasonError } from '../errors/index.js';
import { isCalendarDate, isValidTimezone } from '../time/index.js';

export const MAX_PLACE_NAME_LENGTH = 120;

/** Ids become path segments and object keys, so separators and inherited keys are excluded. */
export const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/)
  .refine((id) => !(id in Object.prototype));

export const calendarDateSchema = z
  .string({ message: 'Choose a date.' })
  .refine(isCalendarDate, 'Choose a date.');
export const timezoneSchema = z.string().max(64).refine(isValidTimezone, 'Choose a time zone.');
export const latitudeSchema = z.number().min(-90).max(90).nullable().default(null);
export const longitudeSchema = z.number().min(-180).max(180).nullable().default(null);

function createTrimmedSchema(subject, maxLength) {
  return z
    .string()
    .trim()
    .max(maxLength, `${subject} can have up to ${maxLength.toLocaleString('en-US')} characters.`);
}

/** Trimmed, non-empty text. `subject` starts the length message, as in "A title". */
export function createRequiredTextSchema(subject, maxLength, emptyMessage) {
  return createTrimmedSchema(subject, maxLength).min(1, emptyMessage);
}

/** Trimmed text whose empty or missing value is null. */
export function createOptionalTextSchema(subject, maxLength) {
  return createTrimmedSchema(subject, maxLength)
    .nullish()
    .transform((text) => text || null);
}

/** The optional geographic place of a record. The three fields always change together. */
export const placeShape = {
  placeName: createOptionalTextSchema('A place name', MAX_PLACE_NAME_LENGTH),
  lat: latitudeSchema,
  lng: longitudeSchema,
};

/** Returns the parsed `input`, or throws `invalid-input` with the first issue in its details. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  const details = { field: path.join('.').slice(0, 100), message: message.slice(0, 200) };
  throw new ReasonError('invalid-input', `${details.field}: ${details.message}`, details);
}
