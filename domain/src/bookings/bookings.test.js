import { createTestTrip, getThrownReason } from '../testing/index.js';
import {
  bookingSchema,
  cleanLink,
  getBookingEntriesByDate,
  getLinkHost,
  MAX_BOOKING_COUNT,
  sortBookings,
} from './index.js';

const LONG_LINK = `https://example.com/a?ids=1%2C2&token=${'x'.repeat(1458)}#top`;

function createBooking(id, kind, startAt, endAt, overrides) {
  const timezones = { startTimezone: 'Europe/Lisbon', endTimezone: 'Europe/Lisbon' };
  return {
    id,
    ...bookingSchema.parse({ kind, title: id, startAt, endAt, ...timezones, ...overrides }),
  };
}

describe('links', () => {
  test.each([
    ['example.com/a', 'https://example.com/a'],
    [' www.example.com:8080?a=B ', 'https://www.example.com:8080?a=B'],
    ['Http://Example.com/A', 'http://Example.com/A'],
    ['https://ja.wikipedia.org/wiki/京都', 'https://ja.wikipedia.org/wiki/京都'],
    ['javascript:alert(1)', null],
    ['JavaScript://example.com/%0Aalert(1)', null],
    ['java\nscript:alert(1)', null],
    ['data:text/html,hello', null],
    ['ftp://example.com', null],
    ['ana@example.com', null],
    ['https://', null],
    ['https://example.com/a b', null],
    ['hotel', null],
  ])('cleanLink(%p) is %p', (text, expected) => expect(cleanLink(text)).toBe(expected));

  test('the host shown is the one that opens', () => {
    expect(getLinkHost('https://airline.example@www.example.com/a')).toBe('example.com');
  });
});

describe('mutations', () => {
  const addBooking = (trip, fields, id = 'booking') =>
    trip.runMutation('createBooking', { id, fields: { title: 'Booking', ...fields } });

  test('a 1,500-character link is stored unchanged', () => {
    const trip = createTestTrip();
    addBooking(trip, { kind: 'link', url: LONG_LINK });
    expect(LONG_LINK).toHaveLength(1500);
    expect(trip.listDocuments('bookings')[0].url).toBe(LONG_LINK);
  });

  test.each([
    ['a javascript: link', { kind: 'link', url: 'javascript:alert(1)' }],
    ['an overlong link', { kind: 'link', url: LONG_LINK + LONG_LINK }],
    ['a link without an address', { kind: 'link' }],
    ['an unknown kind', { kind: 'cruise' }],
    ['a UTC instant', { kind: 'flight', startAt: '2027-06-01T10:00:00Z', startTimezone: 'UTC' }],
    ['a time without a zone', { kind: 'flight', startAt: '2027-06-01T10:00' }],
    [
      'an end before the start',
      createBooking('a', 'flight', '2027-06-01T10:00', '2027-06-01T09:59'),
    ],
  ])('%s is refused', (_name, fields) => {
    expect(getThrownReason(() => addBooking(createTestTrip(), fields))).toBe('invalid-input');
  });

  test('an update changes only its own fields', () => {
    const trip = createTestTrip();
    const booking = createBooking('booking', 'lodging', '2027-06-01', '2027-06-03', {
      url: LONG_LINK,
    });
    addBooking(trip, booking);
    trip.runMutation('updateBooking', { id: 'booking', changes: { note: 'Late' }, base: {} });
    expect(trip.listDocuments('bookings')[0]).toMatchObject({ ...booking, note: 'Late' });
  });

  test(`a trip holds ${MAX_BOOKING_COUNT} bookings`, () => {
    const trip = createTestTrip();
    for (let index = 0; index < MAX_BOOKING_COUNT; index += 1) {
      addBooking(trip, { kind: 'reservation' }, `booking-${index}`);
    }
    expect(getThrownReason(() => addBooking(trip, { kind: 'reservation' }))).toBe('record-limit');
  });
});

test('each date lists its bookings in order, with lodging on every night', () => {
  const entriesByDate = getBookingEntriesByDate([
    createBooking('hotel', 'lodging', '2027-06-01', '2027-06-04'),
    createBooking('dinner', 'reservation', '2027-06-02T20:00', '2027-06-02T22:00'),
    createBooking('inbound', 'flight', '2027-05-31T23:00', '2027-06-01T06:00'),
    createBooking('train', 'reservation', '2027-06-04T09:00', null, { transportMode: 'train' }),
    createBooking('guide', 'link', null, null, { url: 'example.com' }),
  ]);
  const summaries = [...entriesByDate].map(([date, entries]) => [
    date,
    entries.map(({ booking, role, nightNumber = '' }) => `${booking.id} ${role}${nightNumber}`),
  ]);
  expect(Object.fromEntries(summaries)).toEqual({
    '2027-05-31': ['inbound departure'],
    '2027-06-01': ['inbound arrival', 'hotel checkIn'],
    '2027-06-02': ['dinner start', 'hotel night2'],
    '2027-06-03': ['hotel night3'],
    '2027-06-04': ['hotel checkOut', 'train departure'],
  });
});

test('bookings sort by instant, not by local date, with undated ones last', () => {
  const bookings = [
    createBooking('undated', 'flight'),
    createBooking('second', 'flight', '2027-04-09T18:00', null, {
      startTimezone: 'Pacific/Rarotonga',
    }),
    createBooking('first', 'flight', '2027-04-10T09:00', null, {
      startTimezone: 'Pacific/Auckland',
    }),
  ];
  expect(sortBookings(bookings).map(({ id }) => id)).toEqual(['first', 'second', 'undated']);
});
