import { z } from 'zod/v3';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
} from '../validation/index.js';

export const MAX_HIGHLIGHT_COUNT = 30;
export const MAX_POST_PHOTO_COUNT = 120;
const MAX_CAPTION_LENGTH = 2000;
const MAX_TIP_TITLE_LENGTH = 80;

/** What the author chooses for every kind of post. A null `coverKey` shows the map. */
export const postFieldsShape = {
  caption: createOptionalTextSchema('A caption', MAX_CAPTION_LENGTH),
  coverKey: idSchema.nullable().default(null),
  /** A photo uploaded for this post, as opposed to one of the trip or of a highlight. */
  uploadedCoverKey: idSchema.nullable().default(null),
  audience: z.enum(['everyone', 'followers']).default('everyone'),
};

const entryLocatorsSchema = z.array(z.object({ tripId: idSchema, id: idSchema }));

export const storyDraftSchema = z.object({
  ...postFieldsShape,
  tripId: idSchema,
  highlights: entryLocatorsSchema
    .max(MAX_HIGHLIGHT_COUNT, `Choose up to ${MAX_HIGHLIGHT_COUNT} highlights.`)
    .default([]),
});

export const tipDraftSchema = z
  .object({
    ...postFieldsShape,
    tripId: idSchema,
    title: createRequiredTextSchema('A title', MAX_TIP_TITLE_LENGTH, 'Give your tip a title.'),
    legIndex: z.number().int().min(0).default(0),
    highlights: entryLocatorsSchema.max(1, 'A tip can show one journal entry.').default([]),
  })
  .refine(({ caption, highlights }) => caption || highlights.length > 0, {
    path: ['caption'],
    message: 'Write your tip, or choose a journal entry.',
  });
