export const readinessRoutes = [
  {
    name: 'Readiness',
    path: 'trips/:tripId/readiness',
    loadScreen: async () => (await import('./screens/ReadinessScreen')).ReadinessScreen,
  },
];
