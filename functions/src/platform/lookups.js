/** `firestore.getAll` by paths, which may be none. */
export async function readSnapshots(firestore, paths) {
  return paths.length > 0 ? firestore.getAll(...paths.map((path) => firestore.doc(path))) : [];
}

/** Returns the documents of `query` whose `field` is one of at most 30 `values`. */
export async function readMatches(query, field, values) {
  if (values.length === 0) return [];
  const { docs } = await query.where(field, 'in', [...new Set(values)]).get();
  return docs.map((snapshot) => snapshot.data());
}
