import { randomUUID } from 'node:crypto';

import { createMediaKey } from '@roamfold/domain/media';

/** Uploads the image `bytes` as `account`, and resolves to its media key. */
export async function uploadPhoto(account, bytes) {
  const key = createMediaKey(account.userId, randomUUID());
  await account.callFunction('uploadMedia', { key, base64: bytes.toString('base64') });
  return key;
}
