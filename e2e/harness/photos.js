import sharp from 'sharp';

import { clickButton } from './controls.js';

/** Returns a JPEG for `choosePhotos`. Tests tell photos apart by their `width`. */
export async function createPhotoFile({ width = 80, height = 60, orientation, exif = {} } = {}) {
  const buffer = await sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .withMetadata({ orientation })
    .withExifMerge(exif)
    .jpeg()
    .toBuffer();
  return { name: `photo-${width}.jpg`, mimeType: 'image/jpeg', buffer };
}

export async function choosePhotos(page, files, buttonName = 'Choose from library') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, buttonName),
  ]);
  await chooser.setFiles(files);
}

/** Resolves to the pixel widths of the loaded photos in the locator `scope`, in order. */
export function listPhotoWidths(scope) {
  return scope
    .locator('img[src^="blob:"]')
    .evaluateAll((images) => images.map((image) => image.naturalWidth));
}
