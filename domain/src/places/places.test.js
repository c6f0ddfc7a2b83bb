import { assert, property, string } from 'fast-check';
import { isValidTimezone } from '../time/index.js';
import {
  findExactPlace,
  findNearestPlace,
  findPlaces,
  findPlacesInBounds,
  formatPlaceContext,
  loadPlaceIndex,
} from './index.js';

let placeIndex;
beforeAll(async () => {
  placeIndex = await loadPlaceIndex();
});

function findFirstPlace(query, options) {
  return findPlaces(placeIndex, query, 1, options)[0];
}

test.each([
  ['zurich', 'Zürich', 'CH'],
  ['ZÜRICH', 'Zürich', 'CH'],
  ['sao paulo', 'São Paulo', 'BR'],
  ['Lisboa', 'Lisbon', 'PT'],
  ['京都', 'Kyoto', 'JP'],
  ['Москва', 'Moscow', 'RU'],
  ['NYC', 'New York City', 'US'],
  ['ZRH', 'Zürich Airport', 'CH'],
  ['Paris Texas', 'Paris', 'US'],
  ['  paris ,TX, usa ', 'Paris', 'US'],
  ['Paris, France', 'Paris', 'FR'],
  ['Oia Santorini', 'Oia', 'GR'],
  ['Japan Kyoto', 'Kyoto', 'JP'],
  ['Paris Louvre', 'Louvre Museum', 'FR'],
  ['Victoria Falls Zambia', 'Victoria Falls', 'ZW'],
  ['Barcelna', 'Barcelona', 'ES'],
  ['Bracelona', 'Barcelona', 'ES'],
  ['Barce', 'Barcelona', 'ES'],
  ['st petersburg', 'Saint Petersburg', 'RU'],
  ['hoian', 'Hoi An', 'VN'],
  ['Hallstatt', 'Hallstatt', 'AT'],
  ['Bali', 'Bali', 'ID'],
  ['Iceland', 'Iceland', 'IS'],
  ['Montana', 'Montana', 'US'],
  ['Patagonia', 'Patagonia', 'AR'],
  ['Yosemite', 'Yosemite National Park', 'US'],
  ['Eiffel Tower', 'Eiffel Tower', 'FR'],
  ['Cordoba', 'Córdoba', 'ES'],
  ['Queenstown', 'Queenstown', 'NZ'],
  ['Goa', 'Goa', 'IN'],
  ['NZ', 'New Zealand', 'NZ'],
  ['Пхукет', 'Phuket', 'TH'],
  ['Isle of Capri', 'Capri', 'IT'],
  ['Lago Titicaca', 'Lake Titicaca', 'PE'],
  ['Parque Nacional Tayrona', 'Tayrona National Park', 'CO'],
  ['Rocky Mtn Natl Park', 'Rocky Mountain National Park', 'US'],
  ['Lake Victoria', 'Lake Victoria', 'TZ'],
  ['Lake Viverone', 'Viverone', 'IT'],
  ['Lake George', 'Lake George', 'US'],
  ['Lipari', 'Lipari', 'IT'],
  ['Flachau', 'Flachau', 'AT'],
  ['Lavenham', 'Lavenham', 'GB'],
  ['Phillipines', 'Philippines', 'PH'],
  ['Edinborough', 'Edinburgh', 'GB'],
  ['Pukhet', 'Phuket', 'TH'],
  ['Opera House Sydney', 'Sydney Opera House', 'AU'],
  ['Garmisch Germany', 'Garmisch-Partenkirchen', 'DE'],
  ['Jigokudani park', 'Jigokudani Monkey Park', 'JP'],
  ['Flachau ski resort', 'Flachau', 'AT'],
  ['Lake Viverone Italy', 'Viverone', 'IT'],
  ['Lagos Portogallo', 'Lagos', 'PT'],
  ['Leiden, Holland', 'Leiden', 'NL'],
  ['Richmond near Vancouver', 'Richmond', 'CA'],
  ['North Hills', 'North Hills', 'US'],
  ['Gold Coast', 'Gold Coast', 'AU'],
  ['Ceduna', 'Ceduna', 'AU'],
  ['Oud Metha', 'Oud Metha', 'AE'],
])('%p finds %s in %s first', (query, name, countryCode) => {
  expect(findFirstPlace(query)).toMatchObject({ name, countryCode });
});

test.each([
  ['Maui airport', 'OGG'],
  ['aeropuerto de Madrid', 'MAD'],
  ['Heathrow Terminal 5', 'LHR'],
  ['Florence airport', 'FLR'],
  ['Kos airport', 'KGS'],
  ['SAN airport', 'SAN'],
  ['London Southend Airport', 'SEN'],
])('%p finds the airport %s first', (query, iataCode) => {
  expect(findFirstPlace(query).iataCode).toBe(iataCode);
});

test("a prefix of a country's former name does not outrank current names", () => {
  const names = findPlaces(placeIndex, 'Port', 5).map(({ name }) => name);
  expect(names).toContain('Porto');
  expect(names).not.toContain('Guinea-Bissau');
  expect(findFirstPlace('Portuguese Guinea').name).toBe('Guinea-Bissau');
});

test('the article of an unknown name is not read as an abbreviation', () => {
  expect(findPlaces(placeIndex, 'La Qqqqzzzz', 5)).toEqual([]);
});

