/**
 * The trip menu in order. An entry opens the route `routeName` with `{ tripId }`, and may limit
 * itself with `isVisible({ trip, userId })`.
 */
export const TRIP_MENU_ENTRIES = [
  { label: 'Overview', icon: 'earth-outline', routeName: 'JourneyOverview' },
  { label: 'Map', icon: 'map-outline', routeName: 'TripMap' },
  { label: 'Route and days', icon: 'git-commit-outline', routeName: 'RouteEditor' },
  { label: 'Get ready', icon: 'checkmark-done-outline', routeName: 'Readiness' },
  { label: 'Expenses', icon: 'wallet-outline', routeName: 'Expenses' },
  { label: 'Duplicate', icon: 'copy-outline', routeName: 'DuplicateTrip' },
  { label: 'Activity', icon: 'time-outline', routeName: 'Activity' },
  { label: 'Trip settings', icon: 'settings-outline', routeName: 'TripSettings' },
];
