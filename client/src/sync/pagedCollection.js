/** The Firestore SDK processes a query's first result in one task, which must stay short. */
const MAX_WINDOW_SIZE = 60;

/**
 * Listens to the documents of `query` with the highest values of `paging.field`: ranges with fixed
 * bounds, newest first, and below them a window with a limit.
 *
 * @param options.getPage Returns the last `{ documentCount, isFull }` given to `onPage`, if any.
 */
export function listenToPagedCollection(sourceGroup, query, { paging, getPage, onPage }) {
  const ranges = [];
  let windowSource;
  let windowSize;
  let documents;

  /** A collection that the device holds whole stays whole, up to its `paging.completeSize`. */
  const getDefaultWindowSize = () =>
    (getPage()?.isFull === false && paging.completeSize) || paging.size;

  const isWindowFull = () => Object.keys(windowSource.value).length >= windowSize;

  function mergeSources() {
    if (!windowSource.value) return;
    const isFull = isWindowFull();
    if (isFull && windowSize < getDefaultWindowSize()) {
      startWindow(getDefaultWindowSize());
      return;
    }
    documents = Object.assign({}, ...ranges.map(({ source }) => source.value), windowSource.value);
    onPage({ documentCount: Object.keys(documents).length, isFull });
  }

  function startBelowRanges({ lowerBound, limit }) {
    const where = [...query.where];
    if (lowerBound !== undefined) where.push([paging.field, '>=', lowerBound]);
    if (ranges.length > 0) where.push([paging.field, '<', ranges.at(-1).lowerBound]);
    const orderBy = [[paging.field, 'desc']];
    return sourceGroup.startQuery({ ...query, where, orderBy, limit }, mergeSources);
  }

  function startWindow(limit) {
    windowSource?.stop();
    windowSize = limit;
    windowSource = startBelowRanges({ limit });
  }

  startWindow(getDefaultWindowSize());

  return {
    getDocuments: () => documents,
    /**
     * Doubles the window, so total reads stay linear in what is shown. A large window becomes a
     * range instead, and a new window starts below it.
     */
    loadNextPage() {
      if (!windowSource.isCurrent || !isWindowFull()) return;
      if (windowSize >= MAX_WINDOW_SIZE) {
        const lowerBound = Object.values(windowSource.value)
          .map((document) => document[paging.field])
          .reduce((lowest, pagingValue) => (pagingValue < lowest ? pagingValue : lowest));
        ranges.push({ lowerBound, source: startBelowRanges({ lowerBound }) });
      }
      startWindow(Math.min(windowSize * 2, MAX_WINDOW_SIZE));
    },
  };
}
