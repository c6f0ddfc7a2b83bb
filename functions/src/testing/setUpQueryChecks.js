import { appendFileSync } from 'node:fs';
import { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { hasIndex } from './indexes.js';

// Loaded before each backend test file. It records every query that product code builds, fails the
// file for one without an index, and logs the call sites for scripts/coverage/queryCoverage.js.

const CALL_SITE_PATTERN = /functions\/src\/(?!testing\/)[\w/]+\.js:\d+/;
const shapes = new WeakMap();
const callSites = new Set();
const unindexedShapes = new Set();

function getShape(query) {
  return { collectionId: query.id, where: [], orderBy: [], sites: [], ...shapes.get(query) };
}

/** Calls `observe(target, args, result)` after each call of the method. */
function observeMethod(prototype, methodName, observe) {
  const method = prototype[methodName];
  prototype[methodName] = function observedMethod(...args) {
    const result = method.apply(this, args);
    observe(this, args, result);
    return result;
  };
}

observeMethod(Firestore.prototype, 'collectionGroup', (_firestore, [collectionId], query) =>
  shapes.set(query, { collectionId, isGroup: true }),
);

for (const clause of ['where', 'orderBy']) {
  observeMethod(Query.prototype, clause, (query, [field, mode], nextQuery) => {
    const shape = getShape(query);
    // The stack's lines are the message, this function, observedMethod and its caller.
    const site = new Error().stack.split('\n')[3].match(CALL_SITE_PATTERN) ?? [];
    // Every index ends with the document id, which is the only field that is not a string.
    const clauses = typeof field === 'string' ? [...shape[clause], [field, mode]] : shape[clause];
    shapes.set(nextQuery, { ...shape, [clause]: clauses, sites: [...shape.sites, ...site] });
  });
}

for (const methodName of ['limit', 'select', 'startAt', 'startAfter', 'endAt', 'endBefore']) {
  observeMethod(Query.prototype, methodName, (query, _args, nextQuery) =>
    shapes.set(nextQuery, getShape(query)),
  );
}

function recordQuery(query) {
  const shape = getShape(query);
  shape.sites.forEach((site) => callSites.add(site));
  if (shape.sites.length > 0 && !hasIndex(shape)) unindexedShapes.add(JSON.stringify(shape));
}

observeMethod(Query.prototype, 'get', recordQuery);
observeMethod(Query.prototype, 'count', recordQuery);
observeMethod(Transaction.prototype, 'get', (_transaction, [query]) => recordQuery(query));

afterAll(() => {
  appendFileSync(process.env.ROAMFOLD_QUERY_LOG, [...callSites, ''].join('\n'));
  expect({ queriesWithoutIndex: [...unindexedShapes] }).toEqual({ queriesWithoutIndex: [] });
});
