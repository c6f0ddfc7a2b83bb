import { useState } from 'react';
import { showNotice } from '../../../components/Notice';
import { useSession } from '../../../store/SessionProvider';
import { pickPhotos } from '../pickPhotos';

function useSinglePhoto(storePhoto) {
  const { userId } = useSession();
  const [isBusy, setIsBusy] = useState(false);

  async function pickPhoto(source = 'library') {
    let key = null;
    const { problems } = await pickPhotos({
      source,
      userId,
      maxCount: 1,
      onChosen: () => setIsBusy(true),
      async onPhoto(photo) {
        await storePhoto(photo);
        key = photo.key;
      },
    });
    setIsBusy(false);
    if (problems.length > 0) showNotice({ message: problems[0], tone: 'danger' });
    return key;
  }

  return { pickPhoto, isBusy };
}

/**
 * Returns `{ pickPhoto, isBusy }`. `pickPhoto("library" | "camera")` uploads one photo and resolves
 * to its key, or to null after a cancellation or a failure, which it shows. It needs a connection.
 */
export function usePhotoUpload() {
  return useSinglePhoto(useSession().media.uploadPhoto);
}

/** Like `usePhotoUpload`, but the photo stays on the device until `media.enqueueUploads`. */
export function useStagedPhoto() {
  return useSinglePhoto(useSession().media.stagePhoto);
}
