import { z } from 'zod/v3';
import { itineraryItemSchema, MAX_DAY_ITEM_COUNT } from '../itinerary/index.js';
import { MAX_PACKING_ITEM_COUNT, packingContentSchema } from '../packing/index.js';
import {
  legSchema,
  MAX_TRIP_DAY_COUNT,
  MAX_TRIP_TITLE_LENGTH,
  sumDayCounts,
} from '../trips/index.js';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
} from '../validation/index.js';

export const MAX_TEMPLATE_COUNT = 200;
export const MAX_GUIDE_SECTION_COUNT = 20;
export const MAX_SECTION_PHOTO_COUNT = 5;
/**
 * One 10 MiB commit writes a public and an original form, and deletes the previous two. The two
 * written forms must also fit in the emulator's 4 MiB request.
 */
const MAX_TEMPLATE_BYTE_COUNT = 2_000_000;

export const templateKindSchema = z.enum(['itinerary', 'packing', 'guide']);
export const visibilitySchema = z.enum(['private', 'public']);
export const templateTitleSchema = createRequiredTextSchema(
  'A title',
  MAX_TRIP_TITLE_LENGTH,
  'Give it a title.',
);

export function listTemplateItems({ sections }) {
  return sections.flatMap(({ items }) => items ?? []);
}

const daySectionSchema = z.object({
  dayNumber: z.number().int().min(1),
  items: z.array(itineraryItemSchema).min(1).max(MAX_DAY_ITEM_COUNT),
});

const packingSectionSchema = z.object({ items: z.array(packingContentSchema).min(1) });

export const guideSectionsSchema = z
  .array(
    z
      .object({
        heading: createOptionalTextSchema('A heading', 80),
        text: createOptionalTextSchema('A section', 5000),
        photos: z
          .array(z.object({ key: idSchema }))
          .max(MAX_SECTION_PHOTO_COUNT)
          .default([]),
      })
      .refine(({ text, photos }) => text || photos.length > 0, {
        path: ['text'],
        message: 'Write something or add a photo.',
      }),
  )
  .min(1)
  .max(MAX_GUIDE_SECTION_COUNT);

function createKindSchema(kind, sections, legs = z.array(legSchema).max(1).default([])) {
  return z.object({ kind: z.literal(kind), title: templateTitleSchema, legs, sections });
}

function hasOrderedDays({ legs, sections }) {
  const dayNumbers = [...sections.map(({ dayNumber }) => dayNumber), sumDayCounts(legs) + 1];
  return sections.every(({ dayNumber }, index) => dayNumber < dayNumbers[index + 1]);
}

/** What an owner writes. A packing list or a guide has at most one leg, its destination. */
export const templateContentSchema = z
  .discriminatedUnion('kind', [
    createKindSchema('itinerary', z.array(daySectionSchema), z.array(legSchema).min(1)),
    createKindSchema('packing', z.array(packingSectionSchema).min(1, 'Add something to pack.')),
    createKindSchema('guide', guideSectionsSchema),
  ])
  .refine(
    ({ legs }) => sumDayCounts(legs) <= MAX_TRIP_DAY_COUNT,
    `A template can have up to ${MAX_TRIP_DAY_COUNT} days.`,
  )
  .refine(
    (content) => content.kind !== 'itinerary' || hasOrderedDays(content),
    'The days must follow the route, in order.',
  )
  .refine(
    (content) =>
      content.kind !== 'packing' || listTemplateItems(content).length <= MAX_PACKING_ITEM_COUNT,
    `A packing list can have up to ${MAX_PACKING_ITEM_COUNT} items.`,
  )
  .refine(
    (content) =>
      new TextEncoder().encode(JSON.stringify(content)).length <= MAX_TEMPLATE_BYTE_COUNT,
    'This is too much text for one template. Shorten its notes.',
  );
