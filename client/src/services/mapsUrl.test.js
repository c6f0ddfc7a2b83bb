import { createMapsUrl } from './mapsUrl';

const NAME = 'Bar (A&B)';
const ENCODED_NAME = 'Bar%20%28A%26B%29';

test.each([
  ['ios', `https://maps.apple.com/?ll=38.7,0&q=${ENCODED_NAME}`],
  ['android', `geo:38.7,0?q=38.7,0(${ENCODED_NAME})`],
  ['web', 'https://www.openstreetmap.org/?mlat=38.7&mlon=0#map=15/38.7/0'],
])('%s opens a place at its coordinates', (platform, expected) => {
  expect(createMapsUrl(platform, { name: NAME, lat: 38.7, lng: 0 })).toBe(expected);
});

test.each([
  ['ios', `https://maps.apple.com/?q=${ENCODED_NAME}`],
  ['android', `geo:0,0?q=${ENCODED_NAME}`],
  ['web', `https://www.openstreetmap.org/search?query=${ENCODED_NAME}`],
])('%s searches for a place without coordinates', (platform, expected) => {
  expect(createMapsUrl(platform, { name: NAME, lat: null, lng: null })).toBe(expected);
});
