import fc from 'fast-check';
import {
  convertAmount,
  formatPlainAmount,
  formatPlainRate,
  MAX_AMOUNT,
  parseAmount,
  parseRate,
  splitAmount,
} from './index.js';

const PROPERTY_OPTIONS = { seed: 9, numRuns: 300 };

test.each([
  ['12,50', 'EUR', 1250],
  ['12.50', 'EUR', 1250],
  [' € 12,5 ', 'EUR', 1250],
  ['12 eur', 'EUR', 1200],
  ['12,-', 'EUR', 1200],
  ['.5', 'USD', 50],
  ['US$1,234.56', 'USD', 123456],
  ['1.234,56', 'EUR', 123456],
  ['1\u202f234,56', 'EUR', 123456],
  ['1 234', 'EUR', 123400],
  ['1’234.50', 'CHF', 123450],
  ['1,23,456', 'INR', 12345600],
  ['Rp 1.500.000', 'IDR', 150000000],
  ['１，２００', 'JPY', 1200],
  ['1200.00', 'JPY', 1200],
  ['0.125', 'KWD', 125],
  ['12€50', 'EUR', 1250],
  ['120 kr.', 'DKK', 12000],
  ['45 zł', 'PLN', 4500],
  ['1200円', 'JPY', 1200],
  ['Fr. 12.–', 'CHF', 1200],
  ['Rs.500', 'INR', 50000],
  ['R$ 30', 'BRL', 3000],
  ['$5 USD', 'USD', 500],
])('%j in %s is %d minor units', (text, currencyCode, expectedAmount) => {
  expect(parseAmount(text, currencyCode)).toBe(expectedAmount);
});

test.each([
  ['1.234', 'EUR', /1234 or 1\.23\?/],
  ['1,234', 'KWD', /1234 or 1\.2340\?/],
  ['₹500', 'EUR', /amount in EUR/],
  ['$5', 'THB', /amount in THB/],
  ['US$5', 'MXN', /amount in MXN/],
  ['12$50', 'USD', /amount in USD/],
  ['12.5', 'JPY', /no decimal places/],
  ['12.3456', 'EUR', /2 decimal places/],
  ['99999999999999', 'EUR', /too large/],
  ...['', '-5', '1e3', '1,2,3', '12 USD', '$12'].map((text) => [text, 'EUR', /amount in EUR/]),
])('%j in %s is refused with %s', (text, currencyCode, expectedMessage) => {
  expect(() => parseAmount(text, currencyCode)).toThrow(expectedMessage);
});

test('a plainly formatted amount parses back', () => {
  const property = fc.property(
    fc.integer({ min: 0, max: 1e7 }),
    fc.constantFrom('EUR', 'JPY', 'KWD'),
    (amount, currencyCode) =>
      parseAmount(formatPlainAmount(amount, currencyCode), currencyCode) === amount,
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('187.00 among six is four shares of 31.17 and two of 31.16', () => {
  expect(splitAmount(18700, Array(6).fill(1))).toEqual([3117, 3117, 3117, 3117, 3116, 3116]);
});

test('shares sum to the amount, and each is within one unit of its exact value', () => {
  const weightLists = fc
    .array(fc.nat(), { maxLength: 20 })
    .filter((weights) => weights.some(Boolean));
  const property = fc.property(
    fc.integer({ min: -MAX_AMOUNT, max: MAX_AMOUNT }),
    weightLists,
    (amount, weights) => {
      const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
      const shares = splitAmount(amount, weights);
      expect(sumValues(shares)).toBe(amount);
      shares.forEach((share, index) =>
        expect(Math.abs(share - (amount * weights[index]) / sumValues(weights))).toBeLessThan(1),
      );
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('conversion respects both exponents and rounds half up without floating point', () => {
  expect(convertAmount(1200, parseRate('0,0062'), 'JPY', 'EUR')).toBe(744);
  expect(convertAmount(100, parseRate('1.005'), 'EUR', 'USD')).toBe(101);
  expect(() => parseRate('0')).toThrow(/Enter a rate/);
});

test('a rate that may be grouped asks, and a stored rate reads back', () => {
  expect(() => parseRate('25,400', 'VND')).toThrow(/25400 or 25\.4\?/);
  expect(parseRate('1,085', 'USD')).toBe('1.085');
  expect(parseRate(formatPlainRate('9.125', 'KRW'), 'KRW')).toBe('9.125');
});
