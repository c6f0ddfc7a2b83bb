export { listPartMutations } from './listPartMutations.js';
export {
  getJourneyProgress,
  getJourneyTotals,
  isMajorJourney,
  listDatedLegs,
  listJourneyParts,
  MAX_JOURNEY_PART_COUNT,
  mergeJourneyParts,
} from './parts.js';
export { previewReplan } from './previewReplan.js';
export { journeyMutations } from './replanTrip.js';
export {
  convertStopsToSchedule,
  createJourneyArguments,
  listRouteStops,
  newJourneyFormSchema,
  resizeStop,
  routeFormSchema,
} from './routeStops.js';
