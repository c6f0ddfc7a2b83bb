export const inviteRoutes = [
  {
    name: 'Invite',
    path: 'trips/:tripId/invite',
    loadScreen: async () => (await import('./screens/InviteScreen')).InviteScreen,
  },
  {
    name: 'JoinTrip',
    path: 'join/:code?',
    loadScreen: async () => (await import('./screens/JoinTripScreen')).JoinTripScreen,
  },
];
