import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod/v3';

export const PAGE_SIZE = 20;
const SCAN_PAGE_SIZE = 300;

/** A position after the document `id`, or after every document with `value` when `id` is null. */
export const cursorSchema = z
  .object({
    value: z.number(),
    id: z
      .string()
      .regex(/^[A-Za-z0-9][\w-]{0,299}$/)
      .nullable(),
    readTime: z.number().int().positive().nullish(),
  })
  .nullish();

/** Reads the next page of `query` in descending order of `field`, as `{ docs, cursor }`. */
export async function readPage(query, field, cursor, runQuery = (pageQuery) => pageQuery.get()) {
  let pageQuery = query
    .orderBy(field, 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(PAGE_SIZE);
  if (cursor) pageQuery = pageQuery.startAfter(cursor.value, ...(cursor.id ? [cursor.id] : []));
  const { docs } = await runQuery(pageQuery);
  return { docs, cursor: getNextCursor(docs, field) };
}

export function getNextCursor(docs, field) {
  return docs.length < PAGE_SIZE ? null : { value: docs.at(-1).get(field), id: docs.at(-1).id };
}

/** Awaits `handlePage(docs)` for every page of `query`. The handler may delete its documents. */
export async function forEachPage(query, handlePage) {
  let { docs } = await query.limit(SCAN_PAGE_SIZE).get();
  while (docs.length > 0) {
    await handlePage(docs);
    if (docs.length < SCAN_PAGE_SIZE) return;
    ({ docs } = await query.startAfter(docs.at(-1)).limit(SCAN_PAGE_SIZE).get());
  }
}

/** Awaits `handleMatch(snapshot)` for every document of `query`, one at a time. */
export function forEachMatch(query, handleMatch) {
  return forEachPage(query, async (docs) => {
    for (const snapshot of docs) await handleMatch(snapshot);
  });
}

export function deleteMatches(query) {
  return forEachPage(query, (docs) =>
    docs.reduce((batch, { ref }) => batch.delete(ref), query.firestore.batch()).commit(),
  );
}

/** `firestore.getAll` by paths, which may be none. */
export async function readSnapshots(firestore, paths) {
  return paths.length > 0 ? firestore.getAll(...paths.map((path) => firestore.doc(path))) : [];
}

/** Returns the documents of `query` whose `field` is one of at most 30 `values`. */
export async function readMatches(query, field, values) {
  if (values.length === 0) return [];
  const { docs } = await query.where(field, 'in', [...new Set(values)]).get();
  return docs.map((snapshot) => snapshot.data());
}
