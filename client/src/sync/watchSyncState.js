/** Calls `onChange(state.sync)` whenever one of its `fieldNames` changes. */
export function watchSyncState({ store, scope }, fieldNames, onChange) {
  let previousState = store.getState().sync;
  const unsubscribe = store.subscribe(() => {
    const state = store.getState().sync;
    const hasChanged = fieldNames.some((name) => state[name] !== previousState[name]);
    previousState = state;
    if (hasChanged) onChange(state);
  });
  scope.addCleanup(unsubscribe);
}
