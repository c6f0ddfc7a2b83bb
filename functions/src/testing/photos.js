import { randomUUID } from 'node:crypto';
import { createMediaKey } from '@roamfold/domain/media';
import sharp from 'sharp';
import { uploadMedia } from '../media/uploadMedia.js';
import { dependencies } from './backend.js';

/** Returns a sharp pipeline of one flat colour. */
export function createTestImage({ width = 64, height = 48, background = 'teal' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } }).jpeg();
}

/** Uploads a photo as the test user `user`, and resolves to its key. */
export async function uploadTestPhoto(user, { key, bytes } = {}) {
  const base64 = (bytes ?? (await createTestImage().toBuffer())).toString('base64');
  const data = { key: key ?? createMediaKey(user.id, randomUUID()), base64 };
  return (await uploadMedia(dependencies, { auth: user.auth, data })).key;
}
