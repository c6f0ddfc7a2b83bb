import { summarizeAnswers } from '@roamfold/domain/answers';
import { useMemo, useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { IconCircle } from '../../../components/Icon';
import { useContentBottomPadding } from '../../../components/Screen';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { spacing } from '../../../styles/tokens';
import { MemberMustDosCard, SummaryItemCard } from './summaryCards';

/** Keeps the later sections within reach on a trip with hundreds of ideas. */
const PREVIEW_ROW_COUNT = 4;

/** A row is `{ key, item }`, or `{ key, userId, items }` for a member's unscheduled must-dos. */
function buildSections({ agreedItems, disputedItems, unscheduledMustDos }, expandedUserId) {
  const createItemRows = (items, rowProps) =>
    items.map((item) => ({ key: item.id, item, ...rowProps }));
  const memberRows = unscheduledMustDos.flatMap(({ userId, items }) => [
    { key: `member:${userId}`, userId, items },
    ...(userId === expandedUserId ? createItemRows(items, { isIndented: true }) : []),
  ]);
  return [
    {
      title: 'Everyone wants',
      icon: 'heart',
      tone: 'success',
      emptyText: 'What everyone has answered and nobody would skip appears here.',
      isTruncatable: true,
      data: createItemRows(agreedItems),
    },
    {
      title: 'Split opinions',
      icon: 'git-compare',
      tone: 'danger',
      emptyText: 'Nobody would skip someone else’s must-do.',
      isTruncatable: true,
      data: createItemRows(disputedItems, { isDisputed: true }),
    },
    {
      title: 'Must-dos without a day',
      icon: 'star',
      tone: 'accent',
      emptyText: 'Nobody has a must-do waiting for a day.',
      data: memberRows,
    },
  ];
}

/** Where the group stands on the ideas and scheduled items of `days`. */
export function AnswerSummary({ trip, days, onSelectItem }) {
  const paddingBottom = useContentBottomPadding();
  const [expandedUserId, setExpandedUserId] = useState(null);
  const [fullSectionTitles, setFullSectionTitles] = useState([]);
  const sections = useMemo(() => {
    const items = days.flatMap((day) => day.items);
    return buildSections(summarizeAnswers(items, trip.memberIds), expandedUserId).map((section) => {
      const isTruncated = section.isTruncatable && !fullSectionTitles.includes(section.title);
      const data = isTruncated ? section.data.slice(0, PREVIEW_ROW_COUNT) : section.data;
      return { ...section, data, rowCount: section.data.length };
    });
  }, [days, trip.memberIds, expandedUserId, fullSectionTitles]);

  function renderSectionFooter({ section: { title, data, rowCount, emptyText } }) {
    if (rowCount === 0) return <Text color="textMuted">{emptyText}</Text>;
    if (rowCount === data.length) return null;
    const showAllRows = () => setFullSectionTitles([...fullSectionTitles, title]);
    return (
      <Button variant="plain" isCompact label={`Show all ${rowCount}`} onPress={showAllRows} />
    );
  }

  function renderRow({ item: { key, ...row } }) {
    if (row.item) return <SummaryItemCard {...row} trip={trip} onSelect={onSelectItem} />;
    const isExpanded = row.userId === expandedUserId;
    const toggleRow = () => setExpandedUserId(isExpanded ? null : row.userId);
    return <MemberMustDosCard {...row} trip={trip} isExpanded={isExpanded} onToggle={toggleRow} />;
  }

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      windowSize={5}
      initialNumToRender={16}
      contentContainerStyle={[styles.list, { paddingBottom }]}
      renderItem={renderRow}
      renderSectionHeader={({ section: { title, icon, tone } }) => (
        <Row style={styles.header}>
          <IconCircle name={icon} tone={tone} size={28} />
          <Text role="heading" aria-level={2} variant="card" style={styles.texts}>
            {title}
          </Text>
        </Row>
      )}
      renderSectionFooter={renderSectionFooter}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  header: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
  texts: { flex: 1 },
});
