import { getBookingEnds, getLinkHost } from '@roamfold/domain/bookings';
import { hasPosition } from '@roamfold/domain/geo';
import { View } from 'react-native';
import { openLinkWithNotice, openPlaceWithNotice } from '../../../components/externalApps';
import { ListRow } from '../../../components/ListRow';
import { TripMap } from '../../../components/map/TripMap';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../styles/theme';
import { formatEndTimezone } from '../bookingTexts';
import { BookingSchedule } from './BookingSchedule';
import { ConfirmationCode } from './ConfirmationCode';

const MIN_MAP_SPAN_KM = 12;

export function BookingDetails({ booking }) {
  const styles = useStyles();
  const { start, end } = getBookingEnds(booking);
  const markers = [
    { id: 'start', ...start.place },
    { id: 'end', ...end.place },
  ].filter(hasPosition);
  const timezoneTexts = new Set([start, end].filter(({ time }) => time).map(formatEndTimezone));
  const placeName =
    booking.kind === 'flight' && booking.iataCode
      ? `${booking.iataCode} airport`
      : booking.placeName;

  return (
    <>
      {markers.length > 0 && (
        <TripMap
          label={`Map of ${booking.title}`}
          isInteractive={false}
          markers={markers}
          routes={[markers]}
          selectedMarkerId={markers.at(-1).id}
          minSpanKm={MIN_MAP_SPAN_KM}
          style={styles.map}
        />
      )}
      <BookingSchedule booking={booking} />
      {timezoneTexts.size > 0 && (
        <Text variant="meta" color="textMuted">
          {[...timezoneTexts].join(' to ')}
        </Text>
      )}
      {booking.confirmationCode ? (
        <ConfirmationCode code={booking.confirmationCode} style={styles.code} />
      ) : null}
      {booking.note ? <Text selectable>{booking.note}</Text> : null}
      {start.place || booking.url ? (
        <View>
          {start.place && (
            <ListRow
              icon="navigate-outline"
              title="Open in Maps"
              subtitle={placeName}
              hasChevron
              onPress={() => openPlaceWithNotice({ ...start.place, name: placeName })}
            />
          )}
          {booking.url ? (
            <ListRow
              icon="link-outline"
              title="Open link"
              subtitle={getLinkHost(booking.url)}
              hasChevron
              onPress={() => openLinkWithNotice(booking.url)}
            />
          ) : null}
        </View>
      ) : null}
    </>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  map: { height: 160, borderRadius: radii.lg },
  code: { borderRadius: radii.md, backgroundColor: colors.surfaceMuted },
}));
