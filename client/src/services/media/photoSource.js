import { assertCondition } from '@roamfold/domain/errors';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

/** Resolves to the chosen `{ fileName, fileSize, mimeType }` assets; none when cancelled. */
export async function chooseAssets({ source, maxCount }) {
  const options = { mediaTypes: ['images'], exif: true };
  if (source === 'camera') {
    const { granted } = await requestCameraPermissionsAsync();
    assertCondition(granted, 'camera-denied', 'camera permission was not granted');
    return (await launchCameraAsync(options)).assets ?? [];
  }
  const { assets } = await launchImageLibraryAsync({
    ...options,
    allowsMultipleSelection: maxCount > 1,
    orderedSelection: true,
    selectionLimit: maxCount,
  });
  return assets ?? [];
}

export async function readExifTags(asset) {
  return asset.exif;
}

/** Resolves to one upright base64 JPEG without metadata per entry of `edgeLengths`. */
export async function encodeJpegs(asset, edgeLengths, quality) {
  const image = await ImageManipulator.manipulate(asset.uri).renderAsync();
  const longEdge = image.width >= image.height ? 'width' : 'height';
  const jpegs = [];
  for (const edgeLength of edgeLengths) {
    const resizedImage = await ImageManipulator.manipulate(image)
      .resize({ [longEdge]: Math.min(edgeLength, image[longEdge]) })
      .renderAsync();
    const options = { format: SaveFormat.JPEG, compress: quality, base64: true };
    jpegs.push((await resizedImage.saveAsync(options)).base64);
    resizedImage.release();
  }
  image.release();
  return jpegs;
}
