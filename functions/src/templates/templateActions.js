import { assertCondition } from '@roamfold/domain/errors';
import { DOCUMENT_FORMAT_VERSION } from '@roamfold/domain/records';
import { templateContentSchema, visibilitySchema } from '@roamfold/domain/templates';
import { idSchema } from '@roamfold/domain/validation';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod/v3';
import { hasBlockBetween } from '../accounts/blocks.js';
import { retryOnContention } from '../platform/contention.js';
import { defineCallable } from '../platform/defineCallable.js';
import { readSnapshots } from '../platform/lookups.js';
import { HOUR_MS } from '../platform/rateLimit.js';
import { assertPostVisible } from '../posts/postAccess.js';
import { removeTemplate } from './removeTemplates.js';
import { storeTemplate } from './storeTemplate.js';
import { assertTemplateOwner, loadTemplateSource } from './templateSource.js';

const MAX_CALL_COUNT_PER_HOUR = 240;

/** `handle` takes the input together with `userId`. */
function defineTemplateAction(name, shape, handle) {
  return defineCallable({
    access: 'account',
    schema: z.object({ templateId: idSchema, ...shape }),
    rateLimit: { name, maxCallCount: MAX_CALL_COUNT_PER_HOUR, windowMs: HOUR_MS },
    handle: (dependencies, { userId, input }) => handle(dependencies, { ...input, userId }),
  });
}

/** Creates the template `templateId` or replaces it, so a retry never makes a second one. */
export const saveTemplate = defineTemplateAction(
  'saveTemplate',
  {
    content: templateContentSchema,
    visibility: visibilitySchema.default('private'),
    sourceTripId: idSchema.nullish(),
  },
  storeTemplate,
);

export const setTemplateVisibility = defineTemplateAction(
  'saveTemplate',
  { visibility: visibilitySchema },
  storeTemplate,
);

/** Gives the owner what the server builds a post from, for the exact preview. */
export const getTemplateSource = defineTemplateAction(
  'getTemplateSource',
  {},
  (dependencies, { userId, templateId }) =>
    loadTemplateSource(dependencies, { userId, draft: { templateId } }),
);

export const deleteTemplate = defineTemplateAction(
  'deleteTemplate',
  {},
  async (dependencies, { userId, templateId }) => {
    const snapshot = await dependencies.firestore.doc(`templates/${templateId}`).get();
    if (!snapshot.exists) return;
    assertTemplateOwner(snapshot, userId);
    await removeTemplate(dependencies, templateId);
  },
);

/** A private template is usable through its post, by that post's audience. */
async function canCopyTemplate(dependencies, { id, ownerId, visibility }, { userId, postId }) {
  if (!postId)
    return visibility === 'public' && !(await hasBlockBetween(dependencies, userId, ownerId));
  const post = await dependencies.firestore.doc(`posts/${postId}`).get();
  await assertPostVisible(dependencies, userId, post);
  return post.get('templateId') === id;
}

async function commitCopy(dependencies, request) {
  const { firestore, getNow } = dependencies;
  const { userId, templateId, copyId } = request;
  const [template, copy] = await readSnapshots(firestore, [
    `templates/${templateId}`,
    `templateCopies/${userId}_${copyId}`,
  ]);
  if (copy.exists || template.get('ownerId') === userId) return;
  assertCondition(
    template.exists && (await canCopyTemplate(dependencies, template.data(), request)),
    'template-unavailable',
    `template ${templateId} does not exist or is hidden from user ${userId}`,
  );
  const fields = { formatVersion: DOCUMENT_FORMAT_VERSION, userId, templateId };
  await firestore
    .batch()
    .create(copy.ref, { ...fields, createdAt: getNow() })
    .update(template.ref, { copiedCount: FieldValue.increment(1) })
    .commit();
}

/** Counts one "Use template" per `copyId`, and none of the owner's. */
export const recordTemplateCopy = defineTemplateAction(
  'recordTemplateCopy',
  { copyId: idSchema, postId: idSchema.nullish() },
  (dependencies, request) => retryOnContention(() => commitCopy(dependencies, request)),
);
