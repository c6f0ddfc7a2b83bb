import { countries } from 'countries-list';

import { splitSearchWords } from '../../src/places/searchKeys.js';
import { findMinimum } from '../collections.js';
import { findCentralTown } from './regions.js';

const BASE_RANK = 66;
const ALIAS_LOCALES = [
  'es',
  'fr',
  'de',
  'it',
  'pt',
  'nl',
  'ru',
  'ar',
  'he',
  'hi',
  'zh',
  'ja',
  'ko',
];
const INFORMAL_NAMES = {
  BA: ['Bosnia'],
  CD: ['DRC'],
  DO: ['DR'],
  HK: ['HK'],
  KR: ['Korea'],
  MK: ['Macedonia'],
  NZ: ['NZ'],
  PG: ['PNG'],
  SA: ['KSA', 'Saudi'],
  TC: ['Turks and Caicos'],
  TT: ['Trinidad'],
  VC: ['Saint Vincent', 'Grenadines'],
  VG: ['BVI'],
  VI: ['USVI'],
};

/** Their aliases in countries-list are former names, such as Portuguese Guinea and Gold Coast. */
const RENAMED_COUNTRY_CODES = new Set(
  'BD BF BJ BW BZ CF EH ET GH GW ID KI LS ML MW NA TV TW TZ VU ZM ZW'.split(' '),
);

function getLocalizedName(countryCode, locale) {
  return new Intl.DisplayNames(locale, { type: 'region' }).of(countryCode);
}

function listAliases(countryCode) {
  const { alias = [] } = countries[countryCode];
  return [
    ...(RENAMED_COUNTRY_CODES.has(countryCode) ? alias : []),
    ...ALIAS_LOCALES.map((locale) => getLocalizedName(countryCode, locale)),
  ];
}

function listSynonyms(countryCode) {
  const { native, alias = [] } = countries[countryCode];
  return [
    native,
    ...(RENAMED_COUNTRY_CODES.has(countryCode) ? [] : alias),
    ...(INFORMAL_NAMES[countryCode] ?? []),
    getLocalizedName(countryCode, 'en'),
  ];
}

/** Returns the rows of generated/countries.js. */
export function buildCountryTable() {
  return Object.entries(countries).map(([countryCode, { name, currency, continent }]) => [
    countryCode,
    name,
    currency[0] ?? null,
    continent,
  ]);
}

/** Returns, per country code, the words that may follow a place's name in a query. */
export function buildCountryWords() {
  return Object.fromEntries(
    Object.entries(countries).map(([countryCode, { name }]) => {
      const words = [countryCode, name, ...listSynonyms(countryCode)].flatMap(splitSearchWords);
      // The "de" of a translated name would be read as the code of Germany.
      const aliasWords = listAliases(countryCode)
        .flatMap(splitSearchWords)
        .filter((word) => word.length > 2);
      return [countryCode, [...new Set([...words, ...aliasWords])].join(' ')];
    }),
  );
}

/** Returns the inhabited countries, each at its central town and in its capital's time zone. */
export function buildCountries(townsByCountry) {
  return [...townsByCountry].map(([countryCode, towns]) => {
    const { lat, lng } = findCentralTown(towns);
    const capital = towns.find((town) => town.isCapital) ?? findMinimum(towns, ({ rank }) => -rank);
    const population = towns.reduce((total, town) => total + town.population, 1);
    return {
      kind: 'country',
      name: countries[countryCode].name,
      synonyms: listSynonyms(countryCode),
      aliases: listAliases(countryCode),
      regionName: '',
      countryCode,
      lat,
      lng,
      timezone: capital.timezone,
      rank: BASE_RANK + Math.log10(population),
    };
  });
}
