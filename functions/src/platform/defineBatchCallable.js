import { retryOnContention } from './contention.js';
import { defineCallable } from './defineCallable.js';

/**
 * Commits the batch that `prepareBatch()` resolves to, if any, once `authorization` has resolved.
 * It prepares again while the batch's preconditions fail.
 */
export function commitPreparedBatch(prepareBatch, authorization) {
  return retryOnContention(async () => {
    const [authorized, prepared] = await Promise.allSettled([authorization, prepareBatch()]);
    const failure = [authorized, prepared].find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
    await prepared.value?.commit();
  });
}

/**
 * Defines a callable for accounts whose only writes are one batch. `prepareBatch(dependencies,
 * call)` only reads, so it runs while the caller is admitted, which saves two round trips.
 */
export function defineBatchCallable({ schema, rateLimit, prepareBatch }) {
  return defineCallable({
    access: 'deferred',
    schema,
    rateLimit,
    handle: (dependencies, call) =>
      commitPreparedBatch(() => prepareBatch(dependencies, call), call.authorizeAccount()),
  });
}
