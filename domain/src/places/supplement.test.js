import { readDataDirectory } from '../../scripts/sources/dataFiles.js';
import { getDistanceKm } from '../geo/index.js';
import { findPlaces, loadPlaceIndex } from './index.js';
import { readPlace } from './records.js';
import { listNearbyRows } from './spatialSearch.js';

const MAX_TOWN_DISTANCES_KM = { landmark: 50, town: 100, region: 150, island: 150, nature: 250 };
const MAX_AIRPORT_DISTANCE_KM = 30;

/** Places beside a border, with the country that their nearest town is in. */
const NEIGHBOUR_COUNTRY_CODES = {
  Aconcagua: 'CL',
  'Ada Bojana': 'AL',
  'Aggtelek National Park': 'SK',
  'Amboseli National Park': 'TZ',
  "Campo de' Fiori": 'VA',
  Caracol: 'GT',
  'Cirque de Gavarnie': 'ES',
  Cuyabeno: 'CO',
  'David Gareja': 'AZ',
  'Đerdap National Park': 'RO',
  'El Mirador': 'MX',
  'Fusine Lakes': 'SI',
  "Giant's Castle": 'LS',
  'Golubac Fortress': 'RO',
  'Isle Royale National Park': 'CA',
  Knidos: 'GR',
  'Kolsai Lakes': 'KG',
  'Lake Geneva': 'FR',
  'Lake Kaindy': 'KG',
  'Lake Kariba': 'ZM',
  'Lake Natron': 'KE',
  'Langtang Valley': 'CN',
  'Maasai Mara': 'TZ',
  'Madikwe Game Reserve': 'BW',
  'Mahale Mountains': 'CD',
  'Many Glacier': 'CA',
  Matterhorn: 'IT',
  'Milodón Cave': 'AR',
  'Monte San Salvatore': 'IT',
  'Morskie Oko': 'SK',
  'Organ Pipe Cactus National Monument': 'MX',
  'Padjelanta National Park': 'NO',
  Pantheon: 'VA',
  'Piazza Navona': 'VA',
  'Piazza del Popolo': 'VA',
  "Pic du Midi d'Ossau": 'ES',
  'Podyjí National Park': 'AT',
  'Puente del Inca': 'CL',
  'Royal Belum': 'TH',
  Rømø: 'DE',
  'Saint Naum Monastery': 'AL',
  Sněžka: 'PL',
  'Spanish Steps': 'VA',
  'Stołowe Mountains': 'CZ',
  Tarnica: 'UA',
  'Torres del Paine National Park': 'AR',
  Trastevere: 'VA',
  'Trevi Fountain': 'VA',
  Tusheti: 'RU',
  'Western Wall': 'PS',
  'Yasuní National Park': 'PE',
  Zugspitze: 'AT',
};

const rows = readDataDirectory(`${__dirname}/../../data/supplement`).map((row) => ({
  ...row,
  lat: Number(row.lat),
  lng: Number(row.lng),
}));

let placeIndex;
beforeAll(async () => {
  placeIndex = await loadPlaceIndex();
});

/** On a few islands GeoNames has no town, and the airport stands in for one. */
function findNearestTown(row) {
  const findNearestRow = (layers, radiusKm) => listNearbyRows(placeIndex, layers, row, radiusKm)[0];
  const nearestRow =
    findNearestRow(['city', 'town'], 10) ??
    findNearestRow(['city', 'town'], MAX_TOWN_DISTANCES_KM[row.kind]) ??
    findNearestRow(['airport'], MAX_AIRPORT_DISTANCE_KM);
  return nearestRow && readPlace(placeIndex, nearestRow.rowIndex);
}

test('the supplement has at least 600 rows, with distinct names', () => {
  expect(rows.length).toBeGreaterThanOrEqual(600);
  expect(new Set(rows.map(({ name }) => name)).size).toBe(rows.length);
});

test('the nearest town of every row is close and in its country', () => {
  const failures = rows
    .map((row) => ({ row, town: findNearestTown(row) }))
    .filter(
      ({ row, town }) =>
        town?.countryCode !== (NEIGHBOUR_COUNTRY_CODES[row.name] ?? row.countryCode),
    )
    .map(({ row, town }) => `${row.name}: ${town?.name}, ${town?.countryCode}`);
  expect(failures).toEqual([]);
});

test('every row is among the first two results for its name', () => {
  const failures = rows.filter(
    (row) => !findPlaces(placeIndex, row.name, 2).some((place) => getDistanceKm(place, row) < 0.1),
  );
  expect(failures.map(({ name }) => name)).toEqual([]);
});
