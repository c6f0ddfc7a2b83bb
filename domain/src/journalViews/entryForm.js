import { z } from 'zod/v3';
import { findLegOnDate } from '../bookings/index.js';
import { EMPTY_ENTRY_MESSAGE, journalEntrySchema } from '../journal/index.js';
import { getLocalDateTime, getTripStatus, parseTimeOfDay } from '../time/index.js';
import { getCurrentDate } from '../today/index.js';
import { calendarDateSchema } from '../validation/index.js';

const EVENING_TIME = '20:00';
/** Three decimals are about 100 m: enough for a pin, without marking a front door. */
const COORDINATE_DECIMAL_COUNT = 3;
const MAX_TOWN_DISTANCE_KM = 12;

export const entryFormSchema = journalEntrySchema
  .pick({ text: true, photoKeys: true, visibility: true })
  .extend({
    date: calendarDateSchema,
    time: z
      .string()
      .refine(parseTimeOfDay, 'Enter a time such as 9:30 or 2 pm.')
      .transform(parseTimeOfDay),
    place: z.object({ name: z.string() }).passthrough().nullable(),
  })
  .refine(({ text, photoKeys }) => text || photoKeys.length > 0, {
    path: ['text'],
    message: EMPTY_ENTRY_MESSAGE,
  });

function convertToPlace({ placeName, lat, lng, countryCode = null, timezone = null }) {
  return placeName ? { name: placeName, lat, lng, countryCode, timezone } : null;
}

function getProposedDateTime(trip, now, deviceTimezone) {
  const status = getTripStatus(trip, now);
  if (status === 'past') return `${trip.endDate}T${EVENING_TIME}`;
  const { timezone } = findLegOnDate(trip, getCurrentDate(trip, now));
  return getLocalDateTime(now, status === 'ongoing' ? timezone : deviceTimezone);
}

/** Returns the form values of a new entry, which may start from the itinerary `item` of `day`. */
export function createEntryValues({ trip, now, deviceTimezone, visibility, day, item }) {
  const [date, time] = getProposedDateTime(trip, now, deviceTimezone).split('T');
  return {
    text: item ? `${item.title}\n` : '',
    photoKeys: [],
    date: day?.date ?? date,
    time: item?.time ?? time,
    place: item ? convertToPlace(item) : null,
    visibility: visibility ?? (trip.type === 'solo' ? 'publishable' : 'members'),
  };
}

export function convertEntryToValues({ text, photoKeys, takenAt, visibility, ...entry }) {
  const [date, time] = takenAt.split('T');
  return { text, photoKeys, date, time, place: convertToPlace(entry), visibility };
}

/** The zone is the place's, else the one that `baseEntry` had, else that of the date's leg. */
export function convertValuesToEntry({ date, time, place, ...fields }, { trip, baseEntry }) {
  return {
    ...fields,
    placeName: place?.name ?? null,
    lat: place?.lat ?? null,
    lng: place?.lng ?? null,
    countryCode: place?.countryCode ?? null,
    takenAt: `${date}T${time}`,
    timezone: place?.timezone ?? baseEntry?.timezone ?? findLegOnDate(trip, date).timezone,
  };
}

/** Names `position` after `town`, a result of `findNearestPlace`, or by its coordinates. */
export function convertPositionToPlace(position, town) {
  const [lat, lng] = [position.lat, position.lng].map((degrees) =>
    Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT)),
  );
  if (!town) return { name: `${lat}, ${lng}`, lat, lng, countryCode: null, timezone: null };
  const name = town.distanceKm > MAX_TOWN_DISTANCE_KM ? `Near ${town.name}` : town.name;
  return { name, lat, lng, countryCode: town.countryCode, timezone: town.timezone };
}
