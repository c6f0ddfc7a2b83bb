import { createRedactor, redactPublishedContent } from './redaction.js';

/** Returns `{ code, bookingTitle }` once for each code of `bookings` that occurs in `content`. */
export function listRedactions(content, bookings) {
  const redactAllCodes = createRedactor(bookings);
  const affectedTexts = new Set();
  redactPublishedContent(content, (text) => {
    if (redactAllCodes(text) !== text) affectedTexts.add(text);
    return text;
  });
  if (affectedTexts.size === 0) return [];

  const titlesByCode = new Map();
  for (const booking of bookings) {
    const redactText = createRedactor([booking]);
    if ([...affectedTexts].every((text) => redactText(text) === text)) continue;
    const code = booking.confirmationCode;
    titlesByCode.set(code, titlesByCode.get(code) ?? booking.title ?? null);
  }
  return Array.from(titlesByCode, ([code, bookingTitle]) => ({ code, bookingTitle }));
}
