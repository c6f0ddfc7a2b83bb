import { assertCondition } from '@roamfold/domain/errors';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** Returns the fixed-window `counter` with one more call, or throws `rate-limited`. */
export function incrementRateCounter(counter, { maxCallCount, windowMs }, now) {
  if (!counter || now >= counter.windowEndsAt) {
    return { callCount: 1, windowEndsAt: now + windowMs };
  }
  assertCondition(
    counter.callCount < maxCallCount,
    'rate-limited',
    `callCount must be <= ${maxCallCount} per ${windowMs} ms`,
    { retryAfterMs: counter.windowEndsAt - now },
  );
  return { callCount: counter.callCount + 1, windowEndsAt: counter.windowEndsAt };
}
