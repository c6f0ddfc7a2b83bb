import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@roamfold/domain/text';
import {
  formatDateRange,
  formatLocalDateTime,
  formatShortDate,
  formatWeekdayDate,
  getDayCount,
} from '@roamfold/domain/time';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { spacing } from '../../../styles/tokens';
import { attemptEdit, useTripEditor } from '../../tripData/hooks/useTripEditor';

function describeNights(dates) {
  const isConsecutive = getDayCount(dates[0], dates.at(-1)) === dates.length;
  const dateText = isConsecutive
    ? formatDateRange(dates[0], dates.at(-1))
    : dates.map(formatShortDate).join(', ');
  return `${formatCount(dates.length, 'night')}: ${dateText}`;
}

const DESCRIBERS_BY_TYPE = {
  lodging: ({ leg, dates }) => ({
    icon: 'bed-outline',
    title: `Nowhere to stay in ${leg.destinationName}`,
    subtitle: describeNights(dates),
  }),
  transport: ({ leg, previousLeg }) => ({
    icon: 'navigate-outline',
    title: `No transport to ${leg.destinationName}`,
    subtitle: `From ${previousLeg.destinationName}, around ${formatWeekdayDate(leg.startDate)}`,
  }),
  overlap: ({ bookings }) => ({
    icon: 'copy-outline',
    title: 'Two bookings overlap',
    subtitle: bookings.map(({ title }) => `“${title}”`).join(' and '),
  }),
  outside: ({ bookings: [{ title, startAt }] }) => ({
    icon: 'calendar-outline',
    title: 'A booking is outside the trip',
    subtitle: `“${title}”, ${formatLocalDateTime(startAt)}`,
  }),
  detached: ({ startDate, expectedStartDate }) => ({
    icon: 'unlink-outline',
    title: 'Two parts don’t join up',
    subtitle: `One starts on ${formatShortDate(startDate)} instead of ${formatShortDate(expectedStartDate)}`,
  }),
};

export function CheckCard({ check }) {
  const { id: checkId, type, tripId, isDismissed } = check;
  const navigation = useNavigation();
  const editor = useTripEditor(tripId);
  const { icon, title, subtitle } = DESCRIBERS_BY_TYPE[type](check);
  const toggleDismissal = () =>
    attemptEdit(() =>
      editor.runMutation('setCheckDismissed', { checkId, isDismissed: !isDismissed }),
    );

  function openRemedy() {
    if (type === 'detached') navigation.navigate('RouteEditor', { tripId });
    else navigation.popTo('TripHub', { tripId, tab: 'bookings' });
  }

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconCircle name={icon} tone={isDismissed ? 'neutral' : 'accent'} />}
        title={title}
        subtitle={subtitle}
        onPress={openRemedy}
        trailing={
          <IconButton
            icon={isDismissed ? 'arrow-undo-outline' : 'close'}
            color="textMuted"
            label={`${isDismissed ? 'Bring back' : 'Dismiss'}: ${title}`}
            onPress={toggleDismissal}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, paddingVertical: spacing.xs, paddingRight: spacing.xs },
});
