import { useNavigation } from '@react-navigation/native';
import { findLegOnDate } from '@roamfold/domain/bookings';
import { formatCount, joinDetails } from '@roamfold/domain/text';
import { formatDate, getDayCount } from '@roamfold/domain/time';
import { describeDates } from '../../journeys/journeyTexts';
import { MemoryRow } from './MemoryRow';

export function TripRow({ trip, routeName, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <MemoryRow
      trip={trip}
      title={trip.title}
      detail={describeDates(trip)}
      onPress={() => navigation.navigate(routeName, { tripId: trip.id })}
      {...rowProps}
    />
  );
}

/** Takes one result of `listAnniversaries`. */
export function AnniversaryRow({ anniversary: { trip, date, yearCount }, style }) {
  return (
    <TripRow
      trip={trip}
      routeName="Recap"
      eyebrow={`${formatCount(yearCount, 'year')} ago today`}
      detail={`Day ${getDayCount(trip.startDate, date)}, in ${findLegOnDate(trip, date).destinationName}`}
      style={style}
    />
  );
}

/** Takes one entry of a journal query's result, and the user's `trips` to name its trip. */
export function EntryRow({ result, trips, style }) {
  const { tripId, entryId, takenAt, placeName, photoKey, excerpt } = result;
  const navigation = useNavigation();
  const tripTitle = trips.find(({ id }) => id === tripId)?.title;
  return (
    <MemoryRow
      photoKey={photoKey}
      eyebrow={joinDetails(formatDate(takenAt.slice(0, 10)), tripTitle)}
      title={placeName ?? 'Journal entry'}
      detail={excerpt}
      onPress={() => navigation.navigate('JournalEntry', { tripId, entryId })}
      style={style}
    />
  );
}
