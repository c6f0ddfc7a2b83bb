import { getFieldChanges } from '../records/index.js';
import { runInDeviceTimezone } from '../testing/deviceTimezone.js';
import { createTripArguments, LISBON_LEG } from '../testing/index.js';
import { formatLocalDateTime } from '../time/index.js';
import {
  bookingKind,
  bookingSchema,
  createBookingFormSchema,
  getBookingFormValues,
  getDayOffset,
  getDurationMinutes,
} from './index.js';

const TRIP = createTripArguments({
  legs: [
    { ...LISBON_LEG, dayCount: 2 },
    { ...LISBON_LEG, timezone: 'Europe/Madrid', dayCount: 3 },
  ],
});

function parseForm(type, values, booking) {
  const schema = createBookingFormSchema(type, TRIP);
  const { data, error } = schema.safeParse({ ...getBookingFormValues(type, booking), ...values });
  return data ?? Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message]));
}

/** An end is written as "Zone/Name date time", with "-" for a date that is left empty. */
function parseFlight(start, end, values) {
  const getEndValues = (endName, [timezone, date, time]) => ({
    [`${endName}Place`]: { name: timezone.split('/')[1] },
    [`${endName}Timezone`]: timezone,
    [`${endName}Date`]: date === '-' ? '' : date,
    [`${endName}Time`]: time,
  });
  return parseForm('flight', {
    ...getEndValues('start', start.split(' ')),
    ...getEndValues('end', end.split(' ')),
    ...values,
  });
}

test('a Honolulu departure reads the same in Berlin', () => {
  const text = runInDeviceTimezone('Europe/Berlin', () => {
    const { startAt } = parseFlight('Pacific/Honolulu 2027-07-10 22:00', 'America/Denver - 08:45');
    return formatLocalDateTime(startAt);
  });
  expect(text).toBe('Sat 10 Jul, 22:00');
});

test('a New York booking is unchanged by being opened and saved three times in Tokyo', () => {
  const original = parseFlight('America/New_York 2027-09-08 23:40', 'Europe/London - 11:35');
  const saved = runInDeviceTimezone('Asia/Tokyo', () =>
    [1, 2, 3].reduce((booking) => bookingSchema.parse(parseForm('flight', {}, booking)), original),
  );
  expect(saved.startAt).toBe('2027-09-08T23:40');
  expect(getFieldChanges(bookingKind, original, saved)).toBeNull();
});

describe.each([
  ['Asia/Tokyo 2027-11-10 20:00', 'America/New_York', '2027-11-10', '18:45', 765, 0],
  ['Europe/London 2027-06-01 22:20', 'Europe/Madrid', '2027-06-02', '01:30', 130, 1],
  ['Pacific/Auckland 2027-04-10 09:00', 'Pacific/Rarotonga', '2027-04-09', '15:00', 240, -1],
  ['America/Los_Angeles 2027-06-01 22:30', 'Australia/Sydney', '2027-06-03', '06:30', 900, 2],
])('a flight from %s to %s', (start, timezone, date, time, durationMinutes, dayOffset) => {
  test(`lasts ${durationMinutes} minutes with a day offset of ${dayOffset}`, () => {
    const flight = parseFlight(start, `${timezone} ${date} ${time}`);
    expect([getDurationMinutes(flight), getDayOffset(flight)]).toEqual([
      durationMinutes,
      dayOffset,
    ]);
  });

  test(`gets ${date} when its arrival date is left empty`, () => {
    expect(parseFlight(start, `${timezone} - ${time}`).endAt).toBe(`${date}T${time}`);
  });
});

test('a flight is named by its cities, and its number is cleaned', () => {
  const values = {
    startPlace: { name: 'Narita International Airport', regionName: 'Tokyo', iataCode: 'NRT' },
    endPlace: { name: 'A private strip' },
  };
  expect(parseForm('flight', { ...values, serviceNumber: ' jl 6 ' })).toMatchObject({
    title: 'Tokyo to A private strip',
    iataCode: 'NRT',
    serviceNumber: 'JL6',
  });
  expect(parseForm('flight', { ...values, serviceNumber: 'the early one' })).toEqual({
    serviceNumber: 'Enter a number such as TP1351.',
  });
});

test('a default title follows a change of place, and a typed one stays', () => {
  const endPlace = { name: 'Porto' };
  const ends = ['Europe/London 2027-06-01 07:00', 'Europe/Lisbon - 09:45'];
  expect(parseForm('flight', { endPlace }, parseFlight(...ends)).title).toBe('London to Porto');
  const namedFlight = parseFlight(...ends, { title: 'Outbound' });
  expect(parseForm('flight', { endPlace }, namedFlight).title).toBe('Outbound');
});

test('a ferry is a reservation with two ends', () => {
  const values = {
    transportMode: 'ferry',
    startPlace: { name: 'Split' },
    endPlace: { name: 'Vis' },
  };
  expect(parseForm('transport', values)).toMatchObject({
    kind: 'reservation',
    transportMode: 'ferry',
    endPlaceName: 'Vis',
  });
});

test('lodging needs no times, and takes the zone of the leg on its date', () => {
  const values = { title: 'Hostal', startDate: '2027-06-03', endDate: '2027-06-05' };
  expect(parseForm('lodging', values)).toMatchObject({
    startAt: '2027-06-03',
    endAt: '2027-06-05',
    startTimezone: 'Europe/Madrid',
    endTimezone: 'Europe/Madrid',
  });
});

test.each([
  ['flight', {}, ['startPlace', 'endPlace']],
  ['lodging', {}, ['title']],
  ['map', {}, ['url']],
  ['link', { title: 'Guide' }, ['url']],
  ['reservation', { title: 'Dinner', startTime: '8 pm' }, ['startDate']],
  ['reservation', { title: 'Dinner', startDate: '2027-06-01', startTime: '25' }, ['startTime']],
  ['lodging', { title: 'Inn', startDate: '2027-06-02', endDate: '2027-06-01' }, ['endDate']],
  ['lodging', { title: 'Inn', startDate: '2027-06-02', endDate: '2029-06-01' }, ['endDate']],
  ['lodging', { title: 'Inn', startDate: '2027-06-02', endTime: '11' }, ['endDate']],
  ['lodging', { title: 'Inn', note: 'x'.repeat(2001) }, ['note']],
])('invalid %s form %# marks the fields at fault', (type, values, fieldNames) => {
  expect(Object.keys(parseForm(type, values))).toEqual(fieldNames);
});
