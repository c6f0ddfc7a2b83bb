import { joinDetails } from '@roamfold/domain/text';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../styles/theme';
import { formatEntryDetails, getBookingAppearance } from '../bookingTexts';

/** One entry of `useBookingEntries`, compact enough for a day's plan. */
export const BookingDayRow = memo(function BookingDayRow({ entry, onSelect }) {
  const styles = useStyles();
  const { booking, time } = entry;
  const details = joinDetails(time, formatEntryDetails(entry));
  return (
    <Touchable
      testID={`booking-on-${entry.date}`}
      label={`${booking.title}, ${details}`}
      onPress={() => onSelect({ tripId: booking.tripId, bookingId: booking.id })}
      style={styles.row}
    >
      <Icon name={getBookingAppearance(booking).icon} color="teal" style={styles.icon} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={1}>
          {booking.title}
        </Text>
        <Text variant="meta" color="teal" numberOfLines={1}>
          {details}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="teal" />
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: {
    flexGrow: 1,
    minHeight: 48,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.tealTint,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  icon: { width: 31, textAlign: 'center' },
  texts: { flex: 1 },
}));
