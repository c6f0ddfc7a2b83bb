export { findExactPlace, findPlaces } from './findPlaces.js';
export { formatPlaceContext } from './formatPlaceContext.js';
export { loadPlaceIndex } from './loadPlaceIndex.js';
export { findNearestPlace, findPlacesInBounds } from './spatialSearch.js';
