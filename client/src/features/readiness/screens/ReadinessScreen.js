import { convertFromDeviceDate } from '@roamfold/domain/time';
import { useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { spacing } from '../../../styles/tokens';
import { createTripScreen } from '../../tripData/createTripScreen';
import { useTrip } from '../../tripData/hooks/useTrip';
import { CheckCard } from '../components/CheckCard';
import { TaskFormSheet } from '../components/TaskFormSheet';
import { TaskRow } from '../components/TaskRow';
import { useReadiness } from '../hooks/useReadiness';

function buildSections({ tasks, checks }) {
  const dismissedChecks = checks?.filter(({ isDismissed }) => isDismissed) ?? [];
  return [
    {
      key: 'Tasks',
      data: tasks,
      emptyText: 'Visas, insurance, vaccinations: add what needs doing before you go.',
    },
    {
      key: 'Checks',
      data: checks?.filter(({ isDismissed }) => !isDismissed) ?? [],
      emptyText: checks
        ? 'Nothing in your plan needs a look.'
        : 'Checks appear once every part of the journey is on this device.',
    },
    ...(dismissedChecks.length > 0 ? [{ key: 'Dismissed', data: dismissedChecks }] : []),
  ];
}

function renderSectionHeader({ section: { key, data, emptyText } }) {
  return (
    <>
      <Text role="heading" aria-level={2} variant="section" style={styles.heading}>
        {key}
      </Text>
      {data.length === 0 && <Text color="textMuted">{emptyText}</Text>}
    </>
  );
}

function Readiness({ tripId }) {
  const trip = useTrip(tripId);
  const sections = buildSections(useReadiness(tripId));
  const today = convertFromDeviceDate(useNow());
  const [editedTask, setEditedTask] = useState(null);
  return (
    <Screen
      title="Get ready"
      subtitle={trip.title}
      footer={<Button icon="add" label="Add task" onPress={() => setEditedTask({ tripId })} />}
    >
      <SectionList
        sections={sections}
        keyExtractor={(item) => `${item.tripId}/${item.id}`}
        stickySectionHeadersEnabled={false}
        windowSize={5}
        contentContainerStyle={styles.list}
        renderSectionHeader={renderSectionHeader}
        renderItem={({ item, section }) =>
          section.key === 'Tasks' ? (
            <TaskRow task={item} today={today} onEdit={setEditedTask} />
          ) : (
            <CheckCard check={item} />
          )
        }
      />
      {editedTask && <TaskFormSheet task={editedTask} onClose={() => setEditedTask(null)} />}
    </Screen>
  );
}

export const ReadinessScreen = createTripScreen('Get ready', Readiness);

const styles = StyleSheet.create({
  list: { padding: spacing.lg, paddingTop: 0 },
  heading: { marginTop: spacing.xl, marginBottom: spacing.sm },
});
