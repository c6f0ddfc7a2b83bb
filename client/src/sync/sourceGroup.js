import { listenWithRetry } from './listenWithRetry.js';

export function indexById(documents) {
  return Object.fromEntries(documents.map((document) => [document.id, document]));
}

/**
 * Tracks a set of listeners, so that their values are used only while all of them are current. A
 * source is `{ value, isCurrent, stop }`; a query's value is its documents by id.
 */
export function createSourceGroup({ database, clock }, { onChange, onError }) {
  const sources = new Set();

  function startSource(startListener, convertData, onValue) {
    const source = { value: undefined, isCurrent: false };
    sources.add(source);
    const stopListener = listenWithRetry(clock, startListener, {
      onError,
      onStale: () => (source.isCurrent = false),
      onData(data) {
        Object.assign(source, { value: convertData(data), isCurrent: true });
        onChange();
        onValue?.(source.value);
      },
    });
    source.stop = () => sources.delete(source) && stopListener();
    return source;
  }

  return {
    startDocument: (path, onValue) =>
      startSource(
        (observer) => database.listenToDocument(path, observer),
        (document) => document,
        onValue,
      ),
    startQuery: (query, onValue) =>
      startSource((observer) => database.listenToQuery(query, observer), indexById, onValue),
    areAllCurrent: () => [...sources].every(({ isCurrent }) => isCurrent),
    stopAll: () => sources.forEach((source) => source.stop()),
  };
}
