import { z } from 'zod/v3';
import { listItineraryDays } from '../itinerary/index.js';
import { pickFields } from '../records/index.js';
import { createOptionalTextSchema, createRequiredTextSchema } from '../validation/index.js';

export const MAX_DAILY_GENERATION_COUNT = 20;
export const GENERATION_TIMEOUT_MS = 30_000;

const DAY_MS = 24 * 60 * 60 * 1000;
const tagsSchema = z
  .array(createRequiredTextSchema('A choice', 40, 'A choice can’t be empty.'))
  .max(24);
const wishesSchema = createOptionalTextSchema('This', 300);

export const generationOptionSchemas = {
  itinerary: z.object({
    interests: tagsSchema,
    pace: z.enum(['relaxed', 'balanced', 'packed']),
    wishes: wishesSchema,
  }),
  packing: z.object({
    weather: z.enum(['hot', 'mild', 'cold', 'wet', 'mixed']),
    activities: tagsSchema,
    style: tagsSchema,
    wishes: wishesSchema,
  }),
};

/** The quota counts per UTC day. */
export function getQuotaPeriod(now) {
  const periodStart = now - (now % DAY_MS);
  return { periodStart, resetsAt: periodStart + DAY_MS };
}

/** The allowlist of what the AI service may learn about a trip. */
export function createJobInput(trip, options) {
  const days = listItineraryDays(trip, {}).map(({ id, date, leg }) => ({
    id,
    date,
    ...pickFields(leg, ['destinationName', 'countryCode', 'lat', 'lng']),
  }));
  return { options, days };
}
