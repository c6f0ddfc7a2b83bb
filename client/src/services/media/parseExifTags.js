import { isLocalDateTime } from '@roamfold/domain/time';

/** `value` is decimal degrees or `[degrees, minutes, seconds]`. Android's is already signed. */
function parseCoordinate(value, reference) {
  const [degrees, minutes = 0, seconds = 0] = [value].flat();
  const coordinate = Number(degrees) + minutes / 60 + seconds / 3600;
  return ['S', 'W'].includes(reference) ? -Math.abs(coordinate) : coordinate;
}

/** Returns `{ takenAt, position }` from a photo's EXIF `tags`; each is null when it is not there. */
export function parseExifTags(tags) {
  const takenAt = String(tags?.DateTimeOriginal).replace(
    /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d).*/,
    '$1-$2-$3T$4',
  );
  const lat = parseCoordinate(tags?.GPSLatitude, tags?.GPSLatitudeRef);
  const lng = parseCoordinate(tags?.GPSLongitude, tags?.GPSLongitudeRef);
  // Android reports a withheld position as 0, 0.
  const hasPosition = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  return {
    takenAt: isLocalDateTime(takenAt) ? takenAt : null,
    position: hasPosition ? { lat, lng } : null,
  };
}
