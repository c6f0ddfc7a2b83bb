import { parseRing } from './ringFormat.js';

const IMPORTERS = {
  coarse: () => import('../../generated/coarseOutlines.cjs'),
  medium: () => import('../../generated/mediumOutlines.cjs'),
  fine: () => import('../../generated/fineOutlines.cjs'),
};

const ringsByResolution = {};

/**
 * Loads the closed rings of every country's outline, each with its bounding box in the units of
 * `projectPosition`. A ring that crosses the antimeridian extends beyond [0, 1].
 *
 * @param {'coarse' | 'medium' | 'fine'} resolution Natural Earth's 1:110m, 1:50m or 1:10m scale.
 */
export async function loadOutlines(resolution) {
  const { default: outlineData } = await IMPORTERS[resolution]();
  ringsByResolution[resolution] ??= outlineData.rings.split('\n').map(parseRing);
  return ringsByResolution[resolution];
}
