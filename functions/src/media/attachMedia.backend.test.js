import { randomBytes, randomUUID } from 'node:crypto';
import { createTestUser, dependencies, readDocument } from '../testing/backend.js';
import { copyMedia } from './attachMedia.js';
import { storeMedia } from './mediaStorage.js';

const PHOTO_BYTE_COUNT = 700_000;

test('copyMedia copies camera-sized photos that exceed one request', async () => {
  const { id: ownerId } = await createTestUser();
  const sourceKeys = Array.from({ length: 7 }, () => randomUUID());
  for (const key of sourceKeys) {
    const chunks = [{ id: 'full-0', bytes: randomBytes(PHOTO_BYTE_COUNT) }];
    const photo = { key, thumbhash: 'thumbhash', width: 2048, height: 1536, chunks };
    await storeMedia(dependencies, ownerId, [photo]);
  }

  const parentPath = `posts/${randomUUID()}`;
  const copies = await copyMedia(dependencies, { ownerId, parentPath, sourceKeys });

  expect(Object.keys(copies).sort()).toEqual(sourceKeys.toSorted());
  expect(await readDocument(`users/${ownerId}/quotas/mediaStorage`)).toEqual({
    byteCount: 2 * sourceKeys.length * PHOTO_BYTE_COUNT,
  });
});
