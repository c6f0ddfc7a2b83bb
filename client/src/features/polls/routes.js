export const pollRoutes = [
  {
    name: 'Polls',
    path: 'trips/:tripId/polls',
    loadScreen: async () => (await import('./screens/PollsScreen')).PollsScreen,
  },
];
