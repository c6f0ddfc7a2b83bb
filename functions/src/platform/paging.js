import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod/v3';

export const PAGE_SIZE = 20;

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
