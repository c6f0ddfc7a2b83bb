import { z } from 'zod/v3';
import { assertCondition } from '../errors/index.js';
import { updateMediaParents } from '../media/index.js';
import { defineRecordKind } from '../records/index.js';
import { isLocalDateTime } from '../time/index.js';
import { idSchema, placeShape, timezoneSchema } from '../validation/index.js';
import { updateJournalIndex } from './searchIndex.js';

export const MAX_ENTRY_TEXT_LENGTH = 5000;
export const MAX_ENTRY_PHOTO_COUNT = 10;
export const ENTRY_PHOTO_LIMIT_MESSAGE = `An entry can have up to ${MAX_ENTRY_PHOTO_COUNT} photos.`;
export const EMPTY_ENTRY_MESSAGE = 'Write something or add a photo.';
const MAX_ENTRY_COUNT = 2000;
const PAGE_SIZE = 30;
const MAX_BACKGROUND_ENTRY_COUNT = 200;

export const journalEntrySchema = z.object({
  text: z
    .string()
    .trim()
    .max(
      MAX_ENTRY_TEXT_LENGTH,
      `An entry can have up to ${MAX_ENTRY_TEXT_LENGTH.toLocaleString('en-US')} characters.`,
    )
    .default(''),
  photoKeys: z
    .array(idSchema)
    .max(MAX_ENTRY_PHOTO_COUNT, ENTRY_PHOTO_LIMIT_MESSAGE)
    .refine((keys) => new Set(keys).size === keys.length, 'A photo is in this entry twice.')
    .default([]),
  ...placeShape,
  countryCode: z.string().length(2).nullable().default(null),
  /** The local time in `timezone`, which every reader sees unchanged. */
  takenAt: z.string().refine(isLocalDateTime, 'Choose a date and a time.'),
  timezone: timezoneSchema,
  visibility: z.enum(['private', 'members', 'publishable']).default('members'),
});

export function getJournalKind(visibility) {
  return visibility === 'private' ? privateJournalEntryKind : journalEntryKind;
}

/** `thumbhashes` has the uploaded photos; its change tells other members that one has arrived. */
function updateEntryPhotos(transaction, { kind, id, before, after }) {
  const addedThumbhashes = updateMediaParents(transaction, {
    parentPath: `${kind.collection.getPath(transaction)}/${id}`,
    previousKeys: before?.photoKeys ?? [],
    keys: after?.photoKeys ?? [],
  });
  if (!after) return;
  const thumbhashes = Object.entries({ ...after.thumbhashes, ...addedThumbhashes }).filter(
    ([key]) => after.photoKeys.includes(key),
  );
  transaction.updateRecord(kind, after, { thumbhashes: Object.fromEntries(thumbhashes) });
}

function handleEntryChange(transaction, change) {
  const { id, before, after } = change;
  updateEntryPhotos(transaction, change);
  if (!transaction.isAuthoritative) return;
  updateJournalIndex(transaction, { id, authorId: (after ?? before).authorId, entry: after });
  if (before && before.visibility !== after?.visibility) {
    transaction.enqueueJob('reconcileEntryPosts', { entryId: id });
  }
}

function validateEntry(_transaction, { id, text, photoKeys }) {
  assertCondition(text || photoKeys.length > 0, 'invalid-input', `journal entry ${id} is empty`, {
    field: 'text',
    message: EMPTY_ENTRY_MESSAGE,
  });
}

function defineJournalKind({ visibilities, ...options }) {
  return defineRecordKind({
    fieldsSchema: journalEntrySchema.extend({
      visibility: z.enum(visibilities).default(visibilities[0]),
    }),
    fieldGroups: [
      [...Object.keys(placeShape), 'countryCode'],
      ['takenAt', 'timezone'],
    ],
    maxCount: MAX_ENTRY_COUNT,
    paging: { field: 'takenAt', size: PAGE_SIZE, completeSize: MAX_BACKGROUND_ENTRY_COUNT },
    isAuthorOnly: true,
    isUndoable: false,
    getLabel: () => 'a journal entry',
    onChange: handleEntryChange,
    validate: validateEntry,
    ...options,
  });
}

export const journalEntryKind = defineJournalKind({
  name: 'JournalEntry',
  collectionName: 'journalEntries',
  pluralNoun: 'shared journal entries',
  visibilities: ['members', 'publishable'],
});

export const privateJournalEntryKind = defineJournalKind({
  name: 'PrivateJournalEntry',
  collectionName: 'privateJournalEntries',
  privateCollectionName: 'journalEntries',
  pluralNoun: 'private journal entries per member',
  visibilities: ['private'],
});
