import { PHOTO_EDGE_LENGTHS } from '@roamfold/domain/media';

const VARIANTS = Object.keys(PHOTO_EDGE_LENGTHS);
/** Trimming frees more than it must, so that it does not run again at the next write. */
const TRIMMED_FRACTION = 0.8;

const getFileName = (key, variant) => `${key}.${variant}.jpg`;

/**
 * Photos by media key in a file `directory`. A photo is `{ key, full, thumbnail }` with base64
 * JPEGs. Beyond `maxByteCount`, the oldest files are deleted.
 */
export function createPhotoDirectory(directory, { maxByteCount } = {}) {
  /** Unknown until the first trim has listed the files. */
  let usedByteCount = Infinity;

  async function trimFiles() {
    usedByteCount = 0;
    const files = (await directory.listFiles()).sort((a, b) => b.savedAt - a.savedAt);
    let listedByteCount = 0;
    for (const { name, byteCount } of files) {
      listedByteCount += byteCount;
      if (listedByteCount > maxByteCount * TRIMMED_FRACTION) await directory.removeFile(name);
      else usedByteCount += byteCount;
    }
  }

  return {
    async writePhoto({ key, ...variants }) {
      for (const [variant, base64] of Object.entries(variants)) {
        await directory.writeFile(getFileName(key, variant), base64);
        usedByteCount += (base64.length * 3) / 4;
      }
      if (maxByteCount && usedByteCount > maxByteCount) await trimFiles();
    },
    async readPhoto(key) {
      const full = await directory.readBase64(getFileName(key, 'full'));
      const thumbnail = await directory.readBase64(getFileName(key, 'thumbnail'));
      return full && thumbnail ? { key, full, thumbnail } : null;
    },
    getUri: (key, variant) => directory.getUri(getFileName(key, variant)),
    listPhotos: async () =>
      (await directory.listFiles()).map(({ name, savedAt }) => ({
        key: name.split('.')[0],
        savedAt,
      })),
    removePhoto: (key) =>
      Promise.all(VARIANTS.map((variant) => directory.removeFile(getFileName(key, variant)))),
    removeAll: directory.removeAll,
  };
}
