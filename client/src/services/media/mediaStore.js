import { assertCondition } from '@roamfold/domain/errors';
import { getChunkId } from '@roamfold/domain/media';
import { createTaskLimiter } from './createTaskLimiter';
import { openFileDirectory } from './fileDirectory';
import { createPhotoDirectory } from './photoDirectory';
import { postJson } from './postJson';

const MAX_CACHE_BYTE_COUNT = 200 * 1024 ** 2;
const MAX_DOWNLOAD_CONCURRENCY = 3;
const UPLOAD_TIMEOUT_MS = 180_000;
const DOWNLOAD_TIMEOUT_MS = 60_000;

/**
 * The MediaStore. `put(photo)` resolves to its key, `urlFor(key)` to a URI on the device, and
 * `remove(key)` deletes an upload that nothing refers to. Bytes are read over REST under the
 * security rules, so they never hold up the listeners' stream.
 */
export function createMediaStore({ auth, backend, connectivity, endpoints, projectId }) {
  const documentsPath = `projects/${projectId}/databases/(default)/documents`;
  const runLimited = createTaskLimiter(MAX_DOWNLOAD_CONCURRENCY);
  const cachesByUserId = new Map();

  function getCache() {
    const { uid } = auth.currentUser;
    if (!cachesByUserId.has(uid)) {
      const directory = openFileDirectory(`photo-cache-${uid}`, { isDurable: false });
      const cache = createPhotoDirectory(directory, { maxByteCount: MAX_CACHE_BYTE_COUNT });
      cachesByUserId.set(uid, cache);
    }
    return cachesByUserId.get(uid);
  }

  async function sendRequest(url, body, options) {
    assertCondition(connectivity.getIsOnline(), 'offline', `${url} was not called: offline`);
    const user = auth.currentUser;
    const response = await postJson(url, body, { ...options, idToken: await user.getIdToken() });
    assertCondition(auth.currentUser?.uid === user.uid, 'signed-out', `${user.uid} signed out`);
    return response;
  }

  async function downloadChunk(key, variant, chunkIndex) {
    const [{ found }] = await sendRequest(
      `${endpoints.firestoreUrl}/v1/${documentsPath}:batchGet`,
      { documents: [`${documentsPath}/media/${key}/chunks/${getChunkId(variant, chunkIndex)}`] },
      { timeoutMs: DOWNLOAD_TIMEOUT_MS },
    );
    assertCondition(found, 'photo-missing', `media ${key} has no ${variant} chunk ${chunkIndex}`);
    return found.fields;
  }

  /** A chunk's length is a multiple of three bytes, so the base64 texts can be concatenated. */
  async function downloadVariant(key, variant, chunkIndex = 0) {
    const { bytes, chunkCount } = await downloadChunk(key, variant, chunkIndex);
    const isLast = chunkIndex + 1 >= Number(chunkCount.integerValue);
    return bytes.bytesValue + (isLast ? '' : await downloadVariant(key, variant, chunkIndex + 1));
  }

  /** The cache is optional: a full device must still upload and show photos. */
  const writeToCache = (photo) =>
    getCache()
      .writePhoto(photo)
      .catch((error) => console.warn(`media ${photo.key} was not cached`, error));

  return {
    async put(photo, { onProgress } = {}) {
      const { result } = await sendRequest(
        `${endpoints.functionsUrl}/uploadMedia`,
        { data: { key: photo.key, base64: photo.full } },
        { timeoutMs: UPLOAD_TIMEOUT_MS, onProgress },
      );
      await writeToCache(photo);
      return result.key;
    },
    async urlFor(key, { variant = 'full', signal } = {}) {
      const getCachedUri = () => getCache().getUri(key, variant);
      async function downloadToCache() {
        assertCondition(!signal?.aborted, 'cancelled', `media ${key} is no longer needed`);
        const base64 = await downloadVariant(key, variant);
        await writeToCache({ key, [variant]: base64 });
        return (await getCachedUri()) ?? `data:image/jpeg;base64,${base64}`;
      }
      return (
        (await getCachedUri()) ??
        runLimited(async () => (await getCachedUri()) ?? downloadToCache())
      );
    },
    async remove(key) {
      await backend.call('removeMedia', { key });
      await getCache().removePhoto(key);
    },
    clearCache: () => getCache().removeAll(),
  };
}
