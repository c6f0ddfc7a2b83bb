import { MAX_PHOTO_MEGABYTE_COUNT, MEDIA_QUOTA_GIGABYTE_COUNT } from '@roamfold/domain/media';

export const mediaMessages = {
  'photo-too-large': `This photo is too large. A photo can be up to ${MAX_PHOTO_MEGABYTE_COUNT} MB.`,
  'photo-corrupt': 'This photo is damaged, or in a format that can’t be opened here.',
  'not-a-photo': 'This file isn’t a photo.',
  'photo-quota': `Your ${MEDIA_QUOTA_GIGABYTE_COUNT} GB of photo storage is full. Delete some photos, and try again in an hour.`,
  'photo-not-owned': 'You can only add your own photos.',
  'photo-in-use': 'This photo is already used somewhere else. Add it again.',
  'photo-missing': 'This photo hasn’t finished uploading.',
  'photo-storage-failed': 'There’s no room for this photo on your device.',
  'camera-denied': 'Roamfold can’t use the camera. Allow it in your device’s settings.',
};
