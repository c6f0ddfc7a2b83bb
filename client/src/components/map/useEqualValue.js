import { dequal } from 'dequal/lite';
import { useState } from 'react';

/** Returns `value` with the identity that it had when it last differed in content. */
export function useEqualValue(value) {
  const [storedValue, setStoredValue] = useState(value);
  if (dequal(value, storedValue)) return storedValue;
  setStoredValue(value);
  return value;
}
