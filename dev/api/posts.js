import { randomUUID } from 'node:crypto';

/** Publishes `draft` as a post of `kind` by `account`, and resolves to the post's id. */
export async function publishPost(account, kind, draft, postId = randomUUID()) {
  return (await account.call('publishPost', { postId, kind, draft })).postId;
}

/** Resolves to the comment's id. */
export async function addPostComment(account, postId, text, parentId = null) {
  const commentId = randomUUID();
  await account.call('addPostComment', { postId, commentId, parentId, text });
  return commentId;
}
