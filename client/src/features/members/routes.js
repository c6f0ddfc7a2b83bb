export const memberRoutes = [
  {
    name: 'Members',
    path: 'trips/:tripId/members',
    loadScreen: async () => (await import('./screens/MembersScreen')).MembersScreen,
  },
];
