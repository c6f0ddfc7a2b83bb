import { assertCondition } from '../errors/index.js';
import { listItineraryDays } from '../itinerary/index.js';
import { formatDateRange, formatMonth, getDayCount, getTripStatus } from '../time/index.js';
import { canPublishEntry, resolveHighlights } from './highlights.js';

// The `pickPublic` functions are the allowlist: a field that they do not name is never published.

export function pickPublicLeg(leg, redactText) {
  return {
    destinationName: redactText(leg.destinationName),
    countryCode: leg.countryCode ?? null,
    lat: leg.lat ?? null,
    lng: leg.lng ?? null,
  };
}

export function pickPublicItem(item, redactText) {
  return {
    title: redactText(item.title),
    time: item.time ?? null,
    placeName: redactText(item.placeName),
    lat: item.lat ?? null,
    lng: item.lng ?? null,
    note: redactText(item.note),
  };
}

/** An entry's coordinates may be where its author sleeps, so only its place's name is public. */
function pickPublicEntry(entry, dayNumber, redactText) {
  return {
    type: 'entry',
    entryId: entry.id,
    authorId: entry.authorId,
    dayNumber,
    text: redactText(entry.text),
    placeName: redactText(entry.placeName),
    photos: entry.photoKeys.map((key) => ({ key })),
  };
}

/** `source` has the journey's `parts`, their `dayDocuments` by id, and `entries` with a `tripId`. */
export function buildStoryContent({ source, draft, authorId, now, redactText }) {
  const { parts, dayDocuments, entries } = source;
  const [{ id: tripId, ownerId, title, startDate }] = parts;
  assertCondition(ownerId === authorId, 'owner-only', `user ${authorId} does not own ${tripId}`);
  const { endDate } = parts.at(-1);
  const isPast = getTripStatus(parts.at(-1), now) === 'past';
  const getDayNumber = (date) =>
    date >= startDate && date <= endDate ? getDayCount(startDate, date) : null;

  const legs = parts.flatMap((part) => part.legs).map((leg) => pickPublicLeg(leg, redactText));
  const days = parts.flatMap((part, index) => listItineraryDays(part, dayDocuments[index]));
  const highlights = resolveHighlights(entries, draft.highlights, (entry) =>
    canPublishEntry(entry, authorId),
  );
  return {
    title: redactText(title),
    legs,
    dateLabel: isPast ? formatDateRange(startDate, endDate) : formatMonth(startDate),
    dayCount: getDayCount(startDate, endDate),
    // Entries precede days, so that a long journey's first chunk holds all that Post Detail opens on.
    sections: [
      { type: 'route', legs, itemCount: days.flatMap(({ items }) => items).length },
      ...highlights.map((entry) =>
        pickPublicEntry(entry, getDayNumber(entry.takenAt.slice(0, 10)), redactText),
      ),
      ...days
        .filter(({ items }) => items.length > 0)
        .map(({ date, leg, items }) => ({
          type: 'day',
          dayNumber: getDayCount(startDate, date),
          date: isPast ? date : null,
          destinationName: redactText(leg.destinationName),
          items: items.map((item) => pickPublicItem(item, redactText)),
        })),
    ],
  };
}

/** A tip shows one destination and at most one of its author's entries, and nothing of the plan. */
export function buildTipContent({ source: { parts, entries }, draft, authorId, redactText }) {
  const legs = parts.flatMap((part) => part.legs);
  const highlights = resolveHighlights(
    entries,
    draft.highlights,
    (entry) => entry.authorId === authorId && canPublishEntry(entry, authorId),
  );
  return {
    title: redactText(draft.title),
    legs: [pickPublicLeg(legs[draft.legIndex] ?? legs[0], redactText)],
    dateLabel: null,
    dayCount: null,
    sections: highlights.map((entry) => pickPublicEntry(entry, null, redactText)),
  };
}
