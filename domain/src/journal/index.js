export {
  ENTRY_PHOTO_LIMIT_MESSAGE,
  getJournalKind,
  journalEntryKind,
  journalEntrySchema,
  MAX_ENTRY_PHOTO_COUNT,
  MAX_ENTRY_TEXT_LENGTH,
  EMPTY_ENTRY_MESSAGE,
  privateJournalEntryKind,
} from './journalKinds.js';
export { journalMutations, listEntryEditMutations } from './journalMutations.js';
export {
  createExcerpt,
  getLookupTerm,
  journalIndexCollection,
  listTerms,
  listWords,
  matchesWords,
  MAX_SEARCH_QUERY_LENGTH,
} from './searchIndex.js';
