import { setStringAsync } from 'expo-clipboard';

/** Resolves to whether `text` was copied. A browser may refuse. */
export function copyText(text) {
  return setStringAsync(text);
}
