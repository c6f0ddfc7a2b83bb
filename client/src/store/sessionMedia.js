import { ReasonError } from '@roamfold/domain/errors';
import { createPhotoDirectory } from '../services/media/photoDirectory';
import { createUploadQueue } from '../sync/uploadQueue';

/** One user's photos: those that are only on this device, their upload queue, and the store. */
export function createSessionMedia(context, deviceValues) {
  const { mediaStore, openFileDirectory, userId } = context;
  const outbox = createPhotoDirectory(
    openFileDirectory(`photo-outbox-${userId}`, { isDurable: true }),
  );

  return {
    ...createUploadQueue(context, { deviceValues, outbox }),
    /** Keeps `{ key, full, thumbnail }` on the device, for a draft or until it is uploaded. */
    stagePhoto: ({ key, full, thumbnail }) =>
      outbox.writePhoto({ key, full, thumbnail }).catch((error) => {
        throw new ReasonError('photo-storage-failed', `${key} was not stored: ${error?.message}`);
      }),
    /** Uploads at once, for a parent that a server action attaches it to. */
    uploadPhoto: ({ key, full, thumbnail }) => mediaStore.put({ key, full, thumbnail }),
    getPhotoUri: async (key, options) =>
      (await outbox.getUri(key, options.variant)) ?? mediaStore.urlFor(key, options),
    eraseFiles: () => Promise.all([outbox.removeAll(), mediaStore.clearCache()]),
  };
}
