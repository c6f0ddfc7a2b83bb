/**
 * Returns the routes of screens that share one chunk, because Metro moves code that two chunks
 * import into the launch download. `loadScreens()` resolves to a module that exports `NAMEScreen`
 * for each route name.
 */
export function createChunkRoutes(loadScreens, pathsByName) {
  return Object.entries(pathsByName).map(([name, path]) => ({
    name,
    path,
    loadScreen: async () => (await loadScreens())[`${name}Screen`],
  }));
}
