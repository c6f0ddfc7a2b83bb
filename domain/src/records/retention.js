export const HISTORY_RETENTION_DAY_COUNT = 90;

/** Returns when an activity entry or conflict notice written at `now` is deleted. */
export function getExpiryTime(now) {
  return Math.floor(now) + HISTORY_RETENTION_DAY_COUNT * 24 * 60 * 60 * 1000;
}
