import { hasPosition } from '@roamfold/domain/geo';

const URL_BUILDERS = {
  ios: {
    createPinUrl: (name, lat, lng) => `https://maps.apple.com/?ll=${lat},${lng}&q=${name}`,
    createSearchUrl: (name) => `https://maps.apple.com/?q=${name}`,
  },
  android: {
    createPinUrl: (name, lat, lng) => `geo:${lat},${lng}?q=${lat},${lng}(${name})`,
    createSearchUrl: (name) => `geo:0,0?q=${name}`,
  },
  web: {
    createPinUrl: (_name, lat, lng) =>
      `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=15/${lat}/${lng}`,
    createSearchUrl: (name) => `https://www.openstreetmap.org/search?query=${name}`,
  },
};

/** A place without coordinates is searched for by name. */
export function createMapsUrl(platform, place) {
  const { createPinUrl, createSearchUrl } = URL_BUILDERS[platform];
  // Parentheses delimit the label of a geo: URI, and encodeURIComponent leaves them as they are.
  const name = encodeURIComponent(place.name).replaceAll('(', '%28').replaceAll(')', '%29');
  return hasPosition(place) ? createPinUrl(name, place.lat, place.lng) : createSearchUrl(name);
}
