export { ExportAccountScreen } from './ExportAccountScreen';
export { ImportBookingsScreen } from './ImportBookingsScreen';
export { ImportPackingScreen } from './ImportPackingScreen';
export { TripFilesScreen } from './TripFilesScreen';
