import { getCountryCurrency, getCountryFlag, getCountryName } from './index.js';

test.each([
  ['CH', 'Switzerland', 'CHF', '🇨🇭'],
  ['CK', 'Cook Islands', 'NZD', '🇨🇰'],
  ['AQ', 'Antarctica', null, '🇦🇶'],
  ['ZZ', null, null, ''],
  [null, null, null, ''],
])('%s has the name %s, currency %s and flag %s', (countryCode, ...expected) => {
  const getters = [getCountryName, getCountryCurrency, getCountryFlag];
  expect(getters.map((getValue) => getValue(countryCode))).toEqual(expected);
});
