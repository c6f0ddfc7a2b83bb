import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Screen, useContentBottomPadding } from '../../../components/Screen';
import { EmptyState, LoadingState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../hooks/useAccount';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../styles/tokens';
import { ReceivedInvitations } from '../../invites/components/ReceivedInvitations';
import { AnniversaryRow } from '../../memories/components/linkedRows';
import { MemoriesBar } from '../../memories/components/MemoriesBar';
import { useJourneys } from '../../memories/hooks/useJourneys';
import { InboxButton } from '../../notifications/components/InboxButton';
import { RejectedEditsBanner } from '../../syncStatus/components/RejectedEditsBanner';
import { StorageBanner } from '../../syncStatus/components/StorageBanner';
import { TripCard } from '../components/TripCard';
import { describeTripProgress, groupTripsByStatus } from '../tripSections';

export function TripsScreen({ navigation }) {
  const { profile } = useAccount();
  const { trips, isLoading, now, anniversaries } = useJourneys();
  const sections = useMemo(() => groupTripsByStatus(trips, now), [trips, now]);
  const paddingBottom = useContentBottomPadding();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  return (
    <Screen
      header="hero"
      title="Trips"
      subtitle={`Where to next, ${profile.displayName.split(' ')[0]}?`}
      headerContent={trips.length > 0 && <MemoriesBar />}
      actions={
        <>
          <Button
            variant="header"
            isCompact
            icon="enter-outline"
            label="Join"
            accessibilityLabel="Join a trip"
            onPress={() => navigation.navigate('JoinTrip')}
          />
          <InboxButton />
        </>
      }
    >
      <SectionList
        ref={listRef}
        testID="trip-list"
        sections={sections}
        stickySectionHeadersEnabled={false}
        initialNumToRender={8}
        maxToRenderPerBatch={2}
        windowSize={5}
        contentContainerStyle={[styles.list, { paddingBottom }]}
        ListHeaderComponent={<TripsListHeader hasTrips={trips.length > 0} />}
        ListEmptyComponent={
          <NoTripsState isLoading={isLoading} onCreate={() => navigation.navigate('NewTrip')} />
        }
        renderSectionHeader={({ section }) => (
          <Text role="heading" aria-level={2} variant="section" style={styles.sectionTitle}>
            {section.title}
          </Text>
        )}
        renderSectionFooter={({ section }) =>
          section === sections[0] && anniversaries.length > 0 ? (
            <AnniversaryRow anniversary={anniversaries[0]} style={styles.card} />
          ) : null
        }
        renderItem={({ item, section }) => (
          <TripCard
            trip={item}
            progressText={describeTripProgress(item, now)}
            isOngoing={section.status === 'ongoing'}
            style={styles.card}
          />
        )}
      />
    </Screen>
  );
}

function TripsListHeader({ hasTrips }) {
  const isOnline = useIsOnline();
  return (
    <>
      <StorageBanner style={styles.card} />
      <RejectedEditsBanner style={styles.card} />
      <ReceivedInvitations cardStyle={styles.card} />
      {!isOnline && hasTrips && (
        <Banner
          icon="cloud-offline-outline"
          message="You’re offline. Changes are sent when you reconnect."
          style={styles.card}
        />
      )}
    </>
  );
}

function NoTripsState({ isLoading, onCreate }) {
  if (isLoading) {
    return (
      <LoadingState
        rowCount={3}
        rowHeight={200}
        offlineMessage="Your trips appear when you reconnect. You can already start a new one."
      />
    );
  }
  return (
    <EmptyState
      icon="map-outline"
      title="Plan your first trip"
      message="Pick a place and some dates, then plan the days alone or live with friends."
      action={{ label: 'Create a trip', icon: 'add', onPress: onCreate }}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  sectionTitle: { marginTop: spacing.xl, marginHorizontal: spacing.xl },
  card: { marginTop: spacing.md, marginHorizontal: spacing.lg },
});
