import { planItineraryAddition } from '../itinerary/index.js';
import { createTestTrip, LISBON_LEG } from '../testing/index.js';
import { createJobInput, estimateWeather, itineraryGenerator, packingGenerator } from './index.js';

test.each([
  ['Lisbon in July', '07', [38.7], 'hot'],
  ['Oslo in January', '01', [59.9], 'cold'],
  ['Queenstown in January', '01', [-45], 'hot'],
  ['Queenstown in July', '07', [-45], 'cold'],
  ['Bangkok in August', '08', [13.8], 'wet'],
  ['Paris in May', '05', [48.9], 'mild'],
  ['Singapore and Oslo in January', '01', [1.3, 59.9], 'mixed'],
  ['an unknown position', '01', [null], 'mixed'],
])('the weather for %s', (_description, month, latitudes, expectedWeather) => {
  const legs = latitudes.map((lat) => ({ ...LISBON_LEG, lat, dayCount: 3 }));
  const trip = createTestTrip({ startDate: `2027-${month}-10`, legs }).getTrip();
  expect(estimateWeather(trip)).toBe(expectedWeather);
});

test('times, repeated venues and distant coordinates are repaired across parts', () => {
  const input = createJobInput(createTestTrip({ dayCount: 2 }).getTrip(), {});
  const castle = { time: '14:00', placeName: 'Castle', lat: 38.71, lng: -9.13 };
  const cafe = { time: '09:00', placeName: 'Café', lat: -9.13, lng: 38.71 };
  const walk = { time: null, placeName: null, lat: null, lng: null };
  const parts = [
    [walk, castle, cafe],
    [{ ...castle, placeName: 'CASTLE' }, walk],
  ].map((items) => ({ days: [{ items }] }));
  expect(itineraryGenerator.combineParts(parts, input).days).toEqual([
    { dayId: 'day-1', items: [{ ...cafe, lat: null, lng: null }, castle, walk] },
    { dayId: 'day-2', items: [walk] },
  ]);
});

test('a generated packing list has each item once', () => {
  const items = ['Socks', 'socks', 'Hat'].map((name) => ({ name }));
  expect(packingGenerator.combineParts([{ items }]).items).toEqual([items[0], items[2]]);
});

test('appending stops at twelve items a day and names the rest', () => {
  const days = [{ id: 'day-1', items: Array(11).fill('existing') }];
  const newDays = [
    { dayId: 'day-1', items: ['a', 'b'] },
    { dayId: 'removed', items: ['c'] },
  ];
  expect(planItineraryAddition(days, newDays, false)).toMatchObject({
    addedCount: 1,
    omittedItems: ['b', 'c'],
  });
  expect(planItineraryAddition(days, newDays, true).omittedItems).toEqual(['c']);
});
