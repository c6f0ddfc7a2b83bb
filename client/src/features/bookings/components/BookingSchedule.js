import { getBookingEnds, getBookingType, hasTwoEnds } from '@roamfold/domain/bookings';
import { formatWeekdayDate } from '@roamfold/domain/time';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../styles/theme';
import { formatBookingDuration, formatDayOffset, formatNightCount } from '../bookingTexts';

function RouteEnd({ end: { date, time, place }, align }) {
  const styles = useStyles();
  const headline = time ?? place?.iataCode;
  const placeText = [time && place?.iataCode, place?.name].filter(Boolean).join(' ');
  return (
    <View style={styles.end}>
      {headline ? (
        <Text variant="page" align={align} maxFontSizeMultiplier={1.3}>
          {headline}
        </Text>
      ) : null}
      {placeText ? (
        <Text variant="label" align={align} numberOfLines={2}>
          {placeText}
        </Text>
      ) : null}
      {date ? (
        <Text variant="meta" color="textMuted" align={align}>
          {formatWeekdayDate(date)}
        </Text>
      ) : null}
    </View>
  );
}

function LodgingEnd({ label, end: { date, time }, align }) {
  const styles = useStyles();
  return (
    <View style={styles.end}>
      <Text variant="card" color={date ? 'text' : 'textMuted'} align={align}>
        {date ? formatWeekdayDate(date) : 'Open'}
      </Text>
      <Text variant="meta" color="textMuted" align={align}>
        {time ? `${label} ${time}` : label}
      </Text>
    </View>
  );
}

function Connector({ text, badgeLabel }) {
  const styles = useStyles();
  return (
    <View style={styles.connector}>
      <Text variant="caption" color="textMuted">
        {text ?? ' '}
      </Text>
      <View style={styles.track}>
        <View style={styles.trackEnd} />
        <View style={styles.trackLine} />
        <View style={[styles.trackEnd, styles.destination]} />
      </View>
      {badgeLabel ? <Badge label={badgeLabel} tone="accent" /> : null}
    </View>
  );
}

/** The two ends of a flight, ride or stay, side by side. Other bookings render nothing. */
export function BookingSchedule({ booking }) {
  const type = getBookingType(booking);
  const { start, end } = getBookingEnds(booking);
  if (type === 'lodging' && start.date) {
    return (
      <Row align="flex-start">
        <LodgingEnd label="Check-in" end={start} />
        <Connector text={formatNightCount(booking)} />
        <LodgingEnd label="Check-out" end={end} align="right" />
      </Row>
    );
  }
  if (!hasTwoEnds(type) || !(start.date || start.place || end.place)) return null;
  return (
    <Row align="flex-start">
      <RouteEnd end={start} />
      <Connector text={formatBookingDuration(booking)} badgeLabel={formatDayOffset(booking)} />
      <RouteEnd end={end} align="right" />
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  end: { flex: 1 },
  connector: { minWidth: 64, paddingTop: 2, alignItems: 'center', gap: spacing.xs },
  track: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  trackLine: { flex: 1, height: 1, backgroundColor: colors.borderStrong },
  trackEnd: {
    width: 7,
    height: 7,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  destination: { backgroundColor: colors.borderStrong },
}));
