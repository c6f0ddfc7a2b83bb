import { handleSchema } from '@roamfold/domain/accounts';
import { assertCondition } from '@roamfold/domain/errors';
import {
  commentTextSchema,
  encodeMentions,
  listMentionedHandleKeys,
  listMentionedUserIds,
  splitMentions,
} from '@roamfold/domain/mentions';
import { DOCUMENT_FORMAT_VERSION } from '@roamfold/domain/records';
import { idSchema } from '@roamfold/domain/validation';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod/v3';
import { hasBlockBetween } from '../accounts/blocks.js';
import { enqueueNotification } from '../notifications/sendNotification.js';
import { defineBatchCallable } from '../platform/defineBatchCallable.js';
import { defineCallable } from '../platform/defineCallable.js';
import { readSnapshots } from '../platform/lookups.js';
import { assertPostVisible, canViewPost } from '../posts/postAccess.js';
import { postLocatorShape, readPostDocuments } from '../posts/postLocator.js';
import { readHiddenUserIds } from '../safety/hiddenUsers.js';
import { SOCIAL_RATE_LIMITS } from '../safety/socialRateLimits.js';
import { assertCommentVisible, getCommentReference, removeComment } from './commentStorage.js';

const locatorShape = { ...postLocatorShape, commentId: idSchema };

/** Stores each `@handle` as a uid. Someone who has a block with the author cannot be mentioned. */
async function resolveMentions(dependencies, authorId, typedText) {
  const handlePaths = listMentionedHandleKeys(typedText)
    .filter((handle) => handleSchema.safeParse(handle).success)
    .map((handle) => `handles/${handle}`);
  const people = (await readSnapshots(dependencies.firestore, handlePaths))
    .filter(({ exists }) => exists)
    .map((claim) => ({ handle: claim.id, userId: claim.get('userId') }));
  const text = encodeMentions(typedText, people);
  const hiddenUserIds = await readHiddenUserIds(dependencies, authorId, listMentionedUserIds(text));
  const formatMention = (userId) =>
    hiddenUserIds.has(userId)
      ? `@${people.find((person) => person.userId === userId)?.handle ?? 'someone'}`
      : `<@${userId}>`;
  return splitMentions(text)
    .map((segment) => segment.text ?? formatMention(segment.userId))
    .join('');
}

/** Each person gets one notification per comment, and only if they can see its post and thread. */
async function notifyReaders(dependencies, batch, { post, comment, parentAuthorId }) {
  const kindsByUserId = new Map([
    ...listMentionedUserIds(comment.text).map((userId) => [userId, 'commentMention']),
    [post.authorId, 'postComment'],
    ...(parentAuthorId ? [[parentAuthorId, 'commentReply']] : []),
  ]);
  kindsByUserId.delete(comment.authorId);
  const notifyReader = async ([userId, kind]) => {
    if (!(await canViewPost(dependencies, userId, post))) return;
    const isThirdParty = parentAuthorId && parentAuthorId !== userId;
    if (isThirdParty && (await hasBlockBetween(dependencies, userId, parentAuthorId))) return;
    enqueueNotification(dependencies.firestore, batch, {
      kind,
      key: `${post.id}_${comment.id}`,
      actorId: comment.authorId,
      recipientIds: [userId],
      target: { postId: post.id, commentId: comment.id, threadId: comment.parentId ?? comment.id },
      subject: post.title,
      excerpt: comment.text,
    });
  };
  await Promise.all([...kindsByUserId].map(notifyReader));
}

/** The client chooses `commentId`, so a retry adds nothing. `parentId` is a top-level comment. */
export const addPostComment = defineBatchCallable({
  schema: z.object({
    ...locatorShape,
    parentId: idSchema.nullable().default(null),
    text: commentTextSchema,
  }),
  rateLimit: SOCIAL_RATE_LIMITS.comment,
  async prepareBatch(dependencies, { userId, input }) {
    const { firestore, getNow } = dependencies;
    const { postId, commentId, parentId } = input;
    const [[post, existingComment, parent], text] = await Promise.all([
      readPostDocuments(
        dependencies,
        { userId, input },
        getCommentReference(firestore, postId, commentId),
        ...(parentId ? [getCommentReference(firestore, postId, parentId)] : []),
      ),
      resolveMentions(dependencies, userId, input.text),
    ]);
    await assertPostVisible(dependencies, userId, post);
    if (existingComment.exists) return null;

    const increment = FieldValue.increment(1);
    const batch = firestore.batch().update(post.ref, { commentCount: increment });
    if (parent) {
      await assertCommentVisible(dependencies, userId, parent);
      assertCondition(!parent.get('parentId'), 'comment-unavailable', `${parentId} is a reply`);
      batch.update(parent.ref, { replyCount: increment });
    }
    const comment = {
      formatVersion: DOCUMENT_FORMAT_VERSION,
      id: commentId,
      postId,
      parentId,
      authorId: userId,
      text,
      likeCount: 0,
      replyCount: 0,
      createdAt: getNow(),
      editedAt: null,
    };
    const parentAuthorId = parent?.get('authorId');
    await notifyReaders(dependencies, batch, { post: post.data(), comment, parentAuthorId });
    return batch.create(existingComment.ref, comment);
  },
});

export const editPostComment = defineBatchCallable({
  schema: z.object({ ...locatorShape, text: commentTextSchema }),
  rateLimit: SOCIAL_RATE_LIMITS.comment,
  async prepareBatch(dependencies, { userId, input }) {
    const { firestore, getNow } = dependencies;
    const { postId, commentId } = input;
    const [post, snapshot] = await readPostDocuments(
      dependencies,
      { userId, input },
      getCommentReference(firestore, postId, commentId),
    );
    await assertPostVisible(dependencies, userId, post);
    await assertCommentVisible(dependencies, userId, snapshot);
    const { authorId, parentId } = snapshot.data();
    assertCondition(authorId === userId, 'author-only', `${userId} did not write ${commentId}`);
    const text = await resolveMentions(dependencies, userId, input.text);
    if (text === snapshot.get('text')) return null;

    const batch = firestore.batch().update(snapshot.ref, { text, editedAt: getNow() });
    const parent = parentId && (await getCommentReference(firestore, postId, parentId).get());
    await notifyReaders(dependencies, batch, {
      post: post.data(),
      comment: { ...snapshot.data(), text },
      parentAuthorId: parent?.get('authorId'),
    });
    return batch;
  },
});

/** A comment is deleted by its author or by the post's. */
export const deletePostComment = defineCallable({
  access: 'account',
  schema: z.object(locatorShape),
  rateLimit: SOCIAL_RATE_LIMITS.remove,
  async handle(dependencies, { userId, input }) {
    const { firestore } = dependencies;
    const [post, comment] = await firestore.getAll(
      firestore.doc(`posts/${input.postId}`),
      getCommentReference(firestore, input.postId, input.commentId),
    );
    if (!comment.exists) return;
    assertCondition(
      [comment.get('authorId'), post.get('authorId')].includes(userId),
      'author-only',
      `user ${userId} wrote neither comment ${comment.id} nor its post`,
    );
    await removeComment(dependencies, input);
  },
});
