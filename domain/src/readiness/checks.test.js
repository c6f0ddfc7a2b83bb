import { createTestTrip } from '../testing/index.js';
import { listReadinessChecks } from './index.js';

const TIMEZONE = 'Asia/Bangkok';
const LEGS = [
  { destinationName: 'Bangkok', lat: 13.75, lng: 100.5 },
  { destinationName: 'Hanoi', lat: 21.02, lng: 105.84 },
  { destinationName: 'Sapa', lat: 22.34, lng: 103.84, transport: 'car' },
].map((leg) => ({ ...leg, timezone: TIMEZONE, dayCount: 2 }));
const TO_HANOI = { endPlaceName: 'Noi Bai', endLat: 21.22, endLng: 105.8 };

let trip;
beforeEach(() => (trip = createTestTrip({ startDate: '2027-03-01', legs: LEGS })));

function addBooking(id, kind, startAt, endAt, extraFields) {
  const zones = { startTimezone: TIMEZONE, endTimezone: TIMEZONE };
  const fields = { kind, title: id, startAt, endAt, ...zones, ...extraFields };
  trip.runMutation('createBooking', { id, fields });
}

const listChecks = (expectedType) =>
  listReadinessChecks([trip.getTrip()], [trip.listDocuments('bookings')]).filter(
    ({ type }) => type === expectedType,
  );

test('nights need lodging or overnight transport, except after the last day', () => {
  addBooking('hostel', 'lodging', '2027-03-01', '2027-03-02');
  addBooking('flight', 'flight', '2027-03-02T23:00', '2027-03-03T01:00');
  expect(listChecks('lodging').map(({ dates }) => dates)).toEqual([
    ['2027-03-03', '2027-03-04'],
    ['2027-03-05'],
  ]);
});

test('a leg needs transport that goes there around its first day, unless it is reached by car', () => {
  addBooking('too-late', 'flight', '2027-03-05', null, TO_HANOI);
  addBooking('phuket', 'flight', '2027-03-03', null, {
    endPlaceName: 'Phuket',
    endLat: 8.1,
    endLng: 98.3,
  });
  expect(listChecks('transport')).toMatchObject([{ leg: { destinationName: 'Hanoi' } }]);
  addBooking('hanoi', 'flight', '2027-03-03', null, TO_HANOI);
  expect(listChecks('transport')).toEqual([]);
});

test('stays overlap by night and rides by instant', () => {
  addBooking('a', 'lodging', '2027-03-01', '2027-03-03');
  addBooking('b', 'lodging', '2027-03-03', '2027-03-05');
  addBooking('c', 'lodging', '2027-03-04', '2027-03-06');
  addBooking('d', 'flight', '2027-03-03T08:00', '2027-03-03T12:00', { endTimezone: 'Asia/Tokyo' });
  addBooking('e', 'flight', '2027-03-03T11:00', '2027-03-03T13:00');
  expect(listChecks('overlap').map(({ id }) => id)).toEqual(['overlap:b:c']);
});

test('a booking is outside the trip only if no part of it is inside, and can be dismissed', () => {
  addBooking('outbound', 'flight', '2027-02-28T22:00', '2027-03-01T09:00');
  addBooking('undated', 'reservation');
  addBooking('late', 'lodging', '2027-03-07', '2027-03-08');
  expect(listChecks('outside')).toMatchObject([{ id: 'outside:late', isDismissed: false }]);
  trip.runMutation('setCheckDismissed', { checkId: 'outside:late', isDismissed: true });
  expect(listChecks('outside')).toMatchObject([{ isDismissed: true }]);
});

test('a task cannot be assigned to someone outside the trip', () => {
  for (const assigneeId of ['ben', 'stranger']) {
    trip.runMutation('createTask', { id: assigneeId, fields: { title: 'Visa', assigneeId } });
  }
  expect(trip.listDocuments('tasks').map(({ assigneeId }) => assigneeId)).toEqual(['ben', null]);
});
