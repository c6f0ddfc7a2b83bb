import { formatDate } from '@roamfold/domain/time';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { createTripScreen } from '../../tripData/createTripScreen';
import { useTrip } from '../../tripData/hooks/useTrip';
import { useTripMember } from '../../tripData/hooks/useTripMembers';
import { EntryCard } from '../components/EntryCard';
import { MissingEntryScreen } from '../components/MissingEntryScreen';
import { useViewedEntry } from '../hooks/useViewedEntry';

function Entry({ tripId, entryId, navigation }) {
  const trip = useTrip(tripId);
  const { entry, isMissing } = useViewedEntry(tripId, entryId);
  const author = useTripMember(trip, trip.type === 'group' ? entry?.authorId : null);
  if (!entry) return <MissingEntryScreen isMissing={isMissing} />;
  return (
    <Screen
      isScrollable
      title={formatDate(entry.takenAt.slice(0, 10), 'EEE d MMMM yyyy')}
      subtitle={trip.title}
    >
      <EntryCard tripId={tripId} entry={entry} author={author} isInitiallyExpanded />
      <Button
        variant="secondary"
        icon="book-outline"
        label="Open the journal"
        onPress={() => navigation.navigate('TripHub', { tripId, tab: 'journal' }, { pop: true })}
      />
    </Screen>
  );
}

export const JournalEntryScreen = createTripScreen('Journal entry', Entry);
