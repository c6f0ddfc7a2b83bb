import { createTestTrip, getThrownReason } from '../testing/index.js';

let trip;
beforeEach(() => (trip = createTestTrip({ dayCount: 3 })));

const addItem = (id, fields, dayId = 'day-1') =>
  trip.runMutation('createItineraryItem', { id, dayId, fields: { title: id, ...fields } });
const moveItem = (id, targetDayId, afterItemId, options) =>
  trip.runMutation('moveItineraryItem', { id, dayId: 'day-1', targetDayId, afterItemId }, options);
const listIds = () => trip.listDays().map(({ items }) => items.map(({ id }) => id));

test('an item without a time goes last, and a timed one between its neighbours', () => {
  Object.entries({ a: '9', b: '11:00', c: '2 pm', untimed: '', brunch: '10.30' }).forEach(
    ([id, time]) => addItem(id, { time }),
  );
  expect(listIds()[0]).toEqual(['a', 'brunch', 'b', 'c', 'untimed']);
  expect(trip.listDays()[0].items[3].time).toBe('14:00');
});

test('items move within and between days', () => {
  ['a', 'b', 'c'].forEach((id) => addItem(id));
  moveItem('c', 'day-1', null);
  moveItem('a', 'day-2', null);
  moveItem('b', 'day-2', 'a');
  expect(listIds()).toEqual([['c'], ['a', 'b'], []]);
});

test('a full day refuses a thirteenth item but can be reordered', () => {
  [...'abcdefghijkl'].forEach((id) => addItem(id));
  addItem('extra', {}, 'day-2');
  expect(getThrownReason(() => addItem('m'))).toBe('day-full');
  expect(getThrownReason(() => moveItem('extra', 'day-1', null))).toBe('day-full');
  moveItem('l', 'day-1', null);
  expect(listIds().slice(0, 2)).toEqual([[...'labcdefghijk'], ['extra']]);
});

test('an edit finds its item after another member moved it', () => {
  addItem('a');
  moveItem('a', 'day-3', null, { userId: 'ben' });
  const args = { id: 'a', dayId: 'day-1', changes: { note: 'Book ahead' }, base: {} };
  trip.runMutation('updateItineraryItem', args);
  expect(trip.listDays()[2].items).toMatchObject([{ id: 'a', note: 'Book ahead' }]);
});

test('the later of two moves wins, and the other member can restore theirs', () => {
  addItem('a');
  moveItem('a', 'day-2', null, { updatedAt: 2900 });
  moveItem('a', 'day-3', null, { userId: 'ben', updatedAt: 2500 });
  expect(listIds()).toEqual([[], ['a'], []]);
  const [{ recipientId, restoreMutation }] = trip.listDocuments('conflictNotices');
  trip.runMutation(restoreMutation.name, restoreMutation.args, { userId: recipientId });
  expect([recipientId, listIds()]).toEqual(['ben', [[], [], ['a']]]);
});

test('a bulk addition is interleaved by time and keeps its own order', () => {
  Object.entries({ lunch: '13:00', show: '20:00' }).forEach(([id, time]) => addItem(id, { time }));
  const times = { taxi: null, market: '09:00', museum: '15:00', club: '23:00', snack: '01:00' };
  const items = Object.entries(times).map(([title, time]) => ({ title, time }));
  trip.runMutation('addItineraryItems', { days: [{ dayId: 'day-1', items }] });
  const titles = trip.listDays()[0].items.map(({ title }) => title);
  expect(titles).toEqual(['taxi', 'market', 'lunch', 'museum', 'show', 'club', 'snack']);
});

test('a bulk addition that overfills one day adds nothing', () => {
  const days = [1, 13].map((count, index) => ({
    dayId: `day-${index + 1}`,
    items: Array(count).fill({ title: 'Walk' }),
  }));
  expect(getThrownReason(() => trip.runMutation('addItineraryItems', { days }))).toBe('day-full');
  expect(listIds().flat()).toEqual([]);
});

test('moving an item that a damaged cache has on two days leaves one copy', () => {
  addItem('a');
  const [item] = trip.listDays()[0].items;
  trip.documents.set('days', 'day-2', { id: 'day-2', items: [{ ...item, dayId: 'day-2' }] });
  moveItem('a', 'day-2', null);
  expect(listIds()).toEqual([[], ['a'], []]);
});

test('an item can move between two that a damaged cache gives one position', () => {
  ['a', 'b', 'c'].forEach((id) => addItem(id));
  const [a, b, c] = trip.listDays()[0].items;
  trip.documents.set('days', 'day-1', {
    id: 'day-1',
    items: [a, b, { ...c, position: b.position }],
  });
  moveItem('a', 'day-1', 'b');
  expect(listIds()[0]).toEqual(['b', 'c', 'a']);
});
