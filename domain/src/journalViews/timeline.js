import { getDayDifference } from '../time/index.js';

function compareNewestFirst({ entry: first }, { entry: second }) {
  if (first.takenAt === second.takenAt) return second.createdAt - first.createdAt;
  return first.takenAt < second.takenAt ? 1 : -1;
}

/**
 * Merges separately paged lists into `{ tripId, entry }` rows, newest first. A source is
 * `{ tripId, entries, boundary }`, where a non-null `boundary` is the `takenAt` at which its loaded
 * part ends. Rows older than the `boundary` of `nextSource` may still have gaps between them.
 */
export function mergeJournalPages(sources) {
  const rows = sources
    .flatMap(({ tripId, entries }) => entries.map((entry) => ({ tripId, entry })))
    .sort(compareNewestFirst);
  const [nextSource = null] = sources
    .filter(({ boundary }) => boundary)
    .sort((first, second) => (first.boundary < second.boundary ? 1 : -1));
  return { rows, nextSource };
}

/** Groups sorted `rows` as `{ date, dayNumber, rows }`. Outside the trip, `dayNumber` is null. */
export function groupEntriesByDate(rows, { startDate, endDate }) {
  const groups = [];
  for (const row of rows) {
    const date = row.entry.takenAt.slice(0, 10);
    if (groups.at(-1)?.date !== date) {
      const isTripDay = date >= startDate && date <= endDate;
      const dayNumber = isTripDay ? getDayDifference(startDate, date) + 1 : null;
      groups.push({ date, dayNumber, rows: [] });
    }
    groups.at(-1).rows.push(row);
  }
  return groups;
}

export function listEntryPhotos({ photoKeys, thumbhashes }) {
  return photoKeys.map((key) => ({ key, thumbhash: thumbhashes?.[key] }));
}
