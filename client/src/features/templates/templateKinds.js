import { formatCount } from '@roamfold/domain/text';

export const TEMPLATE_KINDS = {
  itinerary: {
    label: 'Itinerary',
    filterLabel: 'Itineraries',
    icon: 'map-outline',
    tone: 'neutral',
    nouns: ['activity', 'activities'],
  },
  packing: {
    label: 'Packing list',
    filterLabel: 'Packing',
    icon: 'shirt-outline',
    tone: 'accent',
    nouns: ['item'],
  },
  guide: {
    label: 'Guide',
    filterLabel: 'Guides',
    icon: 'book-outline',
    tone: 'teal',
    nouns: ['section'],
  },
};

/** "Itinerary · 3 days · 9 activities" */
export function describeTemplate({ kind, dayCount, itemCount }) {
  const { label, nouns } = TEMPLATE_KINDS[kind];
  return [label, dayCount && formatCount(dayCount, 'day'), formatCount(itemCount, ...nouns)]
    .filter(Boolean)
    .join(' · ');
}
