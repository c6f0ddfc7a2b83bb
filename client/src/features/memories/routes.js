import { createChunkRoutes } from '../chunkRoutes';
import { loadPhotoPicker } from '../media/pickPhotos';

/** The photo picker comes along, so that a browser can still open it after going offline. */
async function loadScreens() {
  const [screens] = await Promise.all([import('./lazyScreens'), loadPhotoPicker()]);
  return screens;
}

export const journalHubTab = {
  value: 'journal',
  label: 'Journal',
  loadTab: async () => (await loadScreens()).JournalTab,
};

export const memoryRoutes = createChunkRoutes(loadScreens, {
  JournalComposer: 'trips/:tripId/write',
  JournalEntry: 'trips/:tripId/journal/:entryId',
  Today: 'trips/:tripId/today',
  TripMap: 'trips/:tripId/map',
  Recap: 'trips/:tripId/recap',
  DuplicateTrip: 'trips/:tripId/duplicate',
  Memories: 'memories',
  TripSearch: 'trips/search',
});
