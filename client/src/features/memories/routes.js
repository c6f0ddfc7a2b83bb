import { loadPhotoPicker } from '../media/pickPhotos';

const PATHS_BY_NAME = {
  JournalComposer: 'trips/:tripId/write',
  JournalEntry: 'trips/:tripId/journal/:entryId',
  Today: 'trips/:tripId/today',
  TripMap: 'trips/:tripId/map',
  Recap: 'trips/:tripId/recap',
  DuplicateTrip: 'trips/:tripId/duplicate',
  Memories: 'memories',
  TripSearch: 'trips/search',
};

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

export const memoryRoutes = Object.entries(PATHS_BY_NAME).map(([name, path]) => ({
  name,
  path,
  loadScreen: async () => (await loadScreens())[name],
}));
