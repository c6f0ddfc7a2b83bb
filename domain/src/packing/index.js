export {
  getPackingKey,
  groupPackingItems,
  PACKING_CATEGORIES,
  suggestPackingCategory,
} from './categories.js';
export { listPackingEssentials } from './essentials.js';
export {
  getPackingKind,
  MAX_PACKING_ITEM_COUNT,
  MAX_PACKING_QUANTITY,
  packingContentSchema,
  packingFormSchema,
  packingItemKind,
  privatePackingItemKind,
} from './packingKinds.js';
export { packingMutations } from './packingMutations.js';
export {
  countPackers,
  getGroupPackingProgress,
  getUserPackingProgress,
  isOwnPackingItem,
  isPackedForUser,
} from './packingProgress.js';
export { parsePackingEntry } from './parsePackingEntry.js';
export { planPackingAddition } from './planPackingAddition.js';
