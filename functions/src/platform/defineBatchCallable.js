import DataLoader from 'dataloader';
import { assertHasProfile, readAdmission } from './admitCaller.js';
import { retryOnContention } from './contention.js';
import { defineCallable } from './defineCallable.js';

/** Returns a `getAll` whose concurrent calls share one request, and which reads a document once. */
function createCombinedReader(firestore) {
  const loader = new DataLoader((references) => firestore.getAll(...references), {
    cacheKeyFn: ({ path }) => path,
  });
  return {
    getAll: (...references) => Promise.all(references.map((reference) => loader.load(reference))),
  };
}

/**
 * Defines a callable for accounts whose only writes are one batch. `prepareBatch(dependencies,
 * call)` only reads, so it runs while the caller is admitted: its first `dependencies.reader.getAll`
 * shares the admission's request, and its batch carries the rate counter. A refused call counts too.
 */
export function defineBatchCallable({ schema, rateLimit, prepareBatch }) {
  async function runAttempt(baseDependencies, call) {
    const { firestore } = baseDependencies;
    const dependencies = { ...baseDependencies, reader: createCombinedReader(firestore) };
    const [admission, prepared] = await Promise.allSettled([
      readAdmission(dependencies, call.userId, rateLimit),
      prepareBatch(dependencies, call),
    ]);
    if (admission.status === 'rejected') throw admission.reason;
    const { user, countCall } = admission.value;
    await countCall((user && prepared.value) || firestore.batch()).commit();
    assertHasProfile(user, call.userId);
    if (prepared.status === 'rejected') throw prepared.reason;
  }
  return defineCallable({
    access: 'deferred',
    schema,
    rateLimit,
    handle: (dependencies, call) => retryOnContention(() => runAttempt(dependencies, call)),
  });
}
