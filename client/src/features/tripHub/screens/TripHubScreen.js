import { formatDateRange } from '@roamfold/domain/time';
import { useWindowDimensions } from 'react-native';
import { ErrorBoundary } from '../../../components/ErrorBoundary';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { sizes } from '../../../styles/tokens';
import { useTripVisit } from '../../activity/hooks/useTripVisit';
import { PresenceDots } from '../../presence/components/PresenceDots';
import { useOwnPresence } from '../../presence/hooks/usePresence';
import { ReviewButton } from '../../syncStatus/components/ReviewButton';
import { SaveStatus } from '../../syncStatus/components/SaveStatus';
import { StorageBanner } from '../../syncStatus/components/StorageBanner';
import { GroupTripShortcut } from '../../today/components/TripShortcut';
import { createTripScreen } from '../../tripData/createTripScreen';
import { useTrip } from '../../tripData/hooks/useTrip';
import { MemberBar } from '../components/MemberBar';
import { TripMenuButton } from '../components/TripMenuButton';
import { useVisibleDayId } from '../hooks/useVisibleDayId';
import { HUB_TABS } from '../hubTabs';

function TripHub({ tripId, tab, dayId: linkedDayId, navigation }) {
  const trip = useTrip(tripId);
  const activeTab = HUB_TABS.find(({ value }) => value === tab) ?? HUB_TABS[0];
  const [dayId, setDayId] = useVisibleDayId(trip, linkedDayId);
  // In a short window the list needs the row's height, and the trip menu has its destinations.
  const hasShortcutRow = useWindowDimensions().height >= sizes.shortWindowHeight;
  useTripVisit(tripId);
  useOwnPresence(trip, { tab: activeTab.value, dayId: activeTab === HUB_TABS[0] ? dayId : null });

  function jumpToLocation(location) {
    navigation.setParams({ tab: location.tab });
    if (location.dayId) setDayId(location.dayId);
  }

  const tabOptions = HUB_TABS.map(({ value, label }) => ({
    value,
    label,
    accessory: <PresenceDots tripId={tripId} field="tab" value={value} />,
  }));

  return (
    <Screen
      title={trip.title}
      subtitle={
        <SaveStatus tripId={tripId}>
          {trip.journeyId && `Part ${trip.partIndex + 1} · `}
          {formatDateRange(trip.startDate, trip.endDate)}
        </SaveStatus>
      }
      actions={
        <>
          <ReviewButton tripId={tripId} />
          <TripMenuButton trip={trip} />
        </>
      }
      headerContent={
        <>
          <StorageBanner />
          <MemberBar trip={trip} onJump={jumpToLocation} />
          <SegmentedControl
            label="Trip sections"
            options={tabOptions}
            value={activeTab.value}
            onChange={(value) => navigation.setParams({ tab: value })}
          />
          {hasShortcutRow && activeTab === HUB_TABS[0] && <GroupTripShortcut trip={trip} />}
        </>
      }
    >
      <ErrorBoundary key={activeTab.value}>
        <activeTab.component tripId={tripId} dayId={dayId} onDayChange={setDayId} />
      </ErrorBoundary>
    </Screen>
  );
}

export const TripHubScreen = createTripScreen('Trip', TripHub);
