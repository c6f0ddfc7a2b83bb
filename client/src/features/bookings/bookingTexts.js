import {
  getBookingEnds,
  getBookingType,
  getDayOffset,
  getDurationMinutes,
  getLinkHost,
} from '@roamfold/domain/bookings';
import { formatCount, joinDetails } from '@roamfold/domain/text';
import {
  convertToInstant,
  formatDuration,
  formatLocalDateTime,
  formatTimezoneName,
  formatUtcOffset,
  getUtcOffsetMinutes,
} from '@roamfold/domain/time';

export const TYPE_TEXTS = {
  flight: {
    name: 'Flight',
    sectionTitle: 'Flights',
    description: 'Airports, times and flight number',
    icon: 'airplane-outline',
  },
  lodging: {
    name: 'Lodging',
    sectionTitle: 'Lodging',
    description: 'Hotel, rental, hostel or campsite',
    icon: 'bed-outline',
  },
  transport: {
    name: 'Train, bus or ferry',
    sectionTitle: 'Trains, buses and ferries',
    description: 'A ticket from one place to another',
    icon: 'train-outline',
  },
  reservation: {
    name: 'Reservation',
    sectionTitle: 'Reservations',
    description: 'Restaurant, tour, event or car',
    icon: 'ticket-outline',
  },
  map: {
    name: 'Map',
    sectionTitle: 'Maps',
    description: 'A place or a map link',
    icon: 'map-outline',
  },
  link: {
    name: 'Link',
    sectionTitle: 'Links',
    description: 'A page to keep at hand',
    icon: 'link-outline',
  },
};

export const TRANSPORT_MODE_OPTIONS = [
  { value: 'train', label: 'Train', icon: 'train-outline' },
  { value: 'bus', label: 'Bus', icon: 'bus-outline' },
  { value: 'ferry', label: 'Ferry', icon: 'boat-outline' },
];

/** Returns the `{ label, icon }` that say what `booking` is: "Flight", "Ferry". */
export function getBookingAppearance(booking) {
  const type = getBookingType(booking);
  if (type !== 'transport') return { label: TYPE_TEXTS[type].name, icon: TYPE_TEXTS[type].icon };
  return TRANSPORT_MODE_OPTIONS.find(({ value }) => value === booking.transportMode);
}

/** "+1 day" or "−1 day"; null when the booking ends on the date that it starts. */
export function formatDayOffset(booking) {
  const dayOffset = getDayOffset(booking);
  return dayOffset
    ? `${dayOffset < 0 ? '−' : '+'}${formatCount(Math.abs(dayOffset), 'day')}`
    : null;
}

export function formatBookingDuration(booking) {
  const durationMinutes = getDurationMinutes(booking);
  return durationMinutes > 0 ? formatDuration(durationMinutes) : null;
}

export function formatNightCount(booking) {
  const nightCount = getDayOffset(booking);
  return nightCount > 0 ? formatCount(nightCount, 'night') : null;
}

/** "Lisbon time (GMT+1)", with the offset in force at that end of a booking. */
export function formatEndTimezone({ date, time, timezone }) {
  if (!date) return formatTimezoneName(timezone);
  const instant = convertToInstant(`${date}T${time ?? '12:00'}`, timezone);
  const offsetText = formatUtcOffset(getUtcOffsetMinutes(instant, timezone));
  return `${formatTimezoneName(timezone)} (${offsetText})`;
}

/** Describes what an entry of `getBookingEntriesByDate` means for its day, apart from its time. */
export function formatEntryDetails({ booking, role, nightNumber }) {
  const { start, end } = getBookingEnds(booking);
  switch (role) {
    case 'checkIn':
      return joinDetails('Check in', formatNightCount(booking));
    case 'night':
      return `Night ${nightNumber} of ${getDayOffset(booking)}`;
    case 'checkOut':
      return 'Check out';
    case 'departure':
      return joinDetails(
        booking.serviceNumber ?? getBookingAppearance(booking).label,
        end.time && `arrives ${end.time}`,
        formatDayOffset(booking),
      );
    case 'arrival':
      return joinDetails('Arrival', booking.serviceNumber);
    case 'end':
      return 'Ends';
    default:
      return joinDetails('Reserved', end.date === start.date && end.time && `until ${end.time}`);
  }
}

function formatReservationTime(booking) {
  if (!booking.startAt) return null;
  const { start, end } = getBookingEnds(booking);
  const endText =
    end.date === start.date ? end.time : end.date && formatLocalDateTime(booking.endAt);
  return [formatLocalDateTime(booking.startAt), endText].filter(Boolean).join(' – ');
}

/** The line under a booking's title. It repeats neither the title nor `BookingSchedule`. */
export function formatBookingSummary(booking) {
  const { carrierOrVenue, serviceNumber, placeName, title, url } = booking;
  const detailsByType = {
    flight: () => [carrierOrVenue, serviceNumber],
    transport: () => [carrierOrVenue, serviceNumber],
    lodging: () => [carrierOrVenue, placeName],
    reservation: () => [formatReservationTime(booking), carrierOrVenue ?? placeName],
    map: () => [placeName, url ? getLinkHost(url) : 'Opens in Maps'],
    link: () => [getLinkHost(url)],
  };
  const details = detailsByType[getBookingType(booking)]().filter((text) => text !== title);
  return joinDetails(...details) || getBookingAppearance(booking).label;
}
