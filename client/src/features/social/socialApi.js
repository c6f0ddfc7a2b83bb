import { getSnapshotChunkId } from '@roamfold/domain/publishing';
import { backendApi, convertToQueryResult } from '../../store/backendApi';
import { recordsReceived } from './socialSlice';

const TAG_TYPE = 'Social';
export const CURSOR_PAGING = { initialPageParam: null, getNextPageParam: ({ cursor }) => cursor };

/** The tags whose data an action changes. A tag with no id stands for all of them. */
const TAG_IDS_BY_ACTION = {
  saveTemplate: () => ['templates'],
  setTemplateVisibility: () => ['templates'],
  recordTemplateCopy: () => ['templates'],
  deleteTemplate: () => ['templates', 'posts', 'profiles'],
  publishPost: () => ['templates', 'posts', 'profiles'],
  deletePost: () => ['posts', 'profiles'],
  setFollow: ({ userId }) => ['posts:following', `person:${userId}`],
  approveFollower: ({ userId }) => ['people', `person:${userId}`],
  removeFollower: ({ userId }) => ['people', `person:${userId}`],
  updateProfile: () => ['people', 'profiles'],
  setBlock: () => [undefined],
};

export const createTags = (...ids) => ids.map((id) => ({ type: TAG_TYPE, id }));

/** Moves the response's posts or people to the slice, and leaves their `ids` in the query's data. */
function fetchRecords({ extra: services, dispatch }, action, input) {
  const loadedAt = Date.now();
  return convertToQueryResult(
    services.backend.call(action, input).then(({ posts, people, authors = people, ...fields }) => {
      const findAuthor = ({ authorId }) => authors.find(({ id }) => id === authorId);
      const postsWithAuthors = posts
        ?.filter(findAuthor)
        .map((post) => ({ ...post, author: findAuthor(post) }));
      dispatch(recordsReceived({ posts: postsWithAuthors, people, loadedAt }));
      return { ...fields, ids: (postsWithAuthors ?? people).map(({ id }) => id) };
    }),
  );
}

function createPageFetcher(action) {
  return ({ queryArg, pageParam }, api) =>
    fetchRecords(api, action, { ...queryArg, cursor: pageParam });
}

export const socialApi = backendApi.enhanceEndpoints({ addTagTypes: [TAG_TYPE] }).injectEndpoints({
  endpoints: (builder) => ({
    listPosts: builder.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      queryFn: createPageFetcher('listPosts'),
      providesTags: (_data, _error, { list, authorId }) =>
        createTags('posts', authorId ? `person:${authorId}` : `posts:${list}`),
    }),
    listPeople: builder.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      queryFn: createPageFetcher('listPeople'),
      providesTags: createTags('people'),
    }),
    getPost: builder.query({
      queryFn: (postId, api) => fetchRecords(api, 'getPost', { postId }),
      providesTags: createTags('post'),
    }),
    getProfile: builder.query({
      queryFn: (userId, api) => fetchRecords(api, 'getProfile', { userId }),
      providesTags: (_data, _error, userId) => createTags('profiles', `person:${userId}`),
    }),
    listSnapshotChunks: builder.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (_chunk, _chunks, chunkIndex, _indexes, { chunkCount }) =>
          chunkIndex + 1 < chunkCount ? chunkIndex + 1 : undefined,
      },
      queryFn({ queryArg: { postId, revision }, pageParam }, { extra: { database } }) {
        const chunkId = getSnapshotChunkId(revision, pageParam);
        return convertToQueryResult(
          database.getDocument(`posts/${postId}/snapshotChunks/${chunkId}`),
        );
      },
    }),
    checkNewPosts: builder.query({ query: (input) => ({ action: 'checkNewPosts', input }) }),
    listHiddenUsers: builder.query({
      query: () => ({ action: 'listHiddenUsers' }),
      providesTags: createTags('hiddenUsers'),
    }),
  }),
});

export function invalidateAfterAction(action, input) {
  return socialApi.util.invalidateTags(createTags(...(TAG_IDS_BY_ACTION[action]?.(input) ?? [])));
}

export const {
  useCheckNewPostsQuery,
  useGetPostQuery,
  useGetProfileQuery,
  useListHiddenUsersQuery,
  useListPeopleInfiniteQuery,
  useListPostsInfiniteQuery,
  useListSnapshotChunksInfiniteQuery,
} = socialApi;
