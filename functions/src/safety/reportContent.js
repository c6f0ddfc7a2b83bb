import { createHash } from 'node:crypto';
import { assertCondition } from '@roamfold/domain/errors';
import { DOCUMENT_FORMAT_VERSION } from '@roamfold/domain/records';
import { reportFieldsSchema } from '@roamfold/domain/social';
import { idSchema } from '@roamfold/domain/validation';
import { z } from 'zod/v3';
import { defineCallable } from '../platform/defineCallable.js';
import { SOCIAL_RATE_LIMITS } from './socialRateLimits.js';

const REPORT_ID_LENGTH = 20;

const targetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('post'), postId: idSchema }),
  z.object({ type: z.literal('comment'), postId: idSchema, commentId: idSchema }),
  z.object({ type: z.literal('person'), userId: idSchema }),
  z.object({ type: z.literal('template'), templateId: idSchema }),
]);

function getTargetPath({ type, postId, commentId, userId, templateId }) {
  if (type === 'template') return `templates/${templateId}`;
  if (type === 'person') return `users/${userId}`;
  return type === 'post' ? `posts/${postId}` : `posts/${postId}/postComments/${commentId}`;
}

/**
 * Stores one report per reporter and target, with a post's or comment's text as it was then. It
 * works across a block, so that an author cannot avoid a report by blocking.
 */
export const reportContent = defineCallable({
  access: 'account',
  schema: reportFieldsSchema.extend({ target: targetSchema }),
  rateLimit: SOCIAL_RATE_LIMITS.report,
  async handle({ firestore, getNow }, { userId, input }) {
    const targetPath = getTargetPath(input.target);
    const content = (await firestore.doc(targetPath).get()).data();
    assertCondition(content, `${input.target.type}-unavailable`, `${targetPath} does not exist`);
    const reportedUserId = content.authorId ?? content.ownerId ?? input.target.userId;
    assertCondition(reportedUserId !== userId, 'own-account', `${targetPath} is the reporter's`);
    const digest = createHash('sha256').update(`${userId}\n${targetPath}`).digest('hex');
    await firestore.doc(`reports/${digest.slice(0, REPORT_ID_LENGTH)}`).set({
      ...input,
      formatVersion: DOCUMENT_FORMAT_VERSION,
      reporterId: userId,
      reportedUserId,
      targetPath,
      excerpt: [content.title, content.caption, content.text].filter(Boolean).join('\n'),
      status: 'open',
      createdAt: getNow(),
    });
  },
});
