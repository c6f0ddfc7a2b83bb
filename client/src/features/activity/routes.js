export const activityRoutes = [
  {
    name: 'Activity',
    path: 'trips/:tripId/activity',
    loadScreen: async () => (await import('./screens/ActivityScreen')).ActivityScreen,
  },
];
