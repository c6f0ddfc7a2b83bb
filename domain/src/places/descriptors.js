/** Words that state a place's kind without naming it, as `splitSearchWords` returns them. */
const DESCRIPTORS_BY_KIND = {
  island: `island islands isle isles isla islas ile iles isola isole ilha ilhas insel otok pulau koh
    adasi archipelago atoll`,
  nature: `national nacional nazionale state provincial natural naturel nature marine park parque
    parc parco nationalpark np game wildlife reserve reserva sanctuary conservancy safari forest
    rainforest desert desierto dunes oasis delta river lake lakes lago lac lagoa laguna lagoon loch
    lough danau tasik jezero jezioro golu reservoir fjord mount mountain mountains hills monte mont
    pico cerro gunung jebel volcano volcan crater glacier glaciar pass passo valley valle vallee
    gorge gorges canyon canon cave caves cueva cuevas grotte cenote falls waterfall waterfalls
    cascada cascades cascate cachoeira cataratas bay bahia reef beach playa praia plage spiaggia
    pantai rice terraces trail trek track hike walk summit circuit loop`,
  landmark: `museum museo musee museu castle castillo castello castelo chateau schloss palace palacio
    palazzo palais fort fortress citadel temple temples templo shrine pagoda stupa mosque monastery
    monasterio mosteiro abbey abbaye basilica cathedral catedral cathedrale church ruins ruinas
    pyramids garden gardens market square stadium bridge`,
  region: 'region area peninsula coast',
  // No place has this kind, so "Flachau ski resort" finds its town only as a namesake.
  resort: 'ski resort village onsen',
};
const KINDS_BY_DESCRIPTOR = new Map(
  Object.entries(DESCRIPTORS_BY_KIND).flatMap(([kind, text]) =>
    text.split(/\s+/).map((word) => [word, kind]),
  ),
);
const OTHER_GENERIC_WORDS = new Set(
  'hotel hostel spa marina port harbour harbor station central old town city'.split(' '),
);
const PREPOSITIONS = new Set('of de del della des di do dos da das du'.split(' '));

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
