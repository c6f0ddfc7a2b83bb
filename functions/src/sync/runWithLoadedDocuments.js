/**
 * Runs the synchronous, side-effect-free `compute(readPath)` against stored documents without
 * knowing its reads in advance. A path that is not loaded reads as undefined and voids that run;
 * the paths are then loaded and `compute` runs again. Each load repeats the earlier paths, so the
 * final run sees one consistent state.
 *
 * @returns {Promise<{result, loadedDocuments: Map<string, {data, version}>}>}
 */
export async function runWithLoadedDocuments(store, compute) {
  let loadedDocuments = new Map();
  const paths = new Set();
  const readPath = (path) => {
    paths.add(path);
    return loadedDocuments.get(path)?.data;
  };

  for (;;) {
    const result = compute(readPath);
    if (paths.size === loadedDocuments.size) return { result, loadedDocuments };
    const pathList = [...paths];
    const documents = await store.getAll(pathList);
    loadedDocuments = new Map(pathList.map((path, index) => [path, documents[index]]));
  }
}
