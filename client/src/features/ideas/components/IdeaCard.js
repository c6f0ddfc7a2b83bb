import { getAnswer } from '@roamfold/domain/answers';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { useAccount } from '../../../hooks/useAccount';
import { spacing } from '../../../styles/tokens';
import { AnswerPicker } from '../../answers/components/AnswerPicker';
import { useSetAnswer } from '../../answers/hooks/useSetAnswer';
import { ItemSummary } from '../../itinerary/components/ItemSummary';
import { RecordMarks } from '../../syncStatus/components/RecordMarks';

export const IdeaCard = memo(function IdeaCard({ tripId, item, hasPicker, onSelect }) {
  const answer = getAnswer(item, useAccount().userId);
  const setAnswer = useSetAnswer(tripId);
  return (
    <Card testID="idea-card" isPadded={false} style={styles.card}>
      <ItemSummary
        tripId={tripId}
        item={item}
        titleLineCount={2}
        trailing={<Icon name="chevron-forward" size={18} color="textMuted" />}
        onSelect={onSelect}
        style={styles.summary}
      />
      {hasPicker && (
        <AnswerPicker
          label={`Your view of ${item.title}`}
          value={answer?.choice}
          onChange={(choice) => setAnswer(item, { choice })}
          style={styles.picker}
        />
      )}
      <RecordMarks tripId={tripId} record={item} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: spacing.md, overflow: 'visible' },
  summary: { minHeight: 52, padding: spacing.md, paddingLeft: spacing.lg },
  picker: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
