export const tripsTab = {
  name: 'Trips',
  path: 'trips',
  icon: 'map',
  loadScreen: async () => (await import('./screens/TripsScreen')).TripsScreen,
};

export const tripRoutes = [
  {
    name: 'NewTrip',
    path: 'trips/new',
    loadScreen: async () => (await import('./screens/NewTripScreen')).NewTripScreen,
  },
  {
    name: 'TripSettings',
    path: 'trips/:tripId/settings',
    loadScreen: async () => (await import('./screens/TripSettingsScreen')).TripSettingsScreen,
  },
];
