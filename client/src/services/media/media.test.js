import { createMemoryDirectory } from '../../testing/createMemoryDirectory';
import { parseExifTags } from './parseExifTags';
import { createPhotoDirectory } from './photoDirectory';

test('the cache never exceeds its size, and drops the oldest photos', async () => {
  let now = 0;
  const directory = createMemoryDirectory(() => (now += 1));
  const cache = createPhotoDirectory(directory, { maxByteCount: 1000 });
  for (let index = 0; index < 50; index += 1) {
    await cache.writePhoto({ key: `photo-${index}`, thumbnail: 'A'.repeat(120) });
    const files = await directory.listFiles();
    expect(files.reduce((sum, { byteCount }) => sum + byteCount, 0)).toBeLessThanOrEqual(1000);
  }
  expect(await cache.getUri('photo-0', 'thumbnail')).toBeNull();
  expect(await cache.getUri('photo-49', 'thumbnail')).not.toBeNull();
});

test.each([
  ['a browser', [33, 30, 0], [70, 45, 0]],
  ['iOS', 33.5, 70.75],
  ['Android', -33.5, -70.75],
])(
  'EXIF tags from %s give the local time and the position',
  (_platform, GPSLatitude, GPSLongitude) => {
    const tags = {
      DateTimeOriginal: '2027:06:02 07:00:59',
      GPSLatitudeRef: 'S',
      GPSLongitudeRef: 'W',
    };
    expect(parseExifTags({ ...tags, GPSLatitude, GPSLongitude })).toEqual({
      takenAt: '2027-06-02T07:00',
      position: { lat: -33.5, lng: -70.75 },
    });
  },
);

test.each([
  undefined,
  { DateTimeOriginal: '0000:00:00 00:00:00', GPSLatitude: 0, GPSLongitude: 0 },
])('the EXIF tags %j propose nothing', (tags) =>
  expect(parseExifTags(tags)).toEqual({ takenAt: null, position: null }),
);
