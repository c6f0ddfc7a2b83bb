import { assertCondition, ReasonError } from '@roamfold/domain/errors';
import { MAX_PHOTO_BYTE_COUNT, PHOTO_EDGE_LENGTHS } from '@roamfold/domain/media';
import { parseExifTags } from './parseExifTags';
import { encodeJpegs, readExifTags } from './photoSource';

const JPEG_QUALITY = 0.86;
const PHOTO_TYPE_PATTERN = /^image\/(?!svg)/;

export { chooseAssets } from './photoSource';

/** Resolves to `{ full, thumbnail, takenAt, position }`, or rejects with the file's problem. */
export async function preparePhoto(asset) {
  const { mimeType, fileSize = 0 } = asset;
  assertCondition(
    !mimeType || PHOTO_TYPE_PATTERN.test(mimeType),
    'not-a-photo',
    `mimeType ${mimeType} is not a photo`,
  );
  assertCondition(
    fileSize <= MAX_PHOTO_BYTE_COUNT,
    'photo-too-large',
    `fileSize must be <= ${MAX_PHOTO_BYTE_COUNT}, got ${fileSize}`,
  );
  const edgeLengths = [PHOTO_EDGE_LENGTHS.full, PHOTO_EDGE_LENGTHS.thumbnail];
  const [full, thumbnail] = await encodeJpegs(asset, edgeLengths, JPEG_QUALITY).catch((error) => {
    const reason = mimeType ? 'photo-corrupt' : 'not-a-photo';
    throw new ReasonError(reason, `the image cannot be decoded: ${error.message}`);
  });
  return { full, thumbnail, ...parseExifTags(await readExifTags(asset).catch(() => null)) };
}
