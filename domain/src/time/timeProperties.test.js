import { assert, constantFrom, integer, property } from 'fast-check';
import { DEVICE_TIMEZONES, runInDeviceTimezone } from '../testing/deviceTimezone.js';
import {
  addDaysToDate,
  convertToInstant,
  getDayCount,
  getLocalDateTime,
  getTripStatus,
  listDates,
} from './index.js';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const epochDays = integer({ min: 19_000, max: 24_000 });
const tripTimezones = constantFrom(...DEVICE_TIMEZONES);

function formatEpochDay(epochDay) {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

describe.each(DEVICE_TIMEZONES)('on a device in %s', (deviceTimezone) => {
  function assertProperty(...propertyArguments) {
    runInDeviceTimezone(deviceTimezone, () =>
      assert(property(...propertyArguments), { seed: 2027, numRuns: 100 }),
    );
  }

  test('a year lists each date once', () => {
    const firstEpochDay = Date.UTC(2027, 0, 1) / DAY_MS;
    expect(
      runInDeviceTimezone(deviceTimezone, () => listDates('2027-01-01', '2027-12-31')),
    ).toEqual(Array.from({ length: 365 }, (_, index) => formatEpochDay(firstEpochDay + index)));
  });

  test('date arithmetic agrees with counting UTC days', () => {
    assertProperty(epochDays, integer({ min: -400, max: 400 }), (epochDay, dayOffset) => {
      const [date, expected] = [epochDay, epochDay + dayOffset].map(formatEpochDay);
      expect(addDaysToDate(date, dayOffset)).toBe(expected);
      expect(getDayCount(date, expected)).toBe(dayOffset + 1);
    });
  });

  test('a local time converts back to its first occurrence', () => {
    const minutes = integer({ min: 0, max: 1439 });
    assertProperty(epochDays, minutes, tripTimezones, (epochDay, minute, timezone) => {
      const epochMs = epochDay * DAY_MS + minute * MINUTE_MS;
      const localDateTime = getLocalDateTime(epochMs, timezone);
      const instant = convertToInstant(localDateTime, timezone);
      expect(getLocalDateTime(instant, timezone)).toBe(localDateTime);
      expect([0, 30, 60]).toContain((epochMs - instant) / MINUTE_MS);
    });
  });

  test('a trip starts at midnight in its own zone', () => {
    assertProperty(epochDays, tripTimezones, (epochDay, timezone) => {
      const date = formatEpochDay(epochDay);
      const trip = { startDate: date, endDate: date, timezone };
      const startInstant = convertToInstant(`${date}T00:00`, timezone);
      expect(getTripStatus(trip, new Date(startInstant - 1))).toBe('planning');
      expect(getTripStatus(trip, startInstant)).toBe('ongoing');
    });
  });
});
