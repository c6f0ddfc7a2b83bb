import fc from 'fast-check';
import { applyMutation } from '../mutations/index.js';
import { createDocumentOverlay } from '../records/index.js';
import { runInDeviceTimezone } from '../testing/deviceTimezone.js';
import { createTestTrip, getThrownReason } from '../testing/index.js';
import { addDaysToDate, getDayCount } from '../time/index.js';
import { getCurrentDayIndex } from '../trips/index.js';
import {
  convertStopsToSchedule,
  getJourneyProgress,
  listPartMutations,
  listRouteStops,
  mergeJourneyParts,
  previewReplan,
  resizeStop,
} from './index.js';

const LEGS = [
  { destinationName: 'Hanoi', timezone: 'Asia/Bangkok', dayCount: 2 },
  { destinationName: 'Auckland', timezone: 'Pacific/Auckland', dayCount: 2 },
  { destinationName: 'Rarotonga', timezone: 'Pacific/Rarotonga', dayCount: 2 },
];

/** Each day has one item, titled with the day's id. */
function createJourney() {
  const trip = createTestTrip({ startDate: '2027-04-01', legs: LEGS });
  const days = trip.getTrip().dayIds.map((dayId) => ({ dayId, items: [{ title: dayId }] }));
  trip.runMutation('addItineraryItems', { days });
  return trip;
}

function replanTrip(
  trip,
  stops,
  { base = trip.getTrip(), startDate = base.startDate, userId } = {},
) {
  const changes = convertStopsToSchedule({ startDate, stops });
  return trip.runMutation('replanTrip', { changes, base }, { userId });
}

const describeDays = (trip) =>
  trip
    .listDays()
    .map(({ leg, items }) => [leg.destinationName, ...items.map(({ title }) => title)].join(' '));

test('reordered legs take their days along, and an offline edit reaches the intended day', () => {
  const trip = createJourney();
  const [hanoi, auckland, rarotonga] = listRouteStops(trip.getTrip());
  replanTrip(trip, [auckland, resizeStop(hanoi, 3, { createDayId: () => 'new' }), rarotonga]);
  const args = { id: 'pho', dayId: 'day-2', fields: { title: 'Pho' } };
  trip.runMutation('createItineraryItem', args, { userId: 'ben' });
  expect(describeDays(trip).slice(0, 5)).toEqual([
    'Auckland day-3',
    'Auckland day-4',
    'Hanoi day-1',
    'Hanoi day-2 Pho',
    'Hanoi',
  ]);
  expect(trip.getTrip()).toMatchObject({ destinationName: 'Auckland', endDate: '2027-04-07' });
});

test('a removed day’s items stay in their leg, as the preview says', () => {
  const trip = createJourney();
  const [hanoi, auckland, rarotonga] = listRouteStops(trip.getTrip());
  const stops = [hanoi, { ...auckland, dayIds: ['day-4'] }, rarotonga];
  const bookings = ['2027-04-02', '2027-04-04T19:00', '2027-04-06'].map((startAt) => ({ startAt }));
  const dayDocuments = Object.fromEntries(trip.listDocuments('days').map((day) => [day.id, day]));
  const preview = previewReplan(
    { trip: trip.getTrip(), dayDocuments, bookings },
    convertStopsToSchedule({ startDate: '2027-04-01', stops }),
  );
  expect(preview).toMatchObject({
    endDate: '2027-04-05',
    redatedItemCount: 3,
    merges: [{ itemCount: 1, targetDay: { dayIndex: 2 } }],
    misfitBookings: bookings.slice(1),
  });
  replanTrip(trip, stops);
  expect(describeDays(trip)[2]).toBe('Auckland day-3 day-4');
});

test('a preview spans the parts: later ones shift, and their misfit bookings are listed', () => {
  const firstPart = createJourney().getTrip();
  const secondPart = createTestTrip({ startDate: '2027-04-07', legs: LEGS }).getTrip();
  const bookings = ['2027-04-07', '2027-04-08'].map((startAt) => ({ startAt }));
  const plan = { parts: [firstPart, secondPart], dayDocuments: {}, bookings };
  const previewShift = (trip, startDate) =>
    previewReplan({ ...plan, trip }, { ...trip, startDate });
  expect(previewShift(firstPart, '2027-04-02')).toMatchObject({
    partShifts: [{ part: secondPart, schedule: { startDate: '2027-04-08' } }],
    misfitBookings: [bookings[0]],
    isDetached: false,
  });
  expect(previewShift(secondPart, '2027-04-09')).toMatchObject({
    partShifts: [],
    isDetached: true,
  });
});

test('of two concurrent replans the later wins, and the other can be restored', () => {
  const trip = createJourney();
  const base = trip.getTrip();
  const stops = listRouteStops(base);
  replanTrip(trip, [...stops].reverse());
  replanTrip(trip, stops, { base, startDate: '2027-05-01', userId: 'ben' });
  expect(trip.getTrip()).toMatchObject({ destinationName: 'Hanoi', startDate: '2027-05-01' });
  const [{ restoreMutation }] = trip.listDocuments('conflictNotices');
  trip.runMutation(restoreMutation.name, restoreMutation.args);
  expect(trip.getTrip()).toMatchObject({ destinationName: 'Rarotonga', startDate: '2027-04-01' });
});

