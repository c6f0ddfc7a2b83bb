export { ExportAccountScreen } from './screens/ExportAccountScreen';
export { ImportBookingsScreen } from './screens/ImportBookingsScreen';
export { ImportPackingScreen } from './screens/ImportPackingScreen';
export { TripFilesScreen } from './screens/TripFilesScreen';
