import ICAL from 'ical.js';
import { getBookingEnds } from '../bookings/index.js';
import { hasPosition } from '../geo/index.js';
import { pickFields } from '../records/index.js';
import { addDaysToDate, convertToInstant, createDayConverter } from '../time/index.js';

/** Holds what iCalendar has no property for, so that a booking imports as it was. */
export const BOOKING_PROPERTY = 'x-roamfold-booking';
export const ITEM_PROPERTY = 'x-roamfold-item';

const ITEM_DURATION = 'PT1H';
const EXTRA_FIELD_NAMES = [
  'kind',
  'transportMode',
  'iataCode',
  'startTimezone',
  'endPlaceName',
  'endLat',
  'endLng',
  'endIataCode',
  'endTimezone',
  'carrierOrVenue',
  'serviceNumber',
  'confirmationCode',
];

const createInstantProperty = (name, instant) => [
  name,
  {},
  'date-time',
  `${instant.toISOString().slice(0, 19)}Z`,
];

function createTimeProperty(name, { date, time, timezone }) {
  return time
    ? createInstantProperty(name, convertToInstant(`${date}T${time}`, timezone))
    : [name, {}, 'date', date];
}

/** Returns a jCal component. The UID is stable, so a calendar updates an event that it has. */
function createEvent(tripId, record, extraProperties) {
  const properties = [
    ['uid', {}, 'text', `${tripId}.${record.id}@roamfold`],
    createInstantProperty('dtstamp', new Date(record.updatedAt)),
    ['summary', {}, 'text', record.title],
    record.placeName && ['location', {}, 'text', record.placeName],
    hasPosition(record) && ['geo', {}, 'float', [record.lat, record.lng]],
    record.note && ['description', {}, 'text', record.note.replace(/\r\n?/g, '\n')],
    ...extraProperties,
  ];
  return ['vevent', properties.filter(Boolean), []];
}

function createBookingEvent(booking) {
  const { start, end } = getBookingEnds(booking);
  const { tripId, confirmationCode, note, url } = booking;
  const isAllDay = !start.time || Boolean(end.date && !end.time);
  const details = {
    ...pickFields(booking, EXTRA_FIELD_NAMES),
    ...(isAllDay && { startTime: start.time, endTime: end.time }),
    ...(confirmationCode && { note }),
  };
  const description = [confirmationCode && `Confirmation code: ${confirmationCode}`, note]
    .filter(Boolean)
    .join('\n');
  return createEvent(tripId, { ...booking, note: description }, [
    createTimeProperty('dtstart', isAllDay ? { date: start.date } : start),
    end.date && createTimeProperty('dtend', isAllDay ? { date: addDaysToDate(end.date, 1) } : end),
    url && ['url', {}, 'uri', url],
    [BOOKING_PROPERTY, {}, 'unknown', encodeURIComponent(JSON.stringify(details))],
  ]);
}

function createItemEvents({ tripId, date, leg: { timezone }, items }) {
  const convertTime = createDayConverter(date, timezone);
  return items.map((item) =>
    createEvent(tripId, item, [
      item.time
        ? createInstantProperty('dtstart', convertTime(item.time))
        : createTimeProperty('dtstart', { date }),
      item.time && ['duration', {}, 'duration', ITEM_DURATION],
      [ITEM_PROPERTY, {}, 'unknown', '1'],
    ]),
  );
}

/** Times are in UTC, which needs no zone definitions. A booking with no date has no event. */
export function createCalendar({ days, bookings }) {
  // Day by day, so that the garbage collector never has to copy every event's components.
  const formatEvents = (events) => events.map((event) => ICAL.stringify(event)).join('');
  return [
    'BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Roamfold//Trip export//EN\r\n',
    formatEvents(bookings.filter(({ startAt }) => startAt).map(createBookingEvent)),
    ...days.map((day) => formatEvents(createItemEvents(day))),
    'END:VCALENDAR\r\n',
  ].join('');
}