test.each([
  ['61 days', Array.from({ length: 61 }, (_, index) => `new-${index}`)],
  ['a repeated day', ['day-1', 'day-1']],
  ['the ideas list as a day', ['ideas']],
])('a route with %s is refused', (_description, dayIds) => {
  const trip = createJourney();
  const [stop] = listRouteStops(trip.getTrip());
  expect(getThrownReason(() => replanTrip(trip, [{ ...stop, dayIds }]))).toBe('invalid-input');
});

test.each(['Pacific/Kiritimati', 'Asia/Kathmandu', 'America/New_York'])(
  'any replan keeps every item and can be undone, on a device in %s',
  (deviceTimezone) => {
    const property = fc.property(
      fc.shuffledSubarray([0, 1, 2], { minLength: 1 }),
      fc.array(fc.integer({ min: 1, max: 20 }), { minLength: 3, maxLength: 3 }),
      fc.integer({ min: -200, max: 200 }),
      (stopIndexes, dayCounts, shiftDayCount) => {
        const trip = createJourney();
        const expectedDays = describeDays(trip);
        let idCount = 0;
        const stops = listRouteStops(trip.getTrip()).map((stop, index) =>
          resizeStop(stop, dayCounts[index], { createDayId: () => `new-${(idCount += 1)}` }),
        );
        const startDate = addDaysToDate('2027-04-01', shiftDayCount || 1);
        const activityId = replanTrip(
          trip,
          stopIndexes.map((index) => stops[index]),
          { startDate },
        );
        const days = trip.listDays();
        expect(days.flatMap(({ items }) => items)).toHaveLength(6);
        expect(new Set(days.map(({ date }) => date)).size).toBe(
          getDayCount(startDate, trip.getTrip().endDate),
        );
        trip.runMutation('undoActivity', { activityId });
        expect(describeDays(trip)).toEqual(expectedDays);
      },
    );
    return runInDeviceTimezone(deviceTimezone, () => fc.assert(property, { seed: 6, numRuns: 30 }));
  },
);

test.each([
  ['2027-03-01T00:00Z', 0],
  ['2027-04-02T16:59Z', 1],
  ['2027-04-02T17:00Z', 2],
  ['2027-04-06T09:59Z', 4],
  ['2027-04-06T10:00Z', 5],
  ['2027-05-01T00:00Z', 5],
])('at %s the current day has index %d, in its own leg’s zone', (instant, expectedIndex) => {
  expect(getCurrentDayIndex(createJourney().getTrip(), new Date(instant))).toBe(expectedIndex);
});

test('the parts of a year-long journey merge into one that opens on its current part', () => {
  const parts = Array.from({ length: 7 }, (_, partIndex) => ({
    ...createTestTrip({
      dayCount: 53,
      startDate: addDaysToDate('2027-01-01', partIndex * 53),
    }).getTrip(),
    id: `part-${partIndex}`,
    journeyId: 'part-0',
    partIndex,
  }));
  const now = new Date('2027-04-20T12:00Z');
  const otherTrip = createJourney().getTrip();
  expect(mergeJourneyParts([...parts.toReversed(), otherTrip], now)).toMatchObject([
    { id: 'part-2', startDate: '2027-01-01', endDate: '2028-01-06' },
    otherTrip,
  ]);
  expect(getJourneyProgress(parts, now)).toMatchObject({ dayNumber: 110, dayCount: 371 });
});

test('a device predicts the dates that undoing a large replan restores, and later parts follow', () => {
  const trip = createJourney();
  const activityId = replanTrip(trip, listRouteStops(trip.getTrip()).slice(0, 1));
  const device = createDocumentOverlay((collection, id) =>
    collection === 'changeChunks' ? null : trip.documents.get(collection, id),
  );
  const mutation = { clientId: 'a', sequence: 1, name: 'undoActivity', args: { activityId } };
  applyMutation(device, mutation, { tripId: 'trip', userId: 'ana', now: 0 });

  const nextPart = createTestTrip({ startDate: '2027-04-03' });
  const parts = [trip.getTrip(), { ...nextPart.getTrip(), id: 'next' }];
  const [{ name, args }] = listPartMutations(parts, device.get('trips', 'trip'));
  const shiftId = nextPart.runMutation(name, args);
  trip.runMutation('undoActivity', { activityId });
  expect(describeDays(trip).at(-1)).toBe('Rarotonga day-6');
  expect(nextPart.getTrip().startDate).toBe(addDaysToDate(trip.getTrip().endDate, 1));
  expect(getThrownReason(() => nextPart.runMutation('undoActivity', { activityId: shiftId }))).toBe(
    'undo-unavailable',
  );
});
