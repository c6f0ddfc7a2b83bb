import { parse } from 'exifr/dist/lite.umd.js';
import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync } from 'expo-image-picker';
import { readBlobAsBase64 } from './readBlobAsBase64';

/** The image picker's web version rejects a whole selection when one file is not an image. */
export async function chooseAssets({ source, maxCount }) {
  const { assets } = await (source === 'camera'
    ? launchCameraAsync({ mediaTypes: ['images'] })
    : getDocumentAsync({ type: 'image/*', multiple: maxCount > 1, base64: false }));
  return (assets ?? []).map(({ file }) => ({
    file,
    fileName: file.name,
    fileSize: file.size,
    mimeType: file.type,
  }));
}

export async function readExifTags({ file }) {
  return parse(await file.arrayBuffer(), { reviveValues: false });
}

/** The image manipulator's web version resamples in JavaScript, which blocks for seconds. */
export async function encodeJpegs({ file }, edgeLengths, quality) {
  const bitmap = await createImageBitmap(file);
  const jpegs = [];
  for (const edgeLength of edgeLengths) {
    const scale = Math.min(1, edgeLength / Math.max(bitmap.width, bitmap.height));
    const scaleLength = (length) => Math.max(1, Math.round(length * scale));
    const canvas = new OffscreenCanvas(scaleLength(bitmap.width), scaleLength(bitmap.height));
    const context = canvas.getContext('2d');
    Object.assign(context, { fillStyle: 'white', imageSmoothingQuality: 'high' });
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    jpegs.push(await readBlobAsBase64(await canvas.convertToBlob({ type: 'image/jpeg', quality })));
  }
  bitmap.close();
  return jpegs;
}
