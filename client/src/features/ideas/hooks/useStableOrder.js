import { useMemo, useState } from 'react';

function mapIdsToIndexes(items) {
  return new Map(items.map(({ id }, index) => [id, index]));
}

/**
 * Keeps the order that `sortedItems` first had, with later arrivals on top, so that no card moves
 * while it is being answered. `applyOrder` adopts the current order.
 */
export function useStableOrder(sortedItems) {
  const [indexesById, setIndexesById] = useState(() => mapIdsToIndexes(sortedItems));
  const items = useMemo(() => {
    const getSortKey = ({ id, createdAt }) => indexesById.get(id) ?? -createdAt;
    return [...sortedItems].sort((first, second) => getSortKey(first) - getSortKey(second));
  }, [sortedItems, indexesById]);
  return {
    items,
    isOrderStale: items.some((item, index) => item !== sortedItems[index]),
    applyOrder: () => setIndexesById(mapIdsToIndexes(sortedItems)),
  };
}
