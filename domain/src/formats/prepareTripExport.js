import { sortBookings } from '../bookings/index.js';
import { listItineraryDays } from '../itinerary/index.js';
import { createRedactor } from '../publishing/index.js';

const TEXT_FIELD_NAMES = ['title', 'note', 'text', 'placeName', 'endPlaceName', 'carrierOrVenue'];

/** Codes also go from free text, and a link that holds one goes whole. */
function createCodeRemover(bookings) {
  const redactText = createRedactor(bookings);
  return function removeCodes(record) {
    const texts = TEXT_FIELD_NAMES.filter((name) => record[name]).map((name) => [
      name,
      redactText(record[name]),
    ]);
    const url = record.url && redactText(record.url) === record.url ? record.url : null;
    return { ...record, ...Object.fromEntries(texts), url, confirmationCode: null };
  };
}

/**
 * Returns `{ title, legs, days, bookings, entries, expenses }`, which every export format takes.
 *
 * @param parts `{ trip, days, bookings, expenses }` for each part of a journey, as lists of documents.
 */
export function prepareTripExport(parts, entries, { shouldIncludeCodes }) {
  const listRecords = (getRecords) =>
    parts.flatMap((part) =>
      getRecords(part).map((record) => ({ ...record, tripId: part.trip.id })),
    );
  const bookings = sortBookings(listRecords((part) => part.bookings));
  const prepareRecord = shouldIncludeCodes ? (record) => record : createCodeRemover(bookings);
  const days = listRecords(({ trip, days: documents }) =>
    listItineraryDays(trip, Object.fromEntries(documents.map((day) => [day.id, day]))),
  );
  return {
    title: prepareRecord(parts[0].trip).title,
    legs: parts.flatMap(({ trip }) => trip.legs),
    days: days.map((day) => ({ ...day, items: day.items.map(prepareRecord) })),
    bookings: bookings.map(prepareRecord),
    entries: entries
      .map(prepareRecord)
      .sort((first, second) => first.takenAt.localeCompare(second.takenAt)),
    expenses: listRecords((part) => part.expenses).map(prepareRecord),
  };
}
