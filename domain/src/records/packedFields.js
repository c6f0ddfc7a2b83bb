/** By collection id, the field that holds hundreds of values and that no query or rule reads. */
const PACKED_FIELD_NAMES = { days: 'items', activityEntries: 'changes', syncStates: 'clients' };

/**
 * Returns the stored form of `document`. Firestore validates, encodes and transfers each nested
 * value separately, so a large field is stored as JSON text in `packedFields`.
 */
export function packDocument(collectionId, document) {
  const fieldName = PACKED_FIELD_NAMES[collectionId];
  if (!fieldName) return document;
  const { [fieldName]: value, ...fields } = document;
  return { ...fields, packedFields: JSON.stringify({ [fieldName]: value }) };
}

/** The inverse of `packDocument`. A document without `packedFields` is complete as stored. */
export function unpackDocument({ packedFields, ...fields }) {
  return packedFields ? { ...fields, ...JSON.parse(packedFields) } : fields;
}
