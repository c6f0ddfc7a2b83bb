import { parsePackingEntry } from './index.js';

test.each([
  ['5 x Socks', 'Socks', 5, 'Clothes'],
  ['  socks   X12 ', 'socks', 12, 'Clothes'],
  ['2×AA batteries', 'AA batteries', 2, 'Electronics'],
  ['Socks×2', 'Socks', 2, 'Clothes'],
  ['Camera bag', 'Camera bag', 1, 'Gear'],
  ['35 mm film', '35 mm film', 1, 'Other'],
  ['4x4 permit', '4x4 permit', 1, 'Other'],
  ['Xbox 360', 'Xbox 360', 1, 'Other'],
])('parsePackingEntry(%j)', (text, name, quantity, category) => {
  expect(parsePackingEntry(text)).toEqual({ name, quantity, category });
});
