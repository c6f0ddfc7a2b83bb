import { useNavigation } from '@react-navigation/native';
import { formatCount, joinDetails } from '@roamfold/domain/text';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { spacing } from '../../../styles/tokens';
import { useReadiness } from '../hooks/useReadiness';

function describeReadiness({ tasks, checks }) {
  const taskCount = tasks.filter(({ isDone }) => !isDone).length;
  const checkCount = checks?.filter(({ isDismissed }) => !isDismissed).length;
  const text = joinDetails(
    taskCount > 0 && `${formatCount(taskCount, 'task')} to do`,
    checkCount > 0 && `${formatCount(checkCount, 'thing')} to check`,
  );
  return text || (checks ? 'Nothing left to do' : 'Tasks and checks');
}

export function ReadinessLink({ tripId }) {
  const navigation = useNavigation();
  return (
    <Card style={{ paddingVertical: spacing.xs }}>
      <ListRow
        icon="checkmark-done-outline"
        title="Get ready"
        subtitle={describeReadiness(useReadiness(tripId))}
        hasChevron
        onPress={() => navigation.navigate('Readiness', { tripId })}
      />
    </Card>
  );
}
