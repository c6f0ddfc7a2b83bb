import { runInThisContext } from 'node:vm';

/** Offsets from −11:00 to +14:00, fractional offsets, a 30-minute DST, and DST at midnight. */
export const DEVICE_TIMEZONES = [
  'Pacific/Pago_Pago',
  'America/Los_Angeles',
  'America/Santiago',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

/** Returns `runOperation()` as evaluated on a device that is set to `timezone`. */
export function runInDeviceTimezone(timezone, runOperation) {
  // Jest gives tests a copy of process.env, and only the original notifies the engine of a new TZ.
  const { env } = runInThisContext('process');
  const previousTimezone = env.TZ;
  env.TZ = timezone;
  try {
    return runOperation();
  } finally {
    if (previousTimezone === undefined) delete env.TZ;
    else env.TZ = previousTimezone;
  }
}
