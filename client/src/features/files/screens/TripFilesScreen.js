import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SettingsGroup } from '../../../components/SettingsGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { createTripScreen } from '../../tripData/createTripScreen';
import { useTrip } from '../../tripData/hooks/useTrip';
import { useFileTask } from '../hooks/useFileTask';
import { useTripExports } from '../hooks/useTripExports';

const TITLE = 'Import and export';

function TripFiles({ tripId, navigation }) {
  const trip = useTrip(tripId);
  const [shouldIncludeCodes, setShouldIncludeCodes] = useState(false);
  const [shouldIncludeJournal, setShouldIncludeJournal] = useState(true);
  const tripExports = useTripExports(tripId, { shouldIncludeCodes, shouldIncludeJournal });
  const { errorMessage, isRunning, runTask } = useFileTask();
  const waitingText = useIsOnline()
    ? 'Loading the trip…'
    : 'Part of this isn’t on your device, so it needs a connection.';

  const getImportProps = (routeName) => ({
    hasChevron: true,
    onPress: () => navigation.navigate(routeName, { tripId }),
  });
  const getExportProps = (subtitle, runExport, isReady = tripExports.isReady) => ({
    subtitle: isReady ? subtitle : waitingText,
    isDisabled: isRunning || !isReady,
    onPress: () => runTask(runExport),
  });

  return (
    <Screen
      title={TITLE}
      subtitle={trip.title}
      isScrollable
      footer={errorMessage && <Banner tone="danger" message={errorMessage} />}
    >
      <SettingsGroup title="Import">
        <ListRow
          icon="ticket-outline"
          title="Bookings"
          subtitle="From a calendar (.ics) file"
          {...getImportProps('ImportBookings')}
        />
        <ListRow
          icon="briefcase-outline"
          title="Packing list"
          subtitle="From pasted text or a CSV file"
          {...getImportProps('ImportPacking')}
        />
      </SettingsGroup>
      <SettingsGroup title="Export">
        <ListRow
          icon="calendar-outline"
          title="Calendar"
          {...getExportProps('Plans and dated bookings, as .ics', tripExports.exportCalendar)}
        />
        <ListRow
          icon="print-outline"
          title="PDF"
          {...getExportProps(
            'A copy to print or keep',
            tripExports.exportPdf,
            tripExports.isPdfReady,
          )}
        />
        <ListRow
          icon="navigate-outline"
          title="Route"
          {...getExportProps('For map apps, as GPX', tripExports.exportGpx)}
        />
        <ListRow
          icon="wallet-outline"
          title="Expenses"
          {...getExportProps('For spreadsheets, as CSV', tripExports.exportExpenses)}
        />
      </SettingsGroup>
      <SettingsGroup title="Export options">
        <SwitchRow
          title="Include confirmation codes"
          subtitle="Anyone with the file could change your bookings."
          value={shouldIncludeCodes}
          onChange={setShouldIncludeCodes}
        />
        <SwitchRow
          title="Include the journal in the PDF"
          subtitle="Entries marked “Only me” stay out."
          value={shouldIncludeJournal}
          onChange={setShouldIncludeJournal}
        />
      </SettingsGroup>
    </Screen>
  );
}

export const TripFilesScreen = createTripScreen(TITLE, TripFiles);
