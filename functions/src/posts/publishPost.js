import { assertCondition } from '@roamfold/domain/errors';
import { isOwnMediaKey } from '@roamfold/domain/media';
import { buildPublication, getPublicationDigest } from '@roamfold/domain/publishing';
import { idSchema, parseInput } from '@roamfold/domain/validation';
import { z } from 'zod/v3';
import { defineCallable } from '../platform/defineCallable.js';
import { SOCIAL_RATE_LIMITS } from '../safety/socialRateLimits.js';
import { POST_KINDS } from './postKinds.js';
import { storePublication } from './storePublication.js';

async function findExistingPostId({ firestore }, { authorId, kind, sourceIds }) {
  if (!POST_KINDS[kind].isOnePerSource) return undefined;
  const { docs } = await firestore
    .collection('postSources')
    .where('authorId', '==', authorId)
    .where('kind', '==', kind)
    .where('sourceIds', 'array-contains-any', sourceIds)
    .limit(1)
    .get();
  return docs[0]?.id;
}

function assertCoverAllowed(
  { card: { cover }, sections },
  { coverKeys, uploadedCoverKey, userId },
) {
  if (!cover) return;
  const isShown = sections.some(({ photos }) => photos?.some(({ key }) => key === cover.key));
  const isOwnUpload = cover.key === uploadedCoverKey && isOwnMediaKey(cover.key, userId);
  assertCondition(
    isShown || isOwnUpload || coverKeys.includes(cover.key),
    'photo-not-owned',
    `user ${userId} may not publish media ${cover.key}`,
  );
}

/**
 * Creates the post `postId`, or replaces its content. With `previewDigest`, it publishes only what
 * the author previewed. Resolves to `{ postId }`, which differs if the source already has a post.
 */
export const publishPost = defineCallable({
  access: 'account',
  schema: z.object({
    postId: idSchema,
    kind: z.enum(Object.keys(POST_KINDS)),
    draft: z.unknown(),
    previewDigest: z.string().max(64).nullish(),
  }),
  rateLimit: SOCIAL_RATE_LIMITS.publish,
  async handle(dependencies, { userId, input }) {
    const { draftSchema, loadSource, buildContent, onPublished } = POST_KINDS[input.kind];
    const draft = parseInput(draftSchema, input.draft);
    const source = await loadSource(dependencies, { userId, draft });
    const now = new Date(dependencies.getNow());
    const publication = buildPublication(buildContent, { source, draft, authorId: userId, now });
    const digest = getPublicationDigest(publication);
    assertCondition(
      (input.previewDigest ?? digest) === digest,
      'preview-outdated',
      `previewDigest must be ${digest}, got ${input.previewDigest}`,
    );
    assertCoverAllowed(publication, { ...draft, coverKeys: source.coverKeys, userId });

    const origin = { authorId: userId, kind: input.kind, sourceIds: source.sourceIds };
    const postId = (await findExistingPostId(dependencies, origin)) ?? input.postId;
    const entries = source.entries.map(({ tripId, id, authorId }) => ({ tripId, id, authorId }));
    await storePublication(dependencies, { postId, origin, draft, entries, publication });
    await onPublished?.(dependencies, { userId, draft });
    return { postId };
  },
});
