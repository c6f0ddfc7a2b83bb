import { assertCondition } from '../errors/index.js';
import { defineCollection, DOCUMENT_FORMAT_VERSION } from '../records/index.js';

export const mediaCollection = defineCollection('media', {
  getPath: () => 'media',
  isListened: false,
});

/** A key names its uploader, so nobody can claim it between its attachment and its upload. */
export function createMediaKey(userId, uniqueId) {
  return `${userId}_${uniqueId}`;
}

export function isOwnMediaKey(key, userId) {
  return key.startsWith(`${userId}_`) && key.lastIndexOf('_') === userId.length;
}

/** The id of a document in `media/{key}/chunks`. */
export function getChunkId(variant, chunkIndex) {
  return `${variant}-${chunkIndex}`;
}

/** `thumbhash` stays null until the bytes have arrived. */
export function createMediaDocument(ownerId, now) {
  return {
    formatVersion: DOCUMENT_FORMAT_VERSION,
    ownerId,
    parentPath: null,
    unreferencedAt: now,
    thumbhash: null,
    byteCount: 0,
    chunkIds: [],
  };
}

export function setMediaParent(media, parentPath, now) {
  return { ...media, parentPath, unreferencedAt: parentPath ? null : now };
}

/** Only the uploader attaches a key, and a key has one parent. `media` may be null. */
export function assertAttachable(media, { key, userId, parentPath }) {
  assertCondition(
    isOwnMediaKey(key, userId),
    'photo-not-owned',
    `media ${key} was not uploaded by user ${userId}`,
  );
  assertCondition(
    (media?.parentPath ?? parentPath) === parentPath,
    'photo-in-use',
    `media ${key} already has another parent`,
  );
}

/**
 * Within a mutation, gives `keys` the audience of `parentPath` and detaches the `previousKeys` that
 * it no longer has. Returns the thumbhashes, by key, of added photos that are already uploaded.
 */
export function updateMediaParents(transaction, { parentPath, previousKeys, keys }) {
  const { documents, userId, now } = transaction;
  const thumbhashes = {};
  for (const key of previousKeys.filter((previousKey) => !keys.includes(previousKey))) {
    const media = documents.get('media', key);
    if (media?.parentPath === parentPath) {
      documents.set('media', key, setMediaParent(media, null, now));
    }
  }
  for (const key of keys.filter((nextKey) => !previousKeys.includes(nextKey))) {
    const media = documents.get('media', key) ?? createMediaDocument(userId, now);
    assertAttachable(media, { key, userId, parentPath });
    documents.set('media', key, setMediaParent(media, parentPath, now));
    if (media.thumbhash) thumbhashes[key] = media.thumbhash;
  }
  return thumbhashes;
}
