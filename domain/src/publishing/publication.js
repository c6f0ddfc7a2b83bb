import { assertCondition } from '../errors/index.js';
import { listDestinationKeys } from '../social/index.js';
import { hashText } from '../text/index.js';
import { listRedactions } from './listRedactions.js';
import { MAX_POST_PHOTO_COUNT } from './postSchemas.js';
import { createRedactor } from './redaction.js';

const MAX_CARD_PLACE_COUNT = 24;
const FNV_OFFSET_BASIS = 0x811c9dc5;

/** Thins a long route evenly, keeping its ends, so that the post document stays small. */
function sampleLegs(legs) {
  const step = Math.ceil(legs.length / MAX_CARD_PLACE_COUNT);
  return legs.filter((_, index) => index % step === 0 || index === legs.length - 1);
}

export function listPublicationPhotoKeys({ card, sections }) {
  const photos = [card.cover, ...sections.flatMap((section) => section.photos ?? [])];
  return [...new Set(photos.flatMap((photo) => photo?.key ?? []))];
}

/**
 * Returns all that a post makes public, for the preview and for the server: `card`, the fields of
 * the post document, and the snapshot's `sections`. Photos have their source keys.
 *
 * @param buildContent The post kind's builder, such as `buildStoryContent`.
 * @param context.source What the builder reads, and the `bookings` whose codes are removed.
 */
export function buildPublication(buildContent, { source, draft, authorId, now }) {
  const redactText = createRedactor(source.bookings);
  const { sections, legs, ...fields } = buildContent({ source, draft, authorId, now, redactText });
  const card = {
    ...fields,
    audience: draft.audience,
    caption: redactText(draft.caption) ?? '',
    cover: draft.coverKey && { key: draft.coverKey },
    places: sampleLegs(legs),
    destinationKeys: listDestinationKeys(legs),
  };
  const photoCount = listPublicationPhotoKeys({ card, sections }).length;
  assertCondition(
    photoCount <= MAX_POST_PHOTO_COUNT,
    'post-photo-limit',
    `photoCount must be <= ${MAX_POST_PHOTO_COUNT}, got ${photoCount}`,
    { maxCount: MAX_POST_PHOTO_COUNT },
  );
  return { card, sections };
}

/** Returns the codes that `buildPublication` removes, given the same arguments. */
export function listPublicationRedactions(buildContent, { source, ...context }) {
  const unredactedContext = { ...context, source: { ...source, bookings: [] } };
  return listRedactions(buildPublication(buildContent, unredactedContext), source.bookings);
}

/** A checksum (FNV-1a and length) with which the server confirms that it built what was previewed. */
export function getPublicationDigest(publication) {
  const json = JSON.stringify(publication);
  return `${json.length}-${hashText(json, FNV_OFFSET_BASIS).toString(16)}`;
}
