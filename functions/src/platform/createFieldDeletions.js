import { FieldValue } from 'firebase-admin/firestore';

/** `set` takes no precondition, so a guarded replacement is an `update` that deletes old fields. */
export function createFieldDeletions(fieldNames) {
  return Object.fromEntries(fieldNames.map((name) => [name, FieldValue.delete()]));
}
