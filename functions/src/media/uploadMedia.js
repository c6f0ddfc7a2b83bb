import { assertCondition } from '@roamfold/domain/errors';
import { isOwnMediaKey, MAX_PHOTO_BYTE_COUNT } from '@roamfold/domain/media';
import { idSchema } from '@roamfold/domain/validation';
import { z } from 'zod/v3';
import { retryOnContention } from '../platform/contention.js';
import { defineCallable } from '../platform/defineCallable.js';
import { HOUR_MS } from '../platform/rateLimit.js';
import { deleteUnreferencedMedia } from './deleteMedia.js';
import { encodePhoto } from './encodePhoto.js';
import { deleteMediaSnapshots, storeMedia } from './mediaStorage.js';

function assertOwnKey(key, userId) {
  assertCondition(
    isOwnMediaKey(key, userId),
    'photo-not-owned',
    `${key} is not a key of ${userId}`,
  );
}

export const uploadMedia = defineCallable({
  access: 'account',
  schema: z.object({ key: idSchema, base64: z.string() }),
  rateLimit: { name: 'uploadMedia', maxCallCount: 1000, windowMs: HOUR_MS },
  async handle(dependencies, { userId, input: { key, base64 } }) {
    assertOwnKey(key, userId);
    const bytes = Buffer.from(base64, 'base64');
    assertCondition(bytes.length > 0, 'not-a-photo', 'base64 decodes to no bytes');
    assertCondition(
      bytes.length <= MAX_PHOTO_BYTE_COUNT,
      'photo-too-large',
      `byteCount must be <= ${MAX_PHOTO_BYTE_COUNT}, got ${bytes.length}`,
    );
    const photo = { key, ...(await encodePhoto(bytes)) };
    await storeMedia(dependencies, userId, [photo]).catch(async (error) => {
      if (error.reason !== 'photo-quota') throw error;
      // A full account gets the space of its deleted photos back without the usual wait.
      await deleteUnreferencedMedia(dependencies, { ownerId: userId, retentionMs: HOUR_MS });
      await storeMedia(dependencies, userId, [photo]);
    });
    return { key };
  },
});

/** Deletes an upload that has no parent. An attached photo is removed through its parent. */
export const removeMedia = defineCallable({
  access: 'account',
  schema: z.object({ key: idSchema }),
  rateLimit: { name: 'removeMedia', maxCallCount: 1000, windowMs: HOUR_MS },
  handle(dependencies, { userId, input: { key } }) {
    assertOwnKey(key, userId);
    return retryOnContention(async () => {
      const snapshot = await dependencies.firestore.doc(`media/${key}`).get();
      assertCondition(!snapshot.get('parentPath'), 'photo-in-use', `media ${key} has a parent`);
      if (snapshot.exists) await deleteMediaSnapshots(dependencies, [snapshot]);
    });
  },
});
