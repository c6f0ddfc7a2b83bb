export const tripHubRoutes = [
  {
    name: 'TripHub',
    path: 'trips/:tripId',
    loadScreen: async () => (await import('./screens/TripHubScreen')).TripHubScreen,
  },
];
