let placeIndex = null;

/** Loads the generated index. Bundlers put its data in a separate chunk. */
export async function loadPlaceIndex() {
  const { default: placeData } = await import('../../generated/placeData.cjs');
  placeIndex ??= { ...placeData, areas: placeData.areas.split('\n') };
  return placeIndex;
}
