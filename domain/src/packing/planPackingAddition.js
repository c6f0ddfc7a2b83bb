import { getPackingKey } from './categories.js';
import { MAX_PACKING_ITEM_COUNT } from './packingKinds.js';

/** Partitions `items` by what adding them to the shared `existingItems` does with each. */
export function planPackingAddition(existingItems, items) {
  const nameKeys = new Set(existingItems.map(({ name }) => getPackingKey(name)));
  const plan = { addedItems: [], duplicateItems: [], overflowItems: [] };
  for (const item of items) {
    const nameKey = getPackingKey(item.name);
    const isFull = existingItems.length + plan.addedItems.length >= MAX_PACKING_ITEM_COUNT;
    if (nameKeys.has(nameKey)) plan.duplicateItems.push(item);
    else if (isFull) plan.overflowItems.push(item);
    else plan.addedItems.push(item);
    nameKeys.add(nameKey);
  }
  return plan;
}
