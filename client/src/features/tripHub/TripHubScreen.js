import { formatDateRange } from '@roamfold/domain/time';
import { useState } from 'react';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { createTripScreen } from '../tripData/TripGate';
import { useTrip } from '../tripData/useTrip';
import { HUB_TABS } from './hubTabs';
import { MemberBar } from './MemberBar';
import { TripMenuButton } from './TripMenuButton';

function TripHub({ tripId, tab, navigation }) {
  const trip = useTrip(tripId);
  const activeTab = HUB_TABS.find(({ value }) => value === tab) ?? HUB_TABS[0];
  // The itinerary day in view. Setting it scrolls the itinerary, and it outlives a change of tab.
  const [dayId, setDayId] = useState(trip.dayIds[0]);
  return (
    <Screen
      title={trip.title}
      subtitle={`${formatDateRange(trip.startDate, trip.endDate)} · ${trip.destinationName}`}
      actions={<TripMenuButton trip={trip} />}
      headerContent={
        <>
          <MemberBar trip={trip} />
          <SegmentedControl
            label="Trip sections"
            options={HUB_TABS}
            value={activeTab.value}
            onChange={(value) => navigation.setParams({ tab: value })}
          />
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
