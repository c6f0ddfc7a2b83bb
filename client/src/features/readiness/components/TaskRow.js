import { taskKind } from '@roamfold/domain/readiness';
import { formatWeekdayDate } from '@roamfold/domain/time';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Checkbox } from '../../../components/Checkbox';
import { Text } from '../../../components/Text';
import { spacing } from '../../../styles/tokens';
import { RecordMarks } from '../../syncStatus/components/RecordMarks';
import { useTrip } from '../../tripData/hooks/useTrip';
import { attemptEdit, useTripEditor } from '../../tripData/hooks/useTripEditor';
import { useTripMember } from '../../tripData/hooks/useTripMembers';

export function TaskRow({ task, today, onEdit }) {
  const { tripId, title, dueDate, assigneeId, isDone } = task;
  const trip = useTrip(tripId);
  const editor = useTripEditor(tripId);
  const assignee = useTripMember(trip, trip.memberIds.includes(assigneeId) ? assigneeId : null);
  const isOverdue = !isDone && dueDate !== null && dueDate < today;
  const dueText = dueDate && `${isOverdue ? 'Was due' : 'Due'} ${formatWeekdayDate(dueDate)}`;
  const details = [dueText, assignee?.name].filter(Boolean);

  return (
    <Card isPadded={false} style={styles.card}>
      <Checkbox
        label={[title, ...details].join(', ')}
        isChecked={isDone}
        onChange={(isChecked) =>
          attemptEdit(() => editor.updateRecord(taskKind, task, { isDone: isChecked }))
        }
        style={styles.checkbox}
      >
        <View style={styles.texts}>
          <Text variant="strong" color={isDone ? 'textMuted' : 'text'}>
            {title}
          </Text>
          {details.length > 0 && (
            <Text variant="meta" color={isOverdue ? 'danger' : 'textMuted'}>
              {details.join(' · ')}
            </Text>
          )}
        </View>
      </Checkbox>
      <IconButton
        icon="ellipsis-horizontal"
        color="textMuted"
        label={`Edit ${title}`}
        onPress={() => onEdit(task)}
      />
      <RecordMarks tripId={tripId} record={task} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginBottom: spacing.sm,
    paddingRight: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'visible',
  },
  checkbox: { flex: 1, minHeight: 60, paddingVertical: spacing.sm, paddingLeft: spacing.lg },
  texts: { flex: 1 },
});
