import { useState } from 'react';
import { Button } from '../../../components/Button';
import { showErrorNotice } from '../../../components/Notice';
import { GuideSection } from '../../guides/components/GuideSection';
import { PackingSection } from '../../templates/components/PackingSection';
import { TemplateSection } from '../../templates/components/TemplateActions';
import { DaySection } from '../components/DaySection';
import { ListHeading } from '../components/ElementList';
import { EntrySection } from '../components/EntrySection';
import { RouteSection } from '../components/RouteSection';

/** The snapshot's section types in reading order. Each component takes `{ post, section }`. */
const SECTION_TYPES = [
  { type: 'template', component: TemplateSection },
  { type: 'route', component: RouteSection },
  { type: 'day', component: DaySection, heading: 'Day by day', collapsedCount: 3 },
  { type: 'packing', component: PackingSection },
  { type: 'guide', component: GuideSection },
  { type: 'entry', component: EntrySection, heading: 'From the journal' },
];

/**
 * Returns the list rows of a snapshot, for Post Detail and the preview. `chunkQuery` loads the
 * further days of a snapshot that spans several documents.
 */
export function useSectionElements(post, sections, chunkQuery = {}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { hasNextPage, fetchNextPage, isFetching } = chunkQuery;

  function showMoreDays() {
    setIsExpanded(true);
    if (hasNextPage) fetchNextPage().unwrap().catch(showErrorNotice);
  }

  return SECTION_TYPES.flatMap(({ type, component: Section, heading, collapsedCount }) => {
    const typeSections = sections.filter((section) => section.type === type);
    const shownSections = isExpanded ? typeSections : typeSections.slice(0, collapsedCount);
    const hasMore = collapsedCount && (hasNextPage || shownSections.length < typeSections.length);
    return [
      heading && typeSections.length > 0 && <ListHeading key={type}>{heading}</ListHeading>,
      ...shownSections.map((section, index) => (
        <Section key={`${type}-${index}`} post={post} section={section} />
      )),
      hasMore && (
        <Button
          key="more"
          label={hasNextPage ? 'Show more days' : `Show all ${typeSections.length} days`}
          variant="secondary"
          isLoading={isFetching}
          onPress={showMoreDays}
        />
      ),
    ];
  }).filter(Boolean);
}
