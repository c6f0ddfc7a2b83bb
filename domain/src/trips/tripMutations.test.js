import { createTestTrip, getThrownReason, LISBON_LEG } from '../testing/index.js';

function createFilledTrip(titlesByDay, options) {
  const trip = createTestTrip({ dayCount: titlesByDay.length, ...options });
  const days = titlesByDay.map((titles, index) => ({
    dayId: `day-${index + 1}`,
    items: titles.map((title) => ({ title })),
  }));
  trip.runMutation('addItineraryItems', { days });
  return trip;
}

function changeDates(trip, startDate, endDate, options) {
  const args = { changes: { startDate, endDate }, base: trip.getTrip(), ...options };
  return trip.runMutation('updateTrip', args);
}

const listTitles = (trip) => trip.listDays().map(({ items }) => items.map(({ title }) => title));
const ONE_A_DAY = [['A'], ['B'], ['C'], ['D'], ['E']];

test('a trip lasts up to 60 days, and a longer range changes nothing', () => {
  const trip = createTestTrip();
  changeDates(trip, '2027-03-01', '2027-04-29');
  expect(trip.listDays()).toHaveLength(60);
  expect(() => changeDates(trip, '2027-03-01', '2027-04-30')).toThrow(
    expect.objectContaining({
      details: { field: 'endDate', message: 'A trip can last up to 60 days.' },
    }),
  );
  expect(trip.getTrip().endDate).toBe('2027-04-29');
});

test.each([
  ['legs of 61 days', { legs: [31, 30].map((dayCount) => ({ ...LISBON_LEG, dayCount })) }],
  ['a title of 81 characters', { title: 'x'.repeat(81) }],
  ['an impossible date', { startDate: '2027-02-30' }],
])('a trip with %s is refused', (_description, options) => {
  expect(getThrownReason(() => createTestTrip(options))).toBe('invalid-input');
});

test('an end before the start is refused', () => {
  const reason = getThrownReason(() => changeDates(createTestTrip(), '2027-06-02', '2027-06-01'));
  expect(reason).toBe('invalid-input');
});

test('moving and shortening puts the removed days’ items on the last day', () => {
  const trip = createFilledTrip(ONE_A_DAY);
  changeDates(trip, '2027-07-01', '2027-07-03');
  expect(listTitles(trip)).toEqual([['A'], ['B'], ['C', 'D', 'E']]);
});

test('shortening may exceed twelve items, and that day then takes no more', () => {
  const titlesByDay = ONE_A_DAY.map(([letter]) => [...'12345678'].map((digit) => letter + digit));
  const trip = createFilledTrip(titlesByDay);
  changeDates(trip, '2027-06-01', '2027-06-03');
  expect(listTitles(trip)[2]).toEqual(titlesByDay.slice(2).flat());
  const args = { id: 'extra', dayId: 'day-3', fields: { title: 'Extra' } };
  expect(getThrownReason(() => trip.runMutation('createItineraryItem', args))).toBe('day-full');
});

test('a shortening that would overflow the day’s document is refused', () => {
  const trip = createTestTrip({ dayCount: 15 });
  const items = Array(12).fill({ title: 'Temple', note: '寺'.repeat(2000) });
  const days = trip.getTrip().dayIds.map((dayId) => ({ dayId, items }));
  trip.runMutation('addItineraryItems', { days });
  const reason = getThrownReason(() => changeDates(trip, '2027-06-01', '2027-06-01'));
  expect(reason).toBe('day-too-large');
  expect(trip.listDays()).toHaveLength(15);
});

test.each([
  [false, '2027-06-10'],
  [true, '2027-06-11'],
])('an earlier start with shouldKeepItemDates %s puts the museum on %s', (isKept, expectedDate) => {
  const trip = createFilledTrip([[], ['Museum'], [], [], []], { startDate: '2027-06-10' });
  changeDates(trip, '2027-06-09', '2027-06-14', { shouldKeepItemDates: isKept });
  expect(trip.listDays().find(({ items }) => items.length > 0).date).toBe(expectedDate);
});

test('a later start that keeps dates puts the earlier items first on the first day', () => {
  const trip = createFilledTrip(ONE_A_DAY);
  changeDates(trip, '2027-06-03', '2027-06-04', { shouldKeepItemDates: true });
  expect(listTitles(trip)).toEqual([
    ['A', 'B', 'C'],
    ['D', 'E'],
  ]);
});

test('an item queued for a removed day reaches the day that absorbed it', () => {
  const trip = createTestTrip();
  changeDates(trip, '2027-06-01', '2027-06-02');
  changeDates(trip, '2027-06-01', '2027-06-03');
  trip.runMutation('createItineraryItem', {
    id: 'late',
    dayId: 'day-5',
    fields: { title: 'Late' },
  });
  expect(listTitles(trip)).toEqual([[], ['Late'], []]);
});

test('undoing a shortening returns every item to its day', () => {
  const trip = createFilledTrip(ONE_A_DAY);
  const activityId = changeDates(trip, '2027-06-01', '2027-06-01');
  trip.runMutation('undoActivity', { activityId });
  expect(listTitles(trip)).toEqual(ONE_A_DAY);
});

test('a member cannot change ownership, membership or the invite code', () => {
  const trip = createTestTrip();
  const changes = { ownerId: 'ben', memberIds: ['ben'], inviteCode: 'AAAAAAAA', title: 'Porto' };
  trip.runMutation('updateTrip', { changes, base: trip.getTrip() }, { userId: 'ben' });
  expect(trip.getTrip()).toMatchObject({
    title: 'Porto',
    ownerId: 'ana',
    memberIds: ['ana', 'ben', 'cleo'],
    inviteCode: null,
  });
});
