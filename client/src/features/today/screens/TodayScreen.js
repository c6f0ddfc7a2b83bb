import { getJourneyProgress } from '@roamfold/domain/journeys';
import { formatCount } from '@roamfold/domain/text';
import { formatWeekdayDate, getLocalDateTime, getTripStatus } from '@roamfold/domain/time';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button, IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { TitledSection } from '../../../components/TitledSection';
import { spacing } from '../../../styles/tokens';
import { BookingDayRow } from '../../bookings/components/BookingDayRow';
import { LazyBookingSheet } from '../../bookings/components/LazyBookingSheet';
import { useBookingEntries } from '../../bookings/hooks/useBookingEntries';
import { useJournal } from '../../journal/hooks/useJournal';
import { describeProgress } from '../../journeys/journeyTexts';
import { createTripScreen } from '../../tripData/createTripScreen';
import { useTrip } from '../../tripData/hooks/useTrip';
import { NextItemCard } from '../components/NextItemCard';
import { TodayItemRow } from '../components/TodayItemRow';
import { useToday } from '../hooks/useToday';

function TodayBookings({ tripId, date }) {
  const entries = useBookingEntries(tripId).get(date);
  const [bookingLocator, setBookingLocator] = useState(null);
  if (!entries) return null;
  return (
    <TitledSection title="Bookings">
      {entries.map((entry) => (
        <BookingDayRow
          key={`${entry.booking.id}/${entry.role}`}
          entry={entry}
          onSelect={setBookingLocator}
        />
      ))}
      {bookingLocator && (
        <LazyBookingSheet {...bookingLocator} onClose={() => setBookingLocator(null)} />
      )}
    </TitledSection>
  );
}

function describeDay({ items: [firstItem, ...otherItems] }) {
  if (!firstItem) return 'Nothing planned yet';
  const moreText = otherItems.length > 0 && `and ${otherItems.length} more`;
  return [firstItem.time, firstItem.title, moreText].filter(Boolean).join(' ');
}

function Today({ tripId, navigation }) {
  const trip = useTrip(tripId);
  const { parts, rows } = useJournal(tripId);
  const { now, day, nextDay, nextItem } = useToday(trip);
  const openHub = (params) => navigation.navigate('TripHub', { tripId, ...params }, { pop: true });

  if (getTripStatus(trip, now) !== 'ongoing') {
    return (
      <Screen title="Today" subtitle={trip.title}>
        <EmptyState
          icon="sunny-outline"
          title="You’re not on this trip today"
          message="While you travel, this shows what’s next and the day’s bookings."
          action={{ label: 'Open the itinerary', onPress: () => openHub({ tab: 'itinerary' }) }}
        />
      </Screen>
    );
  }

  const localTime = getLocalDateTime(now, day.leg.timezone).slice(11);
  const entryCount = rows.filter(({ entry }) => entry.takenAt.startsWith(day.date)).length;
  return (
    <Screen
      isScrollable
      title={`Today · ${describeProgress(getJourneyProgress(parts, now))}`}
      subtitle={`${formatWeekdayDate(day.date)}, ${localTime} in ${day.leg.destinationName}`}
      actions={
        <IconButton
          icon="map-outline"
          label="Today’s map"
          onPress={() => navigation.navigate('TripMap', { tripId })}
        />
      }
      footer={
        <Button
          variant={nextItem ? 'primary' : 'accent'}
          icon="create-outline"
          label="Write about today"
          onPress={() => navigation.navigate('JournalComposer', { tripId })}
        />
      }
    >
      {nextItem ? (
        <NextItemCard tripId={tripId} day={day} item={nextItem} now={now} />
      ) : (
        <Banner
          tone="teal"
          icon={day.items.length > 0 ? 'moon-outline' : 'cafe-outline'}
          title={day.items.length > 0 ? 'That’s all for today' : 'A free day'}
          message="Write down how it went while it’s fresh."
        />
      )}
      <TodayBookings tripId={tripId} date={day.date} />
      {day.items.length > 0 && (
        <TitledSection title="Plan">
          <Card isPadded={false} style={styles.plan}>
            {day.items.map((item) => (
              <TodayItemRow key={item.id} tripId={tripId} item={item} />
            ))}
          </Card>
        </TitledSection>
      )}
      <Card style={styles.plan}>
        <ListRow
          hasChevron
          icon="book-outline"
          title="Journal"
          subtitle={
            entryCount > 0
              ? `${formatCount(entryCount, 'entry', 'entries')} today`
              : 'Nothing written today'
          }
          onPress={() => openHub({ tab: 'journal' })}
        />
        {nextDay && (
          <ListRow
            hasChevron
            icon="calendar-outline"
            title="Tomorrow"
            subtitle={describeDay(nextDay)}
            onPress={() => openHub({ tab: 'itinerary', dayId: nextDay.id })}
          />
        )}
      </Card>
    </Screen>
  );
}

export const TodayScreen = createTripScreen('Today', Today);

const styles = StyleSheet.create({ plan: { paddingVertical: spacing.xs } });
