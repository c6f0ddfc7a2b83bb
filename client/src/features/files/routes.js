/** One chunk, so that the file format libraries stay out of the launch download. */
const loadScreens = () => import('./screens');

export const fileRoutes = [
  ['ImportBookings', 'trips/:tripId/import-bookings'],
  ['ImportPacking', 'trips/:tripId/import-packing'],
  ['TripFiles', 'trips/:tripId/files'],
  ['ExportAccount', 'settings/export'],
].map(([name, path]) => ({
  name,
  path,
  loadScreen: async () => (await loadScreens())[`${name}Screen`],
}));
