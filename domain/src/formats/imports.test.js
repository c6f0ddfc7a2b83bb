import { getDurationMinutes } from '../bookings/index.js';
import { createTestTrip } from '../testing/index.js';
import { parseCalendarBookings, parsePackingList, planBookingImport } from './index.js';

const wrapLines = (name, lines) => [`BEGIN:${name}`, ...lines, `END:${name}`];
const parseEvents = (events, otherLines = [], lookups) =>
  parseCalendarBookings(
    `\ufeff${wrapLines('VCALENDAR', [...otherLines, ...events.flatMap((lines) => wrapLines('VEVENT', lines))]).join('\r\n')}`,
    'Europe/Lisbon',
    lookups,
  );

describe('calendar files', () => {
  test('a flight keeps a zone at each end, its number and its code', () => {
    const [flight] = parseEvents([
      [
        'SUMMARY:Flight A3 650 from ATH to FCO',
        'DESCRIPTION:Booking reference: QW12ER',
        'DTSTART;TZID=Europe/Athens:20270601T083500',
        'DTEND;TZID=Europe/Rome:20270601T093000',
      ],
    ]);
    expect(flight).toMatchObject({
      kind: 'flight',
      iataCode: 'ATH',
      endIataCode: 'FCO',
      serviceNumber: 'A3650',
      confirmationCode: 'QW12ER',
    });
    expect(getDurationMinutes(flight)).toBe(115);
  });

  test.each([
    [['DTSTART;VALUE=DATE:20270919', 'DTEND;VALUE=DATE:20270921'], '2027-09-19', '2027-09-20'],
    [
      ['SUMMARY:Hotel', 'DTSTART;VALUE=DATE:20270919', 'DTEND;VALUE=DATE:20270920'],
      '2027-09-19',
      '2027-09-20',
    ],
    [['DTSTART:20270610T130000+0200'], '2027-06-10T12:00', null],
    [['DTSTART:20270610T130000+02'], '2027-06-10T12:00', null],
    [['DTSTART:20270610T130000.000Z'], '2027-06-10T14:00', null],
    [['DTSTART:2027-06-10T13:00:00-03:30'], '2027-06-10T17:30', null],
    [['DTSTART:20270919'], '2027-09-19', null],
    [['DTSTART:20270610T130000Z', 'DURATION:PT90M'], '2027-06-10T14:00', '2027-06-10T15:30'],
    [['DTSTART:20270610T130000'], '2027-06-10T13:00', null],
    [['DTSTART;TZID=/vendor/1/Asia/Tokyo:20270610T130000'], '2027-06-10T13:00', null],
    [
      ['DTSTART;TZID=US/Pacific:20270610T130000', 'DTEND:20270610T210000Z'],
      '2027-06-10T13:00',
      '2027-06-10T14:00',
    ],
    [['DTSTART;TZID=Tokyo Standard Time:20270610T130000'], '2027-06-10T05:00', null],
  ])('%j starts at %s and ends at %s', (lines, startAt, endAt) => {
    const offsets = wrapLines('STANDARD', [
      'DTSTART:16010101T000000',
      'TZOFFSETFROM:+0900',
      'TZOFFSETTO:+0900',
    ]);
    const timezone = wrapLines('VTIMEZONE', ['TZID:Tokyo Standard Time', ...offsets]);
    expect(parseEvents([lines], timezone)).toMatchObject([{ startAt, endAt }]);
  });

  test.each([
    ['Booking ref: ABC123', 'ABC123'],
    ['Your confirmation number is ABC123.', 'ABC123'],
    ['Record Locator: ABCDEF', 'ABCDEF'],
    ['Confirmation #: 12345678', '12345678'],
    ['Confirmation number: 1234 567 890', '1234 567 890'],
    ['Booking\u00a0ref:\u00a0ABC123', 'ABC123'],
    ['Your confirmation is attached. PNR X7K2LM', 'X7K2LM'],
  ])('%j holds the code %s', (description, confirmationCode) => {
    const lines = ['DTSTART:20270610T100000', `DESCRIPTION:${description}`];
    expect(parseEvents([lines])).toMatchObject([{ confirmationCode }]);
  });

  test('spaces at the ends of lines hide no event', () => {
    const event = wrapLines('VEVENT', ['SUMMARY:Dinner', 'DTSTART:20270610T190000+0200']);
    const text = wrapLines('VCALENDAR', event).join('  \r\n');
    expect(parseCalendarBookings(text, 'UTC')).toMatchObject([
      { title: 'Dinner', startAt: '2027-06-10T17:00' },
    ]);
  });

  test('a time without a zone takes that of its departure airport, or else of its date', () => {
    const lookups = {
      findAirport: () => ({ name: 'Kennedy', timezone: 'America/New_York' }),
      findTimezoneOnDate: (date) => (date < '2027-06-10' ? 'Europe/Lisbon' : 'Asia/Tokyo'),
    };
    const events = [
      ['SUMMARY:Flight to Lisbon (TP 210)', 'LOCATION:New York JFK', 'DTSTART:20270601T220000Z'],
      ['DTSTART:20270610T190000'],
      ['DTSTART;TZID=Etc/UTC:20270610T100000'],
    ];
    expect(parseEvents(events, [], lookups)).toMatchObject([
      { startAt: '2027-06-01T18:00', iataCode: 'JFK' },
      { startAt: '2027-06-10T19:00', startTimezone: 'Asia/Tokyo' },
      { startAt: '2027-06-10T19:00', startTimezone: 'Asia/Tokyo' },
    ]);
  });

  test('an unreadable event is reported and spoils no other', () => {
    const bookings = parseEvents([
      ['SUMMARY:No date'],
      ['DTSTART:20270230T100000'],
      ['DTSTART;TZID=Mars:20270610T100000'],
      ['DTSTART:20270610T100000', 'STATUS:CANCELLED'],
      ['DTSTART:20270610T100000', 'RRULE:FREQ=DAILY'],
    ]);
    expect(bookings.map(({ problem, warning }) => problem ?? warning)).toEqual(
      [/no date/, /can’t be read/, /“Mars”/, /cancelled/, /repeats/].map((text) =>
        expect.stringMatching(text),
      ),
    );
  });

  test('importing twice adds nothing, and one undo removes the import', () => {
    const trip = createTestTrip();
    const parsedBookings = parseEvents(
      ['Fado', 'Boat'].map((title) => [`SUMMARY:${title}`, 'DTSTART:20270601T100000']),
    );
    const args = { bookings: planBookingImport([], parsedBookings) };
    const activityId = trip.runMutation('addBookings', args);
    trip.runMutation('addBookings', args, { userId: 'ben' });
    const bookings = trip.listDocuments('bookings');
    expect(bookings).toHaveLength(2);
    expect(planBookingImport(bookings, parsedBookings).filter(({ problem }) => !problem)).toEqual(
      [],
    );
    trip.runMutation('undoActivity', { activityId });
    expect(trip.listDocuments('bookings')).toEqual([]);
  });

  test.each([
    ['Socks', /isn’t a calendar/],
    ['BEGIN:VCALENDAR\nBEGIN:VEVENT', /damaged/],
    ['x'.repeat(1_000_001), /up to 1 MB/],
  ])('a wrong file is refused (%#)', (text, expectedMessage) => {
    expect(() => parseCalendarBookings(text, 'UTC')).toThrow(expectedMessage);
  });
});

