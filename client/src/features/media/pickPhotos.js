import { createMediaKey } from '@roamfold/domain/media';
import { getErrorMessage } from '../../services/errorMessages';
import { createId } from '../../services/ids';

/** The picker and its decoders stay out of the launch download. */
export const loadPhotoPicker = () => import('../../services/media/photoPicker');

/**
 * Lets the user choose photos from `source` ("camera" or "library"), and awaits
 * `onPhoto({ key, full, thumbnail, takenAt, position })` for each usable one, up to `maxCount`.
 * One file's problem does not affect the others.
 *
 * @param [options.onChosen] Receives the number of photos that are about to be prepared.
 * @returns {Promise<{problems: string[], excessCount: number}>} `problems` are texts for the user.
 */
export async function pickPhotos({ source, maxCount, userId, onChosen, onPhoto }) {
  const outcome = { problems: [], excessCount: 0 };
  let acceptedCount = 0;

  async function acceptAsset(asset, preparePhoto) {
    try {
      await onPhoto({ ...(await preparePhoto(asset)), key: createMediaKey(userId, createId()) });
      acceptedCount += 1;
    } catch (error) {
      outcome.problems.push([asset.fileName, getErrorMessage(error)].filter(Boolean).join(': '));
    }
  }

  try {
    const { chooseAssets, preparePhoto } = await loadPhotoPicker();
    const assets = await chooseAssets({ source, maxCount });
    onChosen?.(Math.min(assets.length, maxCount));
    for (const asset of assets) {
      if (acceptedCount < maxCount) await acceptAsset(asset, preparePhoto);
      else outcome.excessCount += 1;
    }
  } catch (error) {
    outcome.problems.push(getErrorMessage(error));
  }
  return outcome;
}
