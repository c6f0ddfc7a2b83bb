import { tokenize } from 'linkifyjs';
import { cleanLink } from '../bookings/links.js';

/** Splits `text` into `{ text, url }` segments. `url` is an http or https address, or null. */
export function splitLinks(text) {
  return tokenize(text).map((token) => {
    const { type, value } = token.toObject();
    return { text: value, url: type === 'url' ? cleanLink(value) : null };
  });
}
