export {
  convertEntryToValues,
  convertPositionToPlace,
  convertValuesToEntry,
  createEntryValues,
  entryFormSchema,
} from './entryForm.js';
export { groupEntriesByDate, listEntryPhotos, mergeJournalPages } from './timeline.js';
