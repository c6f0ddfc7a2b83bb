export { itineraryGenerator } from './itineraryGenerator.js';
export {
  createJobInput,
  generationOptionSchemas,
  GENERATION_TIMEOUT_MS,
  getQuotaPeriod,
  MAX_DAILY_GENERATION_COUNT,
} from './jobs.js';
export { packingGenerator } from './packingGenerator.js';
export { estimateWeather } from './weather.js';
