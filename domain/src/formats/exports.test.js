import fc from 'fast-check';
import { bookingSchema } from '../bookings/index.js';
import { createTestTrip } from '../testing/index.js';
import { addDaysToDate } from '../time/index.js';
import {
  createCalendar,
  createExpensesCsv,
  createFileName,
  createGpx,
  createPrintableHtml,
  parseCalendarBookings,
  prepareTripExport,
} from './index.js';

function exportTrip({ bookings = [], items = [], shouldIncludeCodes = false }) {
  const trip = createTestTrip({ startDate: '2027-06-10', title: 'Açores / 東京' });
  bookings.forEach((fields, index) =>
    trip.runMutation('createBooking', { id: `booking-${index}`, fields }),
  );
  trip.runMutation('addItineraryItems', { days: [{ dayId: 'day-1', items }] });
  const part = {
    trip: trip.getTrip(),
    days: trip.listDocuments('days'),
    bookings: trip.listDocuments('bookings'),
    expenses: [],
  };
  return prepareTripExport([part], [], { shouldIncludeCodes });
}

test('14:00 in Lisbon in June is exported as 13:00 UTC, with a stable UID', () => {
  const calendar = createCalendar(exportTrip({ items: [{ title: 'Tram', time: '14:00' }] }));
  expect(calendar).toContain('DTSTART:20270610T130000Z');
  expect(calendar).toContain('UID:trip.ana_2-1@roamfold');
});

test('an exported calendar imports to the same bookings', () => {
  const texts = fc
    .string({ unit: fc.constantFrom(...'aZ ,;:\\"<é東😀'), minLength: 1, maxLength: 18 })
    .filter((text) => text.trim());
  const times = fc.constantFrom('', 'T09:05', 'T23:59');
  const timezones = fc.constantFrom(
    'Pacific/Auckland',
    'Pacific/Rarotonga',
    'Asia/Kathmandu',
    'Europe/Lisbon',
  );
  const fields = fc.record({
    kind: fc.constantFrom('flight', 'lodging', 'reservation'),
    title: texts,
    placeName: fc.option(texts),
    note: fc.option(texts.map((text) => `${text}\n`.repeat(9))),
    confirmationCode: fc.option(texts),
    startTimezone: timezones,
    endTimezone: timezones,
  });
  const property = fc.property(
    fields,
    fc.nat(365),
    times,
    fc.option(times),
    (otherFields, dayOffset, startTime, endTime) => {
      const getDate = (extraDayCount) => addDaysToDate('2027-01-01', dayOffset + extraDayCount);
      const booking = bookingSchema.parse({
        ...otherFields,
        startAt: getDate(0) + startTime,
        endAt: endTime === null ? null : getDate(3) + endTime,
      });
      const calendar = createCalendar(
        exportTrip({ bookings: [booking], shouldIncludeCodes: true }),
      );
      expect(parseCalendarBookings(calendar, 'America/Lima')).toEqual([booking]);
    },
  );
  fc.assert(property, { seed: 9, numRuns: 150 });
});

test.each([createCalendar, createGpx, createPrintableHtml])(
  '%p holds a confirmation code only on request',
  (createExport) => {
    const content = {
      bookings: [
        {
          kind: 'lodging',
          title: 'Inn',
          startAt: '2027-06-10',
          startTimezone: 'UTC',
          confirmationCode: 'K7Q2XD',
          url: 'https://example.com/K7Q2XD',
        },
      ],
      items: [{ title: 'Check in with k7q2xd', lat: 38, lng: -9 }],
    };
    const exportText = (shouldIncludeCodes) =>
      createExport(exportTrip({ ...content, shouldIncludeCodes })).replaceAll('\r\n ', '');
    expect(exportText(false)).not.toMatch(/k7q2xd/i);
    expect(exportText(true)).toMatch(/k7q2xd/i);
  },
);

test('users’ text stays text in file names, markup and spreadsheets', () => {
  const content = exportTrip({ items: [{ title: '<script>&', lat: 38, lng: -9 }] });
  expect(createFileName(content.title, 'ics')).toBe('Açores 東京.ics');
  expect(createFileName('../..', 'ics')).toBe('Trip.ics');
  expect(createPrintableHtml(content)).toContain('<h1>Açores / 東京</h1>');
  for (const markup of [createGpx(content), createPrintableHtml(content)])
    expect(markup).toContain('&#60;script&#62;&#38;');

  const money = {
    amount: 1001,
    currencyCode: 'EUR',
    rate: '1',
    rateCurrencyCode: 'EUR',
    shares: { ana: 1, ben: 1 },
  };
  const expenses = [
    { ...money, date: '2027-06-10', title: '=1+1', category: 'Food', payerId: 'ana' },
  ];
  expect(createExpensesCsv({ expenses }, { ana: '@Ana', ben: 'Ben' }).split('\r\n')[1]).toBe(
    `2027-06-10,"'=1+1",Food,"'@Ana",10.01,EUR,1,10.01,EUR,5.01,5.00`,
  );
});
