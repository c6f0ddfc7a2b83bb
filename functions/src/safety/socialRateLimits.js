import { HOUR_MS } from '../platform/rateLimit.js';

const MAX_CALL_COUNTS_PER_HOUR = {
  publish: 60,
  like: 2000,
  comment: 300,
  follow: 500,
  editProfile: 60,
  remove: 1000,
  block: 200,
  report: 60,
};
const MAX_READ_COUNT_PER_HOUR = 3000;

export const SOCIAL_RATE_LIMITS = Object.fromEntries(
  Object.entries(MAX_CALL_COUNTS_PER_HOUR).map(([name, maxCallCount]) => [
    name,
    { name, maxCallCount, windowMs: HOUR_MS },
  ]),
);

/** Each read has a counter of its own, so that the parallel reads of one screen do not contend. */
export function createReadRateLimit(name) {
  return { name, maxCallCount: MAX_READ_COUNT_PER_HOUR, windowMs: HOUR_MS };
}
