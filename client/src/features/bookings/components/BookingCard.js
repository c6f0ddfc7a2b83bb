import { getBookingEnds, getBookingType } from '@roamfold/domain/bookings';
import { memo } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { openLinkWithNotice, openPlaceWithNotice } from '../../../components/externalApps';
import { Icon, IconCircle } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../styles/theme';
import { ParticipantsLine } from '../../participants/components/ParticipantsLine';
import { RecordMarks } from '../../syncStatus/components/RecordMarks';
import { formatBookingSummary, getBookingAppearance } from '../bookingTexts';
import { BookingSchedule } from './BookingSchedule';
import { ConfirmationCode } from './ConfirmationCode';

function openTarget(booking) {
  if (booking.url) openLinkWithNotice(booking.url);
  else openPlaceWithNotice(getBookingEnds(booking).start.place);
}

/** Tapping a map or link opens it; tapping any other booking selects it. */
export const BookingCard = memo(function BookingCard({ tripId, booking, onSelect }) {
  const styles = useStyles();
  const isShortcut = ['map', 'link'].includes(getBookingType(booking));
  const selectBooking = () => onSelect(booking.id);
  return (
    <Card testID="booking-card" isPadded={false} style={styles.card}>
      <View style={styles.body}>
        <Touchable
          onPress={isShortcut ? () => openTarget(booking) : selectBooking}
          style={styles.main}
        >
          <Row gap="md">
            <IconCircle name={getBookingAppearance(booking).icon} tone="teal" />
            <View style={styles.titles}>
              <Text variant="strong" numberOfLines={2}>
                {booking.title}
              </Text>
              <Text variant="meta" color={isShortcut ? 'teal' : 'textMuted'} numberOfLines={2}>
                {formatBookingSummary(booking)}
              </Text>
            </View>
            {!isShortcut && <Icon name="chevron-forward" size={18} color="textMuted" />}
          </Row>
          <BookingSchedule booking={booking} />
          <ParticipantsLine isCompact tripId={tripId} record={booking} />
        </Touchable>
        {isShortcut && (
          <IconButton
            icon="ellipsis-horizontal"
            label={`Details of ${booking.title}`}
            onPress={selectBooking}
            style={styles.detailsButton}
          />
        )}
      </View>
      {booking.confirmationCode ? (
        <ConfirmationCode code={booking.confirmationCode} style={styles.code} />
      ) : null}
      <RecordMarks tripId={tripId} record={booking} />
    </Card>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { marginBottom: spacing.md, overflow: 'visible' },
  body: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1, padding: spacing.lg, gap: spacing.md },
  titles: { flex: 1 },
  detailsButton: { marginRight: spacing.xs },
  code: { borderTopWidth: 1, borderColor: colors.border },
}));
