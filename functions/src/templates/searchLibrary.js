import {
  getLookupTerm,
  listTerms,
  listWords,
  matchesWords,
  MAX_SEARCH_QUERY_LENGTH,
} from '@roamfold/domain/journal';
import { getSearchText, templateKindSchema } from '@roamfold/domain/templates';
import { z } from 'zod/v3';
import { defineCallable } from '../platform/defineCallable.js';
import { cursorSchema } from '../platform/paging.js';
import { readPinnedPage } from '../platform/readPinnedPage.js';
import { readHiddenUserIds } from '../safety/hiddenUsers.js';
import { createReadRateLimit } from '../safety/socialRateLimits.js';

/** Every public template has this term and a private one has none, so one index serves all. */
const WILDCARD_TERM = '*';

export function listLibraryTerms(template) {
  return [WILDCARD_TERM, ...new Set(listWords(getSearchText(template)).flatMap(listTerms))];
}

/** Resolves to `{ templates, cursor }`. A page is filtered after it is read, so it may be short. */
export const searchLibrary = defineCallable({
  access: 'account',
  schema: z.object({
    query: z.string().max(MAX_SEARCH_QUERY_LENGTH).default(''),
    kind: templateKindSchema.nullish(),
    sortField: z.enum(['copiedCount', 'createdAt']).default('copiedCount'),
    cursor: cursorSchema,
  }),
  rateLimit: createReadRateLimit('searchLibrary'),
  async handle(dependencies, { userId, input }) {
    const words = listWords(input.query);
    const term = words.length > 0 ? getLookupTerm(words) : WILDCARD_TERM;
    let query = dependencies.firestore
      .collection('templates')
      .where('terms', 'array-contains', term);
    if (input.kind) query = query.where('kind', '==', input.kind);
    const page = await readPinnedPage(dependencies, query, input.sortField, input.cursor);
    const matches = (await page.readCurrentSnapshots())
      .map((snapshot) => snapshot.data())
      .filter(
        (template) =>
          template?.visibility === 'public' && matchesWords(getSearchText(template), words),
      );
    const ownerIds = matches.map(({ ownerId }) => ownerId);
    const hiddenUserIds = await readHiddenUserIds(dependencies, userId, ownerIds);
    const templates = matches
      .filter(({ ownerId }) => !hiddenUserIds.has(ownerId))
      .map(({ terms, photoKeys, ...card }) => card);
    return { templates, cursor: page.cursor };
  },
});
