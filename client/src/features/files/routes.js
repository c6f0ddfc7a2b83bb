import { createChunkRoutes } from '../chunkRoutes';

export const fileRoutes = createChunkRoutes(() => import('./lazyScreens'), {
  ImportBookings: 'trips/:tripId/import-bookings',
  ImportPacking: 'trips/:tripId/import-packing',
  TripFiles: 'trips/:tripId/files',
  ExportAccount: 'settings/export',
});
