/**
 * The trip menu in order. An entry opens the route `routeName` with `{ tripId }`, and may limit
 * itself with `isVisible({ trip, userId })`.
 */
export const TRIP_MENU_ENTRIES = [
  { label: 'Activity', icon: 'time-outline', routeName: 'Activity' },
  { label: 'Trip settings', icon: 'settings-outline', routeName: 'TripSettings' },
];
