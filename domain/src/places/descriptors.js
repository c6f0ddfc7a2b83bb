/** Words that state a place's kind without naming it, as `splitSearchWords` returns them. */
const DESCRIPTORS_BY_KIND = {
  island:
    'island islands isle isles isla islas ile iles isola isole ilha insel pulau koh archipelago',
  nature: `national nacional nazionale state provincial natural park parque parc parco nationalpark np
    game reserve conservancy safari forest rainforest desert oasis delta river lake lakes lago lac
    laguna loch mount mountain mountains monte mont cerro gunung jebel volcano volcan crater glacier
    glaciar pass valley valle gorge gorges canyon cave caves cenote falls waterfall waterfalls
    cascades cataratas bay beach playa praia plage rice terraces trail trek track hike circuit loop`,
  landmark: `museum museo musee castle castillo castello chateau schloss palace palacio palazzo fort
    fortress temple temples shrine pagoda stupa mosque monastery abbey cathedral catedral church
    ruins ruinas pyramids garden gardens market square stadium`,
  region: 'region area peninsula coast',
};
const KINDS_BY_DESCRIPTOR = new Map(
  Object.entries(DESCRIPTORS_BY_KIND).flatMap(([kind, text]) =>
    text.split(/\s+/).map((word) => [word, kind]),
  ),
);
const OTHER_GENERIC_WORDS = new Set(
  'hotel hostel resort spa marina port harbour harbor station central old town city'.split(' '),
);
const PREPOSITIONS = new Set('of de del des di do da du'.split(' '));

const AIRPORT_WORDS = '(airport|aeropuerto|aeroporto?|flughafen|luchthaven)';
const AIRPORT_DESCRIPTOR_PATTERN = new RegExp(
  [
    `^${AIRPORT_WORDS} ((${[...PREPOSITIONS].join('|')}) )?`,
    `( international| intl)? ${AIRPORT_WORDS}\\b`,
    ' (terminal |t)\\d$',
  ].join('|'),
  'g',
);

/**
 * Removes the descriptors from both ends of `words`, so that "Lago di Como" and "Lake Como" have
 * the same `nameWords`. `kinds` lists what the removed words describe. One word always remains.
 */
export function splitDescriptors(words) {
  let startIndex = 0;
  let endIndex = words.length;
  const isRemovable = (word) => endIndex - startIndex > 1 && KINDS_BY_DESCRIPTOR.has(word);
  while (isRemovable(words[endIndex - 1])) endIndex -= 1;
  while (isRemovable(words[startIndex])) startIndex += 1;
  const kinds = [...words.slice(0, startIndex), ...words.slice(endIndex)].map((word) =>
    KINDS_BY_DESCRIPTOR.get(word),
  );
  const hasPreposition =
    startIndex > 0 && endIndex - startIndex > 1 && PREPOSITIONS.has(words[startIndex]);
  return {
    nameWords: words.slice(hasPreposition ? startIndex + 1 : startIndex, endIndex),
    kinds,
    isNameAfterDescriptor: startIndex > 0 && !hasPreposition,
  };
}

/** "Museum" and "Old Town" are aliases in the index, but do not identify one place. */
export function isGenericWord(word) {
  return KINDS_BY_DESCRIPTOR.has(word) || OTHER_GENERIC_WORDS.has(word);
}

/** Returns `words` without those that ask for an airport: "aeropuerto de", "terminal 5". */
export function removeAirportDescriptors(words) {
  return words.join(' ').replace(AIRPORT_DESCRIPTOR_PATTERN, '').split(' ');
}
