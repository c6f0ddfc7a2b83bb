import { listAnniversaries } from '../anniversaries/index.js';
import { createTestTrip, LISBON_LEG } from '../testing/index.js';
import { findNextItem } from '../today/index.js';
import { buildRecap, getTravelTotals, listDuplicateMutations, searchTrips } from './index.js';

const MADRID_LEG = {
  destinationName: 'Madrid',
  lat: 40.42,
  lng: -3.7,
  timezone: 'Europe/Madrid',
  countryCode: 'ES',
};
const IBERIA_LEGS = [
  { ...LISBON_LEG, dayCount: 2 },
  { ...MADRID_LEG, dayCount: 3 },
];

const createTrip = (startDate, options) => createTestTrip({ startDate, ...options }).getTrip();

test.each([
  ['07:00', [], 'Tram'],
  ['09:59', [], 'Tram'],
  ['09:30', ['Tram'], 'Stroll'],
  ['10:01', [], 'Stroll'],
  ['15:30', [], 'Dinner'],
  ['15:30', ['Dinner'], undefined],
])('at %s in the day’s zone with %j done, %s is next', (time, doneTitles, expectedTitle) => {
  const items = Object.entries({
    Tram: '09:00',
    Stroll: null,
    Castle: '14:00',
    Dinner: '20:00',
  }).map(([title, itemTime]) => ({ title, time: itemTime, isDone: doneTitles.includes(title) }));
  const day = { date: '2027-06-02', leg: { timezone: 'Asia/Tokyo' }, items };
  expect(findNextItem(day, new Date(`2027-06-02T${time}+09:00`))?.title).toBe(expectedTitle);
});

test('the next item is one that the user is going to', () => {
  const items = [
    { title: 'Surf', time: '09:00', participantIds: ['ana'] },
    { title: 'Lunch', time: '13:00' },
  ];
  const day = { date: '2027-06-02', leg: { timezone: 'UTC' }, items };
  const getNextTitle = (userId) => findNextItem(day, new Date('2027-06-02T08:00Z'), userId).title;
  expect(['ana', 'ben'].map(getNextTitle)).toEqual(['Surf', 'Lunch']);
});

test('totals count only days that have come, and a date on two trips once', () => {
  const trips = [
    createTrip('2027-05-28'),
    createTrip('2027-06-01', { legs: IBERIA_LEGS }),
    createTrip('2028-01-01'),
  ];
  const getTotals = (date) => getTravelTotals(trips, new Date(`${date}T12:00Z`));
  expect(getTotals('2027-06-02')).toMatchObject({
    tripCount: 2,
    dayCount: 6,
    continentCount: 1,
    countries: [{ countryCode: 'PT', dayCount: 6 }],
  });
  expect(getTotals('2027-07-01').countries[1]).toEqual({ countryCode: 'ES', dayCount: 3 });
});

test('anniversaries cross New Year, and skip this year and dates that did not exist', () => {
  const trips = [createTrip('2024-12-30'), createTrip('2027-01-01'), createTrip('2027-02-26')];
  expect(listAnniversaries(trips, '2027-01-02')).toMatchObject([
    { date: '2025-01-02', yearCount: 2 },
  ]);
  expect(listAnniversaries(trips, '2028-02-29')).toEqual([]);
});

test('trips are found by country and year', () => {
  const trips = [createTrip('2026-01-01', { legs: IBERIA_LEGS }), createTrip('2027-01-01')];
  expect(searchTrips(trips, ['spain'])).toEqual([trips[0]]);
  expect(searchTrips(trips, ['portu', '2027'])).toEqual([trips[1]]);
});

test('a recap follows the journal, then the plan, then the legs', () => {
  const trip = createTestTrip({ legs: IBERIA_LEGS });
  const createStop = (placeName) => ({ title: placeName, placeName, lat: 38.7, lng: -9.1 });
  const days = ['Castle', 'Belém'].map((name, index) => ({
    dayId: `day-${index + 1}`,
    items: [createStop(name)],
  }));
  trip.runMutation('addItineraryItems', { days });
  const entry = { ...createStop('Alfama'), takenAt: '2027-06-01T10:00', photoKeys: ['a', 'b'] };
  const recap = buildRecap(trip.listDays(), [entry]);
  expect(recap.route.map((stop) => stop.placeName ?? stop.destinationName)).toEqual([
    'Alfama',
    'Belém',
    'Madrid',
  ]);
  expect(recap).toMatchObject({ dayCount: 5, photoCount: 2, distanceKm: expect.closeTo(501, -1) });
});

test('a duplicate has the whole plan on new dates, with nothing ticked', () => {
  const source = createTestTrip({ dayCount: 2 });
  const createDay = (dayId) => ({
    dayId,
    items: Array.from({ length: 7 }, (_, index) => ({ title: `${dayId} ${index}` })),
  });
  source.runMutation('addItineraryItems', { days: ['day-1', 'day-2'].map(createDay) });
  source.runMutation('updateTrip', {
    changes: { endDate: '2027-06-01' },
    base: { endDate: '2027-06-02' },
  });
  const [{ items }] = source.listDays();
  source.runMutation('setItemDone', { id: items[0].id, dayId: 'day-1', isDone: true });
  source.runMutation('createPackingItem', {
    id: 'tent',
    fields: { name: 'Tent', assigneeId: 'ben' },
  });
  source.runMutation('createPrivatePackingItem', { id: 'ring', fields: { name: 'Ring' } });
  const indexDocuments = (name) => [
    name,
    Object.fromEntries(source.listDocuments(name).map((document) => [document.id, document])),
  ];
  const documents = Object.fromEntries(
    ['days', 'packingItems', 'privatePackingItems'].map(indexDocuments),
  );

  const values = { title: 'Again', startDate: '2028-02-29' };
  const [creation, ...mutations] = listDuplicateMutations(source.getTrip(), documents, values);
  const copy = createTestTrip(creation.args);
  mutations.forEach(({ name, args }) => copy.runMutation(name, args));

  const copiedItems = copy.listDocuments('days').flatMap((day) => day.items);
  expect(copy.getTrip()).toMatchObject({ ...values, endDate: '2028-02-29' });
  expect(copiedItems.map(({ title }) => title)).toEqual(items.map(({ title }) => title));
  expect(copiedItems.some(({ isDone }) => isDone)).toBe(false);
  expect(copy.listDocuments('packingItems')).toMatchObject([{ name: 'Tent', assigneeId: null }]);
  expect(copy.listDocuments('privatePackingItems')).toMatchObject([{ name: 'Ring' }]);
});

test('a duplicate gets no confirmation code of the bookings that it leaves behind', () => {
  const trip = createTestTrip().getTrip();
  const documents = {
    bookings: { casa: { confirmationCode: 'K7Q2XD' } },
    days: { 'day-1': { items: [{ title: 'Check in', note: 'Quote k7q2xd' }] } },
    packingItems: { voucher: { name: 'Voucher K7Q2XD' } },
  };
  const mutationsJson = JSON.stringify(listDuplicateMutations(trip, documents, trip));
  expect(mutationsJson).toMatch(/Quote •••.*Voucher •••/);
  expect(mutationsJson).not.toMatch(/k7q2xd/i);
});
