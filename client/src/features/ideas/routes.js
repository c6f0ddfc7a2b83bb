export const ideaRoutes = [
  {
    name: 'Ideas',
    path: 'trips/:tripId/ideas',
    loadScreen: async () => (await import('../itinerary/lazyScreens')).IdeasScreen,
  },
];
