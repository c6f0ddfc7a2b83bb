import { assertCondition } from '@roamfold/domain/errors';
import { getSnapshotChunkId } from '@roamfold/domain/publishing';
import { getTemplateTotals } from '@roamfold/domain/templates';
import { convertToQueryResult } from '../../store/backendApi';
import { createTags, CURSOR_PAGING, socialApi } from '../social/socialApi';

/** The owner `userId` reads a public template's text as it was before codes were removed. */
async function fetchWithSections(database, path, userId) {
  const document = await database.getDocument(path).catch((error) => {
    if (error.reason !== 'permission-denied') throw error;
  });
  assertCondition(document, 'template-unavailable', `${path} is missing or hidden`);
  const [collectionName, chunkCount] =
    document.originalChunkCount && document.ownerId === userId
      ? ['originalChunks', document.originalChunkCount]
      : ['snapshotChunks', document.chunkCount];
  const chunks = await Promise.all(
    Array.from({ length: chunkCount }, (_, index) =>
      database.getDocument(
        `${path}/${collectionName}/${getSnapshotChunkId(document.revision, index)}`,
      ),
    ),
  );
  assertCondition(chunks.every(Boolean), 'template-changed', `${path} has a newer revision`);
  return { ...document, ...chunks[0].card, sections: chunks.flatMap(({ sections }) => sections) };
}

/** With `postId`, resolves to the template as that post shows it. */
export async function fetchTemplate(database, { templateId, postId, userId }) {
  if (!postId) return fetchWithSections(database, `templates/${templateId}`, userId);
  const post = await fetchWithSections(database, `posts/${postId}`);
  const [{ kind, legs }, ...body] = post.sections;
  const sections = body.filter(({ type }) => type !== 'route');
  const template = { id: templateId, title: post.title, kind, legs, sections };
  return { ...template, ...getTemplateTotals(template) };
}

const providesTags = createTags('templates');

export const { useGetTemplateQuery, useGetTemplateSourceQuery, useSearchLibraryInfiniteQuery } =
  socialApi.injectEndpoints({
    endpoints: (builder) => ({
      searchLibrary: builder.infiniteQuery({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg, pageParam }) => ({
          action: 'searchLibrary',
          input: { ...queryArg, cursor: pageParam },
        }),
        transformResponse: (page) => ({ ...page, ids: page.templates.map(({ id }) => id) }),
        providesTags,
      }),
      getTemplate: builder.query({
        queryFn: (locator, { extra }) =>
          convertToQueryResult(fetchTemplate(extra.database, locator)),
        providesTags,
      }),
      getTemplateSource: builder.query({
        query: (templateId) => ({ action: 'getTemplateSource', input: { templateId } }),
        keepUnusedDataFor: 0,
      }),
    }),
  });
