import { getPlaceDetail } from './days.js';

test.each([
  ['livraria lello', 'Livraria Lello', null],
  ['Books', 'Livraria Lello', 'Livraria Lello'],
  ['Books', null, null],
])('an item titled %p at %p has the place detail %p', (title, placeName, expected) => {
  expect(getPlaceDetail({ title, placeName })).toBe(expected);
});
