/** "1 day", "1,200 days" */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singularNoun : pluralNoun}`;
}

/** "09:00 · Alfama". Falsy details are left out. */
export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}

/** A 32-bit FNV hash. Stored checksums and ids depend on its values; it is not for secrets. */
export function hashText(text, offsetBasis = 0) {
  let hash = offsetBasis;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193) >>> 0;
  }
  return hash;
}
