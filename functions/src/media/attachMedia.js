import { createHash } from 'node:crypto';
import { assertCondition } from '@roamfold/domain/errors';
import { assertAttachable, setMediaParent } from '@roamfold/domain/media';
import { readSnapshots } from '../platform/lookups.js';
import { groupByCommit, storeMedia } from './mediaStorage.js';

function getMediaSnapshots(firestore, keys) {
  return readSnapshots(
    firestore,
    [...new Set(keys)].map((key) => `media/${key}`),
  );
}

function describePhoto(key, { thumbhash, width, height }) {
  return { key, thumbhash, width, height };
}

/**
 * Adds writes to `writer` (a batch or transaction) that attach the uploads `keys` of `userId` to
 * `parentPath` and detach the other `previousKeys`. The writes have preconditions, so the caller
 * runs in `retryOnContention`. Resolves to `{ [key]: { key, thumbhash, width, height } }`.
 */
export async function attachMedia(
  { firestore, getNow },
  writer,
  { userId, parentPath, keys, previousKeys = [] },
) {
  const photos = {};
  for (const snapshot of await getMediaSnapshots(firestore, [...keys, ...previousKeys])) {
    const { id: key, ref, updateTime } = snapshot;
    const media = snapshot.data();
    const isKept = keys.includes(key);
    const isAttached = media?.parentPath === parentPath;
    if (isKept) {
      if (!isAttached) assertAttachable(media, { key, userId, parentPath });
      assertCondition(media?.thumbhash, 'photo-missing', `media ${key} is not uploaded`);
      photos[key] = describePhoto(key, media);
    }
    if (isKept === isAttached) continue;
    const fields = setMediaParent({}, isKept ? parentPath : null, getNow());
    writer.update(ref, fields, { lastUpdateTime: updateTime });
  }
  return photos;
}

/** Returns the key that `copyMedia` gives to the copy of `sourceKey` under `parentPath`. */
export function getCopyKey(parentPath, sourceKey) {
  const digest = createHash('sha256').update(`${parentPath}\n${sourceKey}`).digest('hex');
  return `copy-${digest.slice(0, 32)}`;
}

/**
 * Copies photos to new keys of `parentPath`, on the quota of `ownerId`. The caller has checked that
 * they may be shared. An existing copy costs one read, and a source with no bytes is left out.
 * Resolves to `{ [sourceKey]: { key, thumbhash, width, height } }`.
 */
export async function copyMedia(dependencies, { ownerId, parentPath, sourceKeys }) {
  const { firestore } = dependencies;
  const uniqueSourceKeys = [...new Set(sourceKeys)];
  const copyKeys = uniqueSourceKeys.map((sourceKey) => getCopyKey(parentPath, sourceKey));
  const copies = {};
  for (const [index, copy] of (await getMediaSnapshots(firestore, copyKeys)).entries()) {
    if (copy.exists) copies[uniqueSourceKeys[index]] = describePhoto(copy.id, copy.data());
  }

  async function prepareCopy(source) {
    const { docs } = await source.ref.collection('chunks').get();
    if (docs.length === 0) return null;
    copies[source.id] = describePhoto(getCopyKey(parentPath, source.id), source.data());
    const chunks = docs.map((chunk) => ({ id: chunk.id, ...chunk.data() }));
    return { ...setMediaParent(copies[source.id], parentPath), chunks };
  }

  const missingKeys = uniqueSourceKeys.filter((sourceKey) => !copies[sourceKey]);
  const sources = await getMediaSnapshots(firestore, missingKeys);
  for (const group of groupByCommit(sources.filter((source) => source.get('thumbhash')))) {
    const photos = await Promise.all(group.map(prepareCopy));
    await storeMedia(dependencies, ownerId, photos.filter(Boolean));
  }
  return copies;
}