describe('packing lists', () => {
  const describeItems = (text) =>
    parsePackingList(text).map(({ name, quantity, category }) => `${category}/${name}/${quantity}`);

  test.each([
    '5 x Socks',
    '5x Socks',
    '5 Socks',
    '5 pairs of Socks',
    'Socks x 5',
    'Socks (5)',
    'Socks (5 pairs)',
    'Socks - 5',
    'Socks - 5x',
    'Socks: 5 pairs',
    '5 - Socks',
    '- **5 Socks**',
    '- [Socks](https://example.com/socks) x5',
    'Socks: 5',
    'Socks, 5',
    'Socks\t5',
    'Socks 5',
    '- [x] Socks ×5',
    '1. 5 Socks',
    ' ☐  Socks 5x ',
  ])('%j is five socks', (text) => {
    expect(parsePackingList(text)).toEqual([{ name: 'Socks', category: 'Clothes', quantity: 5 }]);
  });

  test.each([
    '35 mm film',
    'Sunscreen SPF 15',
    '2-in-1 shampoo',
    '7 day pill box',
    '10 ft cable',
    'Omega 3',
    'AirPods Pro 2',
    'Packing cubes',
    'Plugs (EU, UK)',
    '1,5 l bottle',
  ])('%j is one name', (name) => {
    expect(parsePackingList(name)).toMatchObject([{ name, quantity: 1 }]);
  });

  test.each([
    '# Lisbon packing list\n\n## Clothes\n- [ ] 5 x Socks\n\n## Beach\n* Towel',
    'CLOTHES\r\nSocks x5\r\nBeach:\r\nTowel',
    'Clothes\n• Socks (5)\nBeach\n• Towel',
    'Summer,,\n,,\nQTY,Category,Item\n5,clothes,Socks\n,,\n,Beach,"Towel"\n',
    '\ufeffname ; quantity ; category\nSocks;5,0;Clothes\nTowel;1;Beach',
    '| Item | Qty | Section |\n|---|---|---|\n| Socks | 5 | Clothes |\n| Towel | 1 | Beach |',
    '```\nClothes:\nSocks ×５\nBeach:\nTowel\n```',
    'Socks\t5\tClothes\nTowel\t1\tBeach',
    'Clothes\n\tSocks x5\nBeach\n\tTowel',
    'Clothes\n\uf0b7\tSocks x5\nBeach\no\tTowel',
    'TRUE\tSocks\t5\tClothes\nFALSE\tTowel\t1\tBeach',
    '•\tSocks\t5\tClothes\n•\tTowel\t1\tBeach',
    'sep=;\nDescription;Qty;Type\nSocks;5;Clothes\nTowel;1;Beach',
    'Clothes,Beach,Health\n5 Socks,Towel,',
  ])('%j gives the clean list', (text) => {
    expect(describeItems(text)).toEqual(['Clothes/Socks/5', 'Beach/Towel/1']);
  });

  test.each([
    ['Things to pack: socks, hat', ['socks', 'hat']],
    ['socks, hat, and towel', ['socks', 'hat', 'towel']],
    ['passport, checklist, pen', ['passport', 'checklist', 'pen']],
    ['Hat\nToiletries\nElectronics\nCharger', ['Hat', 'Toiletries', 'Charger']],
    ['Socks,,\n"Shirts, long",,', ['Socks', 'Shirts, long']],
    ['Socks\tTRUE\nHat\tFALSE', ['Socks', 'Hat']],
  ])('%j names exactly %j', (text, expectedNames) => {
    expect(parsePackingList(text).map(({ name }) => name)).toEqual(expectedNames);
  });

  test('one line can hold several items', () => {
    expect(describeItems('Beach: towel, 2 hats; ball')).toEqual([
      'Beach/towel/1',
      'Beach/hats/2',
      'Beach/ball/1',
    ]);
  });

  test('unreadable rows are returned with their problem', () => {
    const rows = parsePackingList('Item,Qty\nSocks,lots\nPegs,150\n,3\nHat,1');
    expect(rows.map(({ problem }) => Boolean(problem))).toEqual([true, true, true, false]);
  });

  test.each([
    ['PK\u0003\u0004\0', /UTF-8/],
    ['BEGIN:VCALENDAR', /isn’t a text list/],
    ['Hat\n'.repeat(1001), /1000 rows/],
  ])('a wrong file is refused (%#)', (text, expectedMessage) => {
    expect(() => parsePackingList(text)).toThrow(expectedMessage);
  });
});
