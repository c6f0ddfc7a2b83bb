import { convertToInstant, createDayConverter, listDates } from './index.js';

const TIMES = ['00:00', '00:30', '01:30', '02:15', '12:00', '23:30', '23:59'];

// Clocks change at 01:00, at midnight, just before midnight, and by half an hour.
test.each([
  'Europe/Lisbon',
  'America/Santiago',
  'America/Havana',
  'America/Nuuk',
  'Australia/Lord_Howe',
])('a day converter agrees with convertToInstant on every day of a year in %s', (timezone) => {
  for (const date of listDates('2027-01-01', '2027-12-31')) {
    const expected = TIMES.map((time) => convertToInstant(`${date}T${time}`, timezone));
    expect(TIMES.map(createDayConverter(date, timezone))).toEqual(expected);
  }
});
