import { assertCondition } from '../errors/index.js';
import { MAX_HIGHLIGHT_COUNT, MAX_POST_PHOTO_COUNT } from './postSchemas.js';

/** A member publishes their own shared entries, and others' only with their permission. */
export function canPublishEntry({ visibility, authorId }, publisherId) {
  return visibility === 'publishable' || (visibility === 'members' && authorId === publisherId);
}

export function sortEntries(entries) {
  const getSortKey = ({ takenAt, id }) => `${takenAt} ${id}`;
  return [...entries].sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

/** Returns the `entries` that `locators` name, oldest first, or throws if one may not be public. */
export function resolveHighlights(entries, locators, isAllowed) {
  const highlights = locators.map(({ tripId, id }) => {
    const entry = entries.find((other) => other.tripId === tripId && other.id === id);
    assertCondition(
      entry && isAllowed(entry),
      'entry-not-publishable',
      `journal entry ${id} is missing or may not be published`,
    );
    return entry;
  });
  return sortEntries([...new Set(highlights)]);
}

/**
 * Proposes the entries marked as publishable that fit in a post. A publisher who has marked none of
 * their own is also proposed their shared ones.
 */
export function listDefaultHighlights(entries, publisherId) {
  const isMarked = ({ visibility }) => visibility === 'publishable';
  const hasMarkedOwn = entries.some((entry) => entry.authorId === publisherId && isMarked(entry));
  let photoCount = 0;
  return sortEntries(entries)
    .filter((entry) => (hasMarkedOwn ? isMarked(entry) : canPublishEntry(entry, publisherId)))
    .slice(0, MAX_HIGHLIGHT_COUNT)
    .filter(({ photoKeys }) => (photoCount += photoKeys.length) < MAX_POST_PHOTO_COUNT)
    .map(({ tripId, id }) => ({ tripId, id }));
}
