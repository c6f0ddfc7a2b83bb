import assert from 'node:assert';
import { assertCondition } from '@roamfold/domain/errors';
import { parseInput } from '@roamfold/domain/validation';
import { ACCESS_LEVELS } from './accessLevels.js';

/**
 * Defines a callable as `(dependencies, { auth, data }) => Promise<result>`.
 *
 * @param {keyof ACCESS_LEVELS} definition.access The trip levels read `input.tripId`.
 * @param definition.schema The zod schema of the input.
 * @param {{name, maxCallCount, windowMs}} definition.rateLimit Equal names share one counter.
 * @param definition.handle `(dependencies, { userId, token, input, user, trip }) => result`
 */
export function defineCallable({ access, schema, rateLimit, handle }) {
  const authorizeCall = ACCESS_LEVELS[access];
  assert(authorizeCall, `access must be one of ${Object.keys(ACCESS_LEVELS)}, got ${access}`);
  assert(schema && rateLimit?.name, 'schema and rateLimit.name are required');

  return async function runCallable(dependencies, { auth, data }) {
    assertCondition(auth, 'signed-out', 'request.auth is missing');
    const call = { userId: auth.uid, token: auth.token, input: parseInput(schema, data) };
    const authorization = await authorizeCall(dependencies, call, rateLimit);
    return handle(dependencies, { ...call, ...authorization });
  };
}
