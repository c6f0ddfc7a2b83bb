import coarse from '@roamfold/domain/generated/coarseOutlines.txt';
import fine from '@roamfold/domain/generated/fineOutlines.txt';
import medium from '@roamfold/domain/generated/mediumOutlines.txt';
import { parseOutlines } from '@roamfold/domain/outlines';
import { Asset } from 'expo-asset';
import { readFileText } from './files';

const OUTLINE_ASSETS = { coarse, medium, fine };

/**
 * Loads the rings of the countries' outlines. They are bundled assets, which keeps them out of a
 * phone's bytecode.
 *
 * @param {'coarse' | 'medium' | 'fine'} resolution Natural Earth's 1:110m, 1:50m or 1:10m scale.
 */
export async function loadOutlines(resolution) {
  const [{ localUri }] = await Asset.loadAsync(OUTLINE_ASSETS[resolution]);
  return parseOutlines(await readFileText(localUri));
}
