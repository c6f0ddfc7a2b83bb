import { getCurrentDate } from '@roamfold/domain/today';
import { getTripStatus } from '@roamfold/domain/time';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { TripMap } from '../../../components/map/TripMap';
import { Screen, ScreenFooter } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Row } from '../../../components/Stack';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { DayChips } from '../../itinerary/components/DayChips';
import { useJournal, usePageLoading } from '../../journal/hooks/useJournal';
import { createTripScreen } from '../../tripData/createTripScreen';
import { useTrip } from '../../tripData/hooks/useTrip';
import { StopPanel } from '../components/StopPanel';
import { useJourneyDays } from '../hooks/useJourneyDays';
import { listJournalStops, listPlanStops } from '../mapStops';

const LAYER_OPTIONS = [
  { value: 'plan', label: 'Plan' },
  { value: 'journal', label: 'Journal' },
];
const EMPTY_MAP_SPAN_KM = 120;

function StopMap({ label, stops, fallbackPlaces, emptyMessage, notice, initialStopId }) {
  const [selectedId, setSelectedId] = useState(initialStopId);
  const index = Math.max(
    stops.findIndex(({ id }) => id === selectedId),
    0,
  );
  const selectStop = ({ id }) => setSelectedId(id);
  const emptyMapProps = { focusPlaces: fallbackPlaces, minSpanKm: EMPTY_MAP_SPAN_KM };
  return (
    <>
      <TripMap
        label={label}
        markers={stops}
        routes={[stops]}
        selectedMarkerId={stops[index]?.id}
        onMarkerPress={selectStop}
        style={styles.map}
        {...(stops.length === 0 && emptyMapProps)}
      />
      <ScreenFooter>
        {notice && <Banner icon="cloud-offline-outline" message={notice} />}
        {stops.length > 0 ? (
          <StopPanel stops={stops} index={index} onSelect={selectStop} />
        ) : (
          <Banner icon="location-outline" message={emptyMessage} />
        )}
      </ScreenFooter>
    </>
  );
}

function getInitialDate(trip) {
  const now = new Date();
  return getTripStatus(trip, now) === 'ongoing' ? getCurrentDate(trip, now) : trip.startDate;
}

function PlanLayer({ trip, journal, linkedDate }) {
  const days = useJourneyDays(journal.parts);
  const [date, setDate] = useState(() => linkedDate ?? getInitialDate(trip));
  const day = days.find(({ id }) => id === date) ?? days[0];
  return (
    <>
      <Row>
        <DayChips tripId={trip.id} days={days} activeDayIndex={day.dayIndex} onSelect={setDate} />
      </Row>
      <StopMap
        label={`Map of day ${day.dayIndex + 1}`}
        stops={listPlanStops(day)}
        fallbackPlaces={[day.leg]}
        emptyMessage="No pins on this day. Give an itinerary item a place to see it here."
      />
    </>
  );
}

function JournalLayer({ journal, stopId }) {
  const isOnline = useIsOnline();
  const stops = useMemo(() => listJournalStops(journal.rows), [journal.rows]);
  usePageLoading(journal);
  return (
    <StopMap
      label="Map of the journal"
      stops={stops}
      initialStopId={stopId ?? stops.at(-1)?.id}
      fallbackPlaces={journal.journey.legs}
      notice={!journal.isComplete && !isOnline && 'Older entries appear when you reconnect.'}
      emptyMessage="Your route appears here as you add places to journal entries."
    />
  );
}

function TripMapContent({ tripId, layer, date, stopId, navigation }) {
  const trip = useTrip(tripId);
  const journal = useJournal(tripId);
  const isJournal = layer === 'journal';
  return (
    <Screen
      title="Map"
      subtitle={trip.title}
      actions={
        <SegmentedControl
          label="Map layers"
          options={LAYER_OPTIONS}
          value={isJournal ? 'journal' : 'plan'}
          onChange={(value) => navigation.setParams({ layer: value })}
          style={styles.layers}
        />
      }
    >
      {isJournal ? (
        <JournalLayer journal={journal} stopId={stopId} />
      ) : (
        <PlanLayer trip={trip} journal={journal} linkedDate={date} />
      )}
    </Screen>
  );
}

export const TripMapScreen = createTripScreen('Map', TripMapContent);

const styles = StyleSheet.create({ map: { flex: 1 }, layers: { minWidth: 150 } });
