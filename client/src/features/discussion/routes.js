export const discussionRoutes = [
  {
    name: 'Discussion',
    path: 'trips/:tripId/discussion',
    loadScreen: async () => (await import('./screens/DiscussionScreen')).DiscussionScreen,
  },
];
