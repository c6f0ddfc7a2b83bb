const WEB_SCHEME_PATTERN = /^https?:\/\//i;
const HOST_FIRST_PATTERN = /^[^/?#:@.]+(\.[^/?#:@.]+)+(:\d+)?([/?#]|$)/;

/** Browsers drop or rewrite these characters, so the address opened would not be the one shown. */
const AMBIGUOUS_CHARACTER_PATTERN = /[^!-~\u00a1-\uffff]|[\s\\]/;

/**
 * Returns `text` as an http or https address, or null when it is not one. The scheme is added or
 * lower-cased; the rest is never re-encoded, because signed booking links break when it is.
 */
export function cleanLink(text) {
  const trimmedText = text.trim();
  const scheme = WEB_SCHEME_PATTERN.exec(trimmedText)?.[0];
  if (AMBIGUOUS_CHARACTER_PATTERN.test(trimmedText)) return null;
  if (!scheme && !HOST_FIRST_PATTERN.test(trimmedText)) return null;

  const url = (scheme?.toLowerCase() ?? 'https://') + trimmedText.slice(scheme?.length ?? 0);
  try {
    return new URL(url).hostname ? url : null;
  } catch {
    return null;
  }
}

/** Returns the site that a cleaned link opens, without "www.". */
export function getLinkHost(url) {
  return new URL(url).hostname.replace(/^www\./, '');
}
