import { groupPackingItems, isOwnPackingItem, isPackedForUser } from '@roamfold/domain/packing';

export const PACKING_FILTERS = {
  all: { label: 'All', isIncluded: () => true },
  unpacked: {
    label: 'To pack',
    isIncluded: (item, userId) => !isPackedForUser(item, userId),
    emptyState: { icon: 'checkmark-done', title: 'All packed', message: 'Have a good trip.' },
  },
  own: {
    label: 'Mine',
    isGroupOnly: true,
    isIncluded: isOwnPackingItem,
    emptyState: {
      icon: 'person-outline',
      title: 'Nothing for you yet',
      message: 'Your private items, what everyone needs and what’s assigned to you show here.',
    },
  },
};

/** Returns category and item rows. They hold no item content, so a tick leaves them equal. */
export function listPackingRows(items, filterName, userId) {
  const { isIncluded } = PACKING_FILTERS[filterName];
  return groupPackingItems(items.filter((item) => isIncluded(item, userId))).flatMap((group) => [
    { key: `category/${group.category}`, category: group.category },
    ...group.items.map(({ id, scope }, index) => ({
      key: `${scope}/${id}`,
      id,
      scope,
      isFirst: index === 0,
      isLast: index === group.items.length - 1,
    })),
  ]);
}
