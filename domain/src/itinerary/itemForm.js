import { z } from 'zod/v3';

/** The form holds an item's `placeName`, `lat` and `lng` as the one value `place`. */
export function createItemFormSchema(fieldsSchema) {
  return z.preprocess(
    ({ place, ...fields }) => ({
      ...fields,
      placeName: place?.name ?? null,
      lat: place?.lat ?? null,
      lng: place?.lng ?? null,
    }),
    fieldsSchema,
  );
}

export function getItemFormValues({ title, time, note, placeName, lat, lng, participantIds } = {}) {
  return {
    title: title ?? '',
    time: time ?? '',
    note: note ?? '',
    participantIds: participantIds ?? [],
    place: placeName ? { name: placeName, lat, lng } : null,
  };
}
