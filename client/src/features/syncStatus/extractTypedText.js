const TECHNICAL_KEY_PATTERN =
  /^(id|base|record|kind|kindName|type|scope|choice|visibility)$|(Ids?|Keys?|[tT]imezone)$/;

function listTexts(value) {
  if (typeof value === 'string') return [value];
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, nestedValue]) =>
    TECHNICAL_KEY_PATTERN.test(key) ? [] : listTexts(nestedValue),
  );
}

/** Returns the text that a user entered in a mutation's `args`, one value per line. */
export function extractTypedText(args) {
  return listTexts(args).filter(Boolean).join('\n');
}
