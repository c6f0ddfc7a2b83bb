import { useNavigation } from '@react-navigation/native';
import { getTravelTotals } from '@roamfold/domain/memories';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { EmptyState, LoadingState } from '../../../components/States';
import { spacing } from '../../../styles/tokens';
import { groupTripsByStatus } from '../../trips/tripSections';
import { TripRow } from '../components/linkedRows';
import { OnThisDay } from '../components/OnThisDay';
import { SectionedList } from '../components/SectionedList';
import { WorldCard } from '../components/WorldCard';
import { useJourneys } from '../hooks/useJourneys';

function NoMemoriesState({ isLoading }) {
  const navigation = useNavigation();
  if (isLoading) {
    return (
      <LoadingState
        rowCount={3}
        rowHeight={160}
        offlineMessage="Your memories appear when you reconnect."
      />
    );
  }
  return (
    <EmptyState
      icon="earth-outline"
      title="Your map is waiting"
      message="Once your first trip begins, the countries, days and recaps collect here."
      action={{
        label: 'Create a trip',
        icon: 'add',
        onPress: () => navigation.navigate('NewTrip'),
      }}
    />
  );
}

export function MemoriesScreen() {
  const { trips, journeys, isLoading, now, today, anniversaries } = useJourneys();
  const totals = useMemo(() => getTravelTotals(journeys, now), [journeys, now]);
  const sections = useMemo(
    () =>
      groupTripsByStatus(trips, now)
        .filter(({ status }) => status === 'past')
        .map((section) => ({ ...section, title: section.year })),
    [trips, now],
  );
  return (
    <Screen title="Memories">
      {totals.tripCount === 0 ? (
        <NoMemoriesState isLoading={isLoading} />
      ) : (
        <SectionedList
          sections={sections}
          renderRow={(trip) => <TripRow trip={trip} routeName="Recap" />}
          ListHeaderComponent={
            <Stack gap="xl" style={styles.header}>
              <WorldCard totals={totals} />
              <OnThisDay anniversaries={anniversaries} trips={trips} today={today} />
            </Stack>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.lg } });
