import { formatCount, joinDetails } from '@roamfold/domain/text';

export const TEMPLATE_KINDS = {
  itinerary: {
    label: 'Itinerary',
    filterLabel: 'Itineraries',
    icon: 'map-outline',
    tone: 'neutral',
    itemNoun: 'item',
  },
  packing: {
    label: 'Packing list',
    filterLabel: 'Packing',
    icon: 'shirt-outline',
    tone: 'accent',
    itemNoun: 'item',
  },
  guide: {
    label: 'Guide',
    filterLabel: 'Guides',
    icon: 'book-outline',
    tone: 'teal',
    itemNoun: 'section',
  },
};

/** "Itinerary · 3 days · 9 items" */
export function describeTemplate({ kind, dayCount, itemCount }) {
  const { label, itemNoun } = TEMPLATE_KINDS[kind];
  return joinDetails(
    label,
    dayCount && formatCount(dayCount, 'day'),
    formatCount(itemCount, itemNoun),
  );
}
