import { openFileDirectory } from '@roamfold/client/src/services/media/fileDirectory';
import { createPhotoDirectory } from '@roamfold/client/src/services/media/photoDirectory';
import { assertCondition } from '@roamfold/domain/errors';

/** A MediaStore that keeps files on the device, so other members do not see them. */
function createFakeMediaStore() {
  const photos = createPhotoDirectory(openFileDirectory('fake-media', { isDurable: true }));
  return {
    async put(photo) {
      await photos.writePhoto(photo);
      return photo.key;
    },
    async urlFor(key, { variant = 'full' } = {}) {
      const uri = await photos.getUri(key, variant);
      assertCondition(uri, 'photo-missing', `media ${key} is not on this device`);
      return uri;
    },
    remove: photos.removePhoto,
  };
}

/** Lets the dev panel choose between `realStore` and the fake, and make uploads fail. */
export function createSwitchableMediaStore(realStore) {
  const fakeStore = createFakeMediaStore();
  let settings = { isFake: false, shouldFailUploads: false };
  const getStore = () => (settings.isFake ? fakeStore : realStore);
  return {
    async put(photo, options) {
      assertCondition(!settings.shouldFailUploads, 'timeout', `injected failure of ${photo.key}`);
      return getStore().put(photo, options);
    },
    urlFor: (key, options) => getStore().urlFor(key, options),
    remove: (key) => getStore().remove(key),
    clearCache: realStore.clearCache,
    getSettings: () => settings,
    changeSettings: (changes) => (settings = { ...settings, ...changes }),
  };
}
