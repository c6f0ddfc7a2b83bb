import { getJourneyProgress, listDatedLegs } from '@roamfold/domain/journeys';
import { useMemo } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Screen, useContentBottomPadding } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { useNow } from '../../../hooks/useNow';
import { spacing } from '../../../styles/tokens';
import { ReadinessLink } from '../../readiness/components/ReadinessLink';
import { createTripScreen } from '../../tripData/createTripScreen';
import { JourneySummary } from '../components/JourneySummary';
import { LegTimelineRow } from '../components/LegTimelineRow';
import { RouteMap } from '../components/RouteMap';
import { useJourneyParts } from '../hooks/useJourneyParts';
import { describeDates } from '../journeyTexts';

function Overview({ tripId, navigation }) {
  const parts = useJourneyParts(tripId);
  const now = useNow();
  const paddingBottom = useContentBottomPadding();
  const sections = useMemo(
    () => parts.map((part) => ({ key: part.id, part, data: listDatedLegs(part) })),
    [parts],
  );
  const legs = useMemo(() => sections.flatMap(({ data }) => data), [sections]);
  const progress = getJourneyProgress(parts, now);

  const renderPartHeader = ({ section: { part } }) => {
    const title = parts.length > 1 ? `Part ${parts.indexOf(part) + 1}` : 'Route';
    return (
      <ListRow
        title={title}
        subtitle={describeDates(part)}
        style={styles.partHeader}
        trailing={
          <Button
            variant="secondary"
            isCompact
            label="Replan"
            accessibilityLabel={`Replan ${title.toLowerCase()}`}
            onPress={() => navigation.navigate('RouteEditor', { tripId: part.id })}
          />
        }
      />
    );
  };

  const renderLeg = ({ item: leg, section: { part } }) => (
    <LegTimelineRow
      leg={leg}
      previousLeg={legs[legs.indexOf(leg) - 1]}
      number={legs.indexOf(leg) + 1}
      isCurrent={leg.startDate <= progress.currentDate && progress.currentDate <= leg.endDate}
      now={now}
      onPress={() =>
        navigation.popTo('TripHub', { tripId: part.id, dayId: part.dayIds[leg.firstDayIndex] })
      }
    />
  );

  return (
    <Screen title="Overview" subtitle={parts[0].title}>
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[styles.list, { paddingBottom }]}
        renderSectionHeader={renderPartHeader}
        renderItem={renderLeg}
        ListHeaderComponent={
          <Stack gap="md">
            <RouteMap legs={legs} height={240} />
            <JourneySummary legs={legs} progress={progress} />
            <ReadinessLink tripId={tripId} />
          </Stack>
        }
        ListFooterComponent={
          <Button
            variant="secondary"
            icon="arrow-forward"
            label="Continue the journey"
            onPress={() => navigation.navigate('ContinueJourney', { tripId: parts.at(-1).id })}
            style={styles.continueButton}
          />
        }
      />
    </Screen>
  );
}

export const JourneyOverviewScreen = createTripScreen('Overview', Overview);

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
  partHeader: { marginTop: spacing.md, paddingLeft: spacing.xs },
  continueButton: { marginTop: spacing.xl },
});