test.each(['Lake George', 'Mount George'])('%p does not find George, South Africa', (query) => {
  expect(findPlaces(placeIndex, query, 5).map(({ name }) => name)).not.toContain('George');
});

test.each(['lisboa', '京都', 'Paris Texas', 'Isle of Capri', 'LIS', 'Lisbon airport'])(
  'findExactPlace returns the first result for %p',
  (query) => {
    expect(findExactPlace(placeIndex, query)).toEqual(findFirstPlace(query));
  },
);

test.each([
  '',
  'Hotel Avenida',
  "Grandma's house",
  'Home',
  'Paris Bakery',
  'Barce',
  'Barcelna',
  'Lake Viverone',
  'gym',
  'Hotel',
  'Museum',
  'Old Town',
])('findExactPlace returns null for %p', (query) => {
  expect(findExactPlace(placeIndex, query)).toBeNull();
});

test('findExactPlace returns a little-known village only if it is close to near', () => {
  expect(findExactPlace(placeIndex, 'Home', { near: { lat: 38.7, lng: -9.1 } })).toBeNull();
  expect(findExactPlace(placeIndex, 'Home', { near: { lat: 47.3, lng: -122.5 } }).name).toBe(
    'Home',
  );
});

test('a result has its region, position and zone', () => {
  const place = findFirstPlace('Paris Texas');
  expect(place).toEqual({
    kind: 'town',
    name: 'Paris',
    regionName: 'Texas',
    countryCode: 'US',
    lat: 33.661,
    lng: -95.556,
    timezone: 'America/Chicago',
  });
  expect(formatPlaceContext(place)).toBe('Texas, United States');
  expect(formatPlaceContext(findFirstPlace('Hanoi'))).toBe('Vietnam');
});

test.each(['', '  ', '?!', 'qqqqzzzz', 'x'.repeat(5000)])('query %# finds nothing', (query) => {
  expect(findPlaces(placeIndex, query, 5)).toEqual([]);
});

test('any text yields at most maxResultCount named places', () => {
  assert(
    property(string({ unit: 'binary', maxLength: 6 }), string({ maxLength: 4 }), (...queries) => {
      const places = queries.flatMap((query) => findPlaces(placeIndex, query, 3));
      expect(places.length).toBeLessThanOrEqual(6);
      expect(places.filter(({ name, timezone }) => !name || !timezone)).toEqual([]);
    }),
    { seed: 2027 },
  );
});

test('near prefers a namesake in the surroundings', () => {
  const boston = { lat: 42.36, lng: -71.06 };
  expect(findFirstPlace('Cambridge').countryCode).toBe('GB');
  expect(findFirstPlace('Cambridge', { near: boston }).regionName).toBe('Massachusetts');
  expect(findFirstPlace('Cambridge', { near: { lat: null, lng: null } }).countryCode).toBe('GB');
});

test.each([
  ['lello', 'Porto', 'Livraria Lello'],
  ['batllo', 'Barcelona', 'Casa Batlló'],
  ['navona', 'Rome', 'Piazza Navona'],
  ['orangerie', 'Paris', expect.stringMatching(/l.Orangerie$/)],
  ['lyon', 'Paris', 'Lyon'],
])('%p near %s finds %p first', (query, townName, name) => {
  expect(findFirstPlace(query, { near: findFirstPlace(townName) })).toMatchObject({ name });
});

test.each([
  ['lis', 'LIS'],
  ['Lisboa', 'LIS'],
  ['Haneda', 'HND'],
  ['Heathrow', 'LHR'],
  ['London Gatwick', 'LGW'],
  ['tokyo narita', 'NRT'],
  ['New York', 'JFK'],
  ['Bali', 'DPS'],
  ['Kyoto', 'ITM'],
  ['Rarotonga', 'RAR'],
])('an airport search for %p finds %s first, and only airports', (query, iataCode) => {
  const places = findPlaces(placeIndex, query, 5, { isAirportOnly: true });
  expect(places[0].iataCode).toBe(iataCode);
  expect(places.filter(({ kind }) => kind !== 'airport')).toEqual([]);
});

test.each([
  ['Lisbon', 38.712, -9.128, 'Europe/Lisbon'],
  ['Sintra', 38.788, -9.391, 'Europe/Lisbon'],
  ['Paris', 48.858, 2.294, 'Europe/Paris'],
  ['Rome', 41.901, 12.483, 'Europe/Rome'],
  ['Kehl', 48.573, 7.815, 'Europe/Berlin'],
  ['Labasa', -16.4, -179.99, 'Pacific/Fiji'],
])('findNearestPlace names a position in %s', (name, lat, lng, timezone) => {
  expect(findNearestPlace(placeIndex, { lat, lng })).toMatchObject({ name, timezone });
});

test('findNearestPlace returns null in the open ocean', () => {
  expect(findNearestPlace(placeIndex, { lat: -48.9, lng: -123.4 })).toBeNull();
});

test('findPlacesInBounds covers both sides of 180°', () => {
  const places = findPlacesInBounds(
    placeIndex,
    { south: -40, north: -10, west: 170, east: 205 },
    20,
  );
  expect(places.map(({ name }) => name)).toEqual(expect.arrayContaining(['Auckland', 'Apia']));
});

test('every zone in the index is accepted by the trip and booking schemas', () => {
  const timezones = new Set(placeIndex.areas.map((area) => area.split('\t')[2]));
  expect([...timezones].filter((timezone) => !isValidTimezone(timezone))).toEqual([]);
});
