import { addDaysToDate } from '@roamfold/domain/time';
import { DEMO_TRIPS, defineLegs } from '../demoTrips.js';

const SECOND_PART_LEGS = defineLegs([
  ['Sydney', 'AU', -33.868, 151.207, 'Australia/Sydney', 9, 'flight'],
  ['Queenstown', 'NZ', -45.03, 168.663, 'Pacific/Auckland', 10, 'flight'],
  ['Auckland', 'NZ', -36.849, 174.763, 'Pacific/Auckland', 12, 'car'],
  ['Rarotonga', 'CK', -21.229, -159.776, 'Pacific/Rarotonga', 8, 'flight'],
  ['Honolulu', 'US', 21.307, -157.858, 'Pacific/Honolulu', 6, 'flight'],
]);

/** Title, days before the start, assignee, whether it is done. */
const TASKS = [
  ['Check that passports last six more months', 100, 'maya', true],
  ['Typhoid and hepatitis A jabs', 56, null, false],
  ['Travel insurance that covers scooters', 30, 'leo', false],
  ['Vietnam e-visas', 21, 'noor', false],
];

export async function seedJourneys({ accounts }) {
  const { tripId, startDate } = DEMO_TRIPS.asia;
  const mutations = TASKS.map(([title, dayCount, assigneeName, isDone], index) => {
    const dueDate = addDaysToDate(startDate, -dayCount);
    const fields = { title, dueDate, isDone, assigneeId: accounts[assigneeName]?.userId };
    return { name: 'createTask', args: { id: `task-${index + 1}`, fields } };
  });
  await accounts.maya.pushMutations(tripId, mutations);
  await accounts.maya.call('continueJourney', {
    tripId,
    nextTripId: 'demo-pacific',
    legs: SECOND_PART_LEGS,
  });
}
