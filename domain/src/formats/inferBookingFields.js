const KINDS_BY_PATTERN = [
  [/\b(flight|flug|vuelo|voo|volo)\b|✈/i, { kind: 'flight' }],
  [/^(breakfast|brunch|lunch|dinner|drinks)\b/i, { kind: 'reservation' }],
  [
    /\b(hotel|hostel|airbnb|apartment|guesthouse|accommodation|lodging|stay at)\b/i,
    { kind: 'lodging' },
  ],
  [
    /\b(train|zug|eurostar|amtrak|(ice|tgv|ave) ?\d+)\b|\bHbf\b/i,
    { kind: 'reservation', transportMode: 'train' },
  ],
  [/\b(bus|flixbus|coach)\b/i, { kind: 'reservation', transportMode: 'bus' }],
  [/\bferry\b/i, { kind: 'reservation', transportMode: 'ferry' }],
];
const AIRPORTS_PATTERN = /\b([A-Z]{3})\)? ?(?:to|->|[-–—→>/✈]) ?(?:[^()]{1,40}\()?([A-Z]{3})\b/;
const FLIGHT_NUMBER_PATTERN = /\b(?:[A-Z][A-Z\d]|\d[A-Z]) ?\d{1,4}\b/;
const CODE_PATTERN =
  /\b(?:(?:booking|confirmation|reservation) (?:reference|ref\.?|code|number|no\.?|id)|confirmation|PNR|record locator|Buchungs(?:code|nummer)|Auftragsnummer)( ?[:#]{1,2}| is:?)?\s{0,3}\b(\d{3,4}(?: \d{3,4}\b){1,3}|[a-z\d][a-z\d.-]{2,38}[a-z\d])/gi;
/** Google Calendar names only the departure airport, as in "London LHR". */
const LOCATION_AIRPORT_PATTERN = /\b([A-Z]{3})\)?$/;

/** Without a colon after its label, a code is told from a word by its lack of lower case. */
function findConfirmationCode(text) {
  const isCode = ([, separator = '', code]) => /[:#]/.test(separator) || !/[a-z]/.test(code);
  return [...text.matchAll(CODE_PATTERN)].find(isCode)?.[2];
}

/** Guesses a booking's kind, code, flight number and airports from an event's text. */
export function inferBookingFields(event, findAirport) {
  const [title, description, location] = [event.title, event.description, event.location].map(
    (text) => text.normalize('NFKC'),
  );
  const [, titleStartCode, endCode] = AIRPORTS_PATTERN.exec(title) ?? [];
  const [, kindFields] = KINDS_BY_PATTERN.find(([pattern]) => pattern.test(title)) ?? [];
  const fields = {
    kind: endCode && FLIGHT_NUMBER_PATTERN.test(title) ? 'flight' : 'reservation',
    ...kindFields,
    confirmationCode: findConfirmationCode(`${title}\n${description}`),
  };
  if (fields.kind !== 'flight') return fields;

  const labelledNumber = /flight(?: number)?:?(.{1,10})/i.exec(description)?.[1];
  const [, locationCode] = LOCATION_AIRPORT_PATTERN.exec(location) ?? [];
  const startCode = titleStartCode ?? (locationCode && findAirport?.(locationCode) && locationCode);
  const [start, end] = [startCode, endCode].map(
    (code) => code && { name: code, ...findAirport?.(code) },
  );
  return {
    ...fields,
    serviceNumber: FLIGHT_NUMBER_PATTERN.exec(`${title} ${labelledNumber}`)?.[0].replace(' ', ''),
    ...(start && {
      placeName: start.name,
      lat: start.lat,
      lng: start.lng,
      iataCode: startCode,
      startTimezone: start.timezone,
    }),
    ...(end && {
      endPlaceName: end.name,
      endLat: end.lat,
      endLng: end.lng,
      endIataCode: endCode,
      endTimezone: end.timezone,
    }),
  };
}
