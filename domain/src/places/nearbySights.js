import { readPlace } from './records.js';
import { joinSearchWords, splitSearchWords } from './searchKeys.js';
import { listNearbyRows } from './spatialSearch.js';

const SIGHT_RADIUS_KM = 40;
const MIN_KEY_LENGTH = 4;

/** Each keystroke searches around the same position, so its sights are read once. */
let cache = null;

function listNearbySights(placeIndex, { lat, lng }) {
  if (cache?.placeIndex !== placeIndex || cache.lat !== lat || cache.lng !== lng) {
    const rows = listNearbyRows(placeIndex, ['landmark', 'nature'], { lat, lng }, SIGHT_RADIUS_KM);
    const sights = rows.map(({ rowIndex }) => {
      const { name } = readPlace(placeIndex, rowIndex);
      // An elided article is a word of its own, so that "Orsay" matches Musée d'Orsay.
      const words = splitSearchWords(name.replace(/\b([dl])['’]/gi, '$1 ')).slice(1);
      return { rowIndex, keys: words.map((_, index) => joinSearchWords(words.slice(index))) };
    });
    cache = { placeIndex, lat, lng, sights };
  }
  return cache.sights;
}

/**
 * Returns the row indexes of the sights around `position` whose name has `words` after its first
 * word, such as Livraria Lello for "Lello". The key lists match only the start of a name.
 */
export function findNearbySightRows(placeIndex, words, position) {
  const queryKey = joinSearchWords(words);
  if (queryKey.length < MIN_KEY_LENGTH) return [];
  return listNearbySights(placeIndex, position)
    .filter(({ keys }) => keys.some((key) => key.startsWith(queryKey)))
    .map(({ rowIndex }) => rowIndex);
}
