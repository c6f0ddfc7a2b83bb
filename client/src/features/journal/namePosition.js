import { convertPositionToPlace } from '@roamfold/domain/journalViews';
import { findNearestPlace, loadPlaceIndex } from '@roamfold/domain/places';

/** Resolves to a place for `position`. A browser without the place data keeps the coordinates. */
export async function namePosition(position) {
  const placeIndex = await loadPlaceIndex().catch(() => null);
  return convertPositionToPlace(position, placeIndex && findNearestPlace(placeIndex, position));
}
