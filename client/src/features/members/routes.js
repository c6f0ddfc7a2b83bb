export const memberRoutes = [
  {
    name: 'Members',
    path: 'trips/:tripId/members',
    loadScreen: async () => (await import('./MembersScreen')).MembersScreen,
  },
];
