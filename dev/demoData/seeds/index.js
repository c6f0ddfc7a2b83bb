import { seedBookings } from './seedBookings.js';
import { seedExpenses } from './seedExpenses.js';
import { seedGroupDecisions } from './seedGroupDecisions.js';
import { seedItineraries } from './seedItineraries.js';
import { seedJournals } from './seedJournals.js';
import { seedJourneys } from './seedJourneys.js';
import { seedMemories } from './seedMemories.js';
import { seedPacking } from './seedPacking.js';
import { seedSocial } from './seedSocial.js';
import { seedTemplates } from './seedTemplates.js';
import { seedTrips } from './seedTrips.js';

/** In running order. Each is `async function seedName({ api, accounts })`, one per feature. */
export const SEEDS = [
  seedTrips,
  seedItineraries,
  seedPacking,
  seedBookings,
  seedJournals,
  seedMemories,
  seedJourneys,
  seedGroupDecisions,
  seedExpenses,
  seedSocial,
  seedTemplates,
];
