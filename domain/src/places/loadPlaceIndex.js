let placeIndex = null;

/** Loads the generated index. Bundlers put its data in a separate chunk. */
export async function loadPlaceIndex() {
  const { default: placeData } = await import('../../generated/placeData.cjs');
  placeIndex ??= {
    records: placeData.records,
    keyLists: placeData.keyLists,
    countryWords: placeData.countryWords,
    names: placeData.names.split('\n'),
    areas: placeData.areas.split('\n'),
  };
  return placeIndex;
}
