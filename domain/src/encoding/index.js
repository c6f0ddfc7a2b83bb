const CHARACTER_OFFSET = 63;
const CONTINUATION_BIT = 32;

/**
 * Encodes integers as printable ASCII in the encoded polyline format: each is stored as its
 * difference from the value `stride` positions earlier, in as few characters as that needs.
 */
export function encodeDeltas(values, stride) {
  let text = '';
  values.forEach((value, index) => {
    const delta = index < stride ? value : value - values[index - stride];
    let bits = delta < 0 ? ~(delta << 1) : delta << 1;
    for (; bits >= CONTINUATION_BIT; bits >>= 5) {
      text += String.fromCharCode((CONTINUATION_BIT | (bits & 31)) + CHARACTER_OFFSET);
    }
    text += String.fromCharCode(bits + CHARACTER_OFFSET);
  });
  return text;
}

/** The inverse of `encodeDeltas`. */
export function decodeDeltas(text, stride) {
  const values = [];
  let bits = 0;
  let shift = 0;
  for (let offset = 0; offset < text.length; offset += 1) {
    const chunk = text.charCodeAt(offset) - CHARACTER_OFFSET;
    bits |= (chunk & 31) << shift;
    shift += 5;
    if (chunk < CONTINUATION_BIT) {
      const previousValue = values.length < stride ? 0 : values[values.length - stride];
      values.push(previousValue + (bits & 1 ? ~(bits >> 1) : bits >> 1));
      bits = 0;
      shift = 0;
    }
  }
  return values;
}
