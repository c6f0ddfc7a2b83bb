import { findLegOnDate } from '@roamfold/domain/bookings';
import { parseCalendarBookings, planBookingImport } from '@roamfold/domain/formats';
import { findPlaces, loadPlaceIndex } from '@roamfold/domain/places';
import { formatCount } from '@roamfold/domain/text';
import { formatLocalDateTime, formatTimezoneName } from '@roamfold/domain/time';
import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { pickTextFile } from '../../../services/documentPicker';
import { createTripScreen } from '../../tripData/createTripScreen';
import { useTrip, useTripRecords } from '../../tripData/hooks/useTrip';
import { attemptEdit, useTripEditor } from '../../tripData/hooks/useTripEditor';
import { ImportPreview } from '../components/ImportPreview';
import { useFileTask } from '../hooks/useFileTask';

function describeSchedule({ startAt, startTimezone, endAt, endTimezone }) {
  const describeEnd = (localTime, timezone) =>
    formatLocalDateTime(localTime) +
    (localTime.includes('T') ? ` ${formatTimezoneName(timezone)}` : '');
  return (
    describeEnd(startAt, startTimezone) + (endAt ? ` to ${describeEnd(endAt, endTimezone)}` : '')
  );
}

/** A browser that is offline may lack the index; times are then shown in the trip's zone. */
async function loadAirportFinder() {
  const placeIndex = await loadPlaceIndex().catch(() => null);
  return (code) =>
    placeIndex &&
    findPlaces(placeIndex, code, 1, { isAirportOnly: true }).find(
      ({ iataCode }) => iataCode === code,
    );
}

function ImportBookings({ tripId, navigation }) {
  const trip = useTrip(tripId);
  const existingBookings = useTripRecords(tripId, 'bookings');
  const editor = useTripEditor(tripId);
  const [parsedBookings, setParsedBookings] = useState(null);
  const { errorMessage, isRunning, runTask } = useFileTask();

  async function chooseFile() {
    const text = await pickTextFile();
    if (text === null) return;
    const lookups = {
      findAirport: await loadAirportFinder(),
      findTimezoneOnDate: (date) => findLegOnDate(trip, date).timezone,
    };
    setParsedBookings(parseCalendarBookings(text, trip.timezone, lookups));
  }

  function addBookings(bookings) {
    const mutationId = editor.runMutation('addBookings', { bookings });
    editor.offerUndo(mutationId, `Added ${formatCount(bookings.length, 'booking')}`);
    navigation.popTo('TripHub', { tripId, tab: 'bookings' });
  }

  if (parsedBookings?.length > 0) {
    const plan = planBookingImport(existingBookings, parsedBookings);
    return (
      <ImportPreview
        noun="booking"
        rows={plan.map((booking) => ({
          ...booking,
          details: booking.startAt && describeSchedule(booking),
        }))}
        onAccept={() => attemptEdit(() => addBookings(plan.filter(({ problem }) => !problem)))}
        onCancel={() => setParsedBookings(null)}
      />
    );
  }
  const message = errorMessage ?? (parsedBookings && 'That calendar has no events.');
  return (
    <Screen title="Import bookings" subtitle={trip.title} isScrollable>
      {message && <Banner tone="danger" message={message} />}
      <EmptyState
        icon="calendar-outline"
        title="Skip the retyping"
        message="Airlines, railways and hotels attach a calendar (.ics) file to their confirmations."
        action={{
          label: 'Choose a file',
          isLoading: isRunning,
          onPress: () => runTask(chooseFile),
        }}
      />
    </Screen>
  );
}

export const ImportBookingsScreen = createTripScreen('Import bookings', ImportBookings);
