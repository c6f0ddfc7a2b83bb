import { dequal } from 'dequal/lite';

/** A missing field equals null, so a record stored before a field existed compares cleanly. */
export function isEqualValue(firstValue, secondValue) {
  return dequal(firstValue ?? null, secondValue ?? null);
}

export function pickFields(record, fieldNames) {
  return Object.fromEntries(fieldNames.map((name) => [name, record[name] ?? null]));
}

/** Partitions `fieldNames` into the units that win or lose a conflict together. */
export function groupFields(kind, fieldNames) {
  const groups = fieldNames.map(
    (name) => kind.fieldGroups.find((group) => group.includes(name)) ?? [name],
  );
  return [...new Set(groups)].map((group) => group.filter((name) => fieldNames.includes(name)));
}

/**
 * Returns the `{ changes, base }` of an update mutation, or null when nothing changed.
 * `baseRecord` must be the record as it was when the form opened, not its live version.
 */
export function getFieldChanges(kind, baseRecord, values) {
  const changedFieldNames = groupFields(kind, Object.keys(values))
    .filter((group) => group.some((name) => !isEqualValue(baseRecord[name], values[name])))
    .flat();
  if (changedFieldNames.length === 0) return null;
  return {
    changes: pickFields(values, changedFieldNames),
    base: pickFields(baseRecord, changedFieldNames),
  };
}
