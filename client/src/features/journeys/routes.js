export const journeyRoutes = [
  {
    name: 'JourneyOverview',
    path: 'trips/:tripId/overview',
    loadScreen: async () => (await import('./screens/JourneyOverviewScreen')).JourneyOverviewScreen,
  },
  {
    name: 'RouteEditor',
    path: 'trips/:tripId/route',
    loadScreen: async () => (await import('./screens/RouteEditorScreen')).RouteEditorScreen,
  },
  {
    name: 'ContinueJourney',
    path: 'trips/:tripId/continue',
    loadScreen: async () => (await import('./screens/ContinueJourneyScreen')).ContinueJourneyScreen,
  },
];
