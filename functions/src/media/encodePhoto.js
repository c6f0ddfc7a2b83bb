import { assertCondition, ReasonError } from '@roamfold/domain/errors';
import { getChunkId, PHOTO_EDGE_LENGTHS } from '@roamfold/domain/media';
import { rgbaToThumbHash } from 'thumbhash';

/** sharp also decodes SVG and other formats, whatever the file claims to be. */
const ALLOWED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_INPUT_PIXEL_COUNT = 64_000_000;
const CHUNK_BYTE_COUNT = 900_000;
const THUMBHASH_EDGE_LENGTH = 64;
const JPEG_QUALITIES = { full: 82, thumbnail: 72 };

const fitWithin = (image, edgeLength) =>
  image.resize(edgeLength, edgeLength, { fit: 'inside', withoutEnlargement: true });

function splitIntoChunks(variant, bytes) {
  const chunkCount = Math.ceil(bytes.length / CHUNK_BYTE_COUNT);
  return Array.from({ length: chunkCount }, (_, index) => ({
    id: getChunkId(variant, index),
    chunkCount,
    bytes: bytes.subarray(index * CHUNK_BYTE_COUNT, (index + 1) * CHUNK_BYTE_COUNT),
  }));
}

function throwCorruptPhoto(error) {
  throw new ReasonError('photo-corrupt', `the image cannot be decoded: ${error.message}`);
}

/** Returns upright JPEGs without metadata, as `{ width, height, thumbhash, chunks }`. */
export async function encodePhoto(bytes) {
  const { default: sharp } = await import('sharp');
  const metadata = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => ({}));
  assertCondition(
    ALLOWED_FORMATS.includes(metadata.format),
    'not-a-photo',
    `format must be one of ${ALLOWED_FORMATS}, got ${metadata.format}`,
  );
  assertCondition(
    metadata.width * metadata.height <= MAX_INPUT_PIXEL_COUNT,
    'photo-too-large',
    `pixel count must be <= ${MAX_INPUT_PIXEL_COUNT}`,
  );

  const encodeVariant = (input, variant) =>
    fitWithin(sharp(input).autoOrient(), PHOTO_EDGE_LENGTHS[variant])
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITIES[variant] })
      .toBuffer({ resolveWithObject: true });
  const full = await encodeVariant(bytes, 'full').catch(throwCorruptPhoto);
  const thumbnail = await encodeVariant(full.data, 'thumbnail');
  const pixels = await fitWithin(sharp(thumbnail.data), THUMBHASH_EDGE_LENGTH)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const thumbhash = rgbaToThumbHash(pixels.info.width, pixels.info.height, pixels.data);

  return {
    width: full.info.width,
    height: full.info.height,
    thumbhash: Buffer.from(thumbhash).toString('base64'),
    chunks: [
      ...splitIntoChunks('full', full.data),
      ...splitIntoChunks('thumbnail', thumbnail.data),
    ],
  };
}
