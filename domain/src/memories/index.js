export { duplicateFormSchema, listDuplicateMutations } from './duplicateTrip.js';
export { buildRecap } from './recap.js';
export { getTravelTotals, searchTrips } from './travelHistory.js';
