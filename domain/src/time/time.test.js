import { runInDeviceTimezone } from '../testing/deviceTimezone.js';
import {
  convertFromDeviceDate,
  convertToInstant,
  formatDate,
  formatDateRange,
  formatDuration,
  formatUtcOffset,
  getDayCount,
  getLocalDateTime,
  getTripStatus,
  isCalendarDate,
  isValidTimezone,
  listDates,
  parseTimeOfDay,
} from './index.js';

afterEach(() => jest.restoreAllMocks());

test('a date picked in Kolkata is the same date in Los Angeles', () => {
  const date = runInDeviceTimezone('Asia/Kolkata', () => {
    expect(new Date(2027, 5, 1).toISOString()).toBe('2027-05-31T18:30:00.000Z');
    return convertFromDeviceDate(new Date(2027, 5, 1));
  });
  expect(date).toBe('2027-06-01');
  expect(runInDeviceTimezone('America/Los_Angeles', () => formatDate(date))).toBe('1 Jun 2027');
});

test('6 to 15 March has 10 distinct days across the DST change in New York', () => {
  const dates = runInDeviceTimezone('America/New_York', () =>
    listDates('2027-03-06', '2027-03-15'),
  );
  expect(new Set(dates).size).toBe(10);
  expect(dates.at(-1)).toBe('2027-03-15');
});

test.each([
  ['2027-12-25', '2027-12-25', 1],
  ['2027-03-01', '2027-04-29', 60],
  ['2027-03-01', '2027-04-30', 61],
  ['2028-02-28', '2028-03-01', 3],
])('%s to %s has %i days', (startDate, endDate, expected) => {
  expect(getDayCount(startDate, endDate)).toBe(expected);
});

test.each(['2027-02-29', '2027-13-01', '0027-06-01', '2027-6-1', '2027-06-01T10:00', '', null])(
  '%p is not a calendar date',
  (text) => expect(isCalendarDate(text)).toBe(false),
);

describe('getTripStatus', () => {
  const dates = { startDate: '2027-06-01', endDate: '2027-06-05' };

  test.each([
    ['2027-05-31T22:59Z', 'planning'],
    ['2027-05-31T23:00Z', 'ongoing'],
    ['2027-06-05T22:30Z', 'ongoing'],
    ['2027-06-05T23:00Z', 'past'],
  ])('a trip to Lisbon at %s is %s', (instant, expected) => {
    expect(getTripStatus({ ...dates, timezone: 'Europe/Lisbon' }, new Date(instant))).toBe(
      expected,
    );
  });

  test.each([
    ['2027-05-31T11:59Z', 'planning'],
    ['2027-05-31T12:00Z', 'ongoing'],
    ['2027-06-06T09:59Z', 'ongoing'],
    ['2027-06-06T10:00Z', 'past'],
  ])('a trip from Auckland to Rarotonga at %s is %s', (instant, expected) => {
    const legs = [{ timezone: 'Pacific/Auckland' }, { timezone: 'Pacific/Rarotonga' }];
    expect(getTripStatus({ ...dates, ...legs[0], legs }, new Date(instant))).toBe(expected);
  });
});

test.each([
  ['an ordinary time', '2027-06-10T14:00', 'Europe/Lisbon', '2027-06-10T13:00Z'],
  ['midnight', '2027-06-10T00:00', 'Asia/Kathmandu', '2027-06-09T18:15Z'],
  ['a skipped time', '2027-03-14T02:30', 'America/New_York', '2027-03-14T07:30Z'],
  ['a skipped time east of UTC', '2027-03-28T02:30', 'Europe/Berlin', '2027-03-28T01:30Z'],
  ['a 30-minute gap', '2027-10-03T02:15', 'Australia/Lord_Howe', '2027-10-02T15:45Z'],
  ['a repeated time', '2027-11-07T01:30', 'America/New_York', '2027-11-07T05:30Z'],
  ['a repeated time east of UTC', '2027-04-04T02:30', 'Pacific/Auckland', '2027-04-03T13:30Z'],
])('convertToInstant handles %s', (_name, localDateTime, timezone, expected) => {
  expect(convertToInstant(localDateTime, timezone)).toEqual(new Date(expected));
});

test('convertToInstant refuses a malformed time and never falls back to the device zone', () => {
  expect(() => convertToInstant('2027-02-30T10:00', 'UTC')).toThrow('localDateTime must be');
  expect(() => convertToInstant('2027-02-01T10:00', undefined)).toThrow('timezone must be');
});

test.each([
  ['Asia/Kolkata', '2027-06-01T05:30'],
  ['Europe/Kiev', '2027-06-01T03:00'],
])('%s works with an Intl that rejects that spelling', (timezone, expected) => {
  const { DateTimeFormat } = Intl;
  const constructorSpy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => {
      if (options.timeZone === timezone) throw new RangeError('Incorrect timeZone information');
      return new DateTimeFormat(locale, options);
    });
  expect(isValidTimezone(timezone)).toBe(true);
  expect(getLocalDateTime(new Date('2027-06-01T00:00Z'), timezone)).toBe(expected);
  expect(constructorSpy).toHaveBeenCalledTimes(2);
});

test.each(['Europe/Atlantis', 'europe/lisbon', '+01:00', '', undefined])(
  '%p is not a valid time zone',
  (name) => expect(isValidTimezone(name)).toBe(false),
);

test.each([
  ['9', '09:00'],
  ['9.30', '09:30'],
  ['0930', '09:30'],
  ['930', '09:30'],
  ['9:30 pm', '21:30'],
  [' 12 A.M. ', '00:00'],
  ['12pm', '12:00'],
  ['21h30', '21:30'],
  ['９：３０', '09:30'],
  ['09:30:00', '09:30'],
  ['1430 hrs', '14:30'],
  ['Noon', '12:00'],
  ['24:00', null],
  ['9:60', null],
  ['13 pm', null],
  ['9:5', null],
  ['', null],
])('parseTimeOfDay(%p) is %p', (text, expected) => expect(parseTimeOfDay(text)).toBe(expected));

test.each([
  ['2027-06-01', '2027-06-01', '1 Jun 2027'],
  ['2027-06-01', '2027-06-05', '1–5 Jun 2027'],
  ['2027-05-28', '2027-06-02', '28 May – 2 Jun 2027'],
  ['2027-12-30', '2028-01-02', '30 Dec 2027 – 2 Jan 2028'],
])('formatDateRange(%s, %s) is %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});

test('durations and offsets omit parts that are zero', () => {
  expect([50, 240, 765].map(formatDuration)).toEqual(['50 min', '4 h', '12 h 45 min']);
  expect([0, 345, -600].map(formatUtcOffset)).toEqual(['GMT', 'GMT+5:45', 'GMT−10']);
});
