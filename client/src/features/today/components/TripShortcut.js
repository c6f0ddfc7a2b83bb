import { useNavigation } from '@react-navigation/native';
import { getTripStatus } from '@roamfold/domain/time';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useNow } from '../../../hooks/useNow';
import { createStyles, useTheme } from '../../../styles/theme';
import { useToday } from '../hooks/useToday';

const SHORTCUTS_BY_STATUS = {
  planning: { routeName: 'TripMap', title: 'Map', icon: 'map-outline', tone: 'teal' },
  ongoing: { routeName: 'Today', title: 'Today', icon: 'sunny', tone: 'accent' },
  past: { routeName: 'Recap', title: 'Trip recap', icon: 'sparkles', tone: 'teal' },
};

/** Opens what matters most at this point of the trip: its map, today, or its recap. */
export function TripShortcut({ trip, isCompact = false, style }) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const navigation = useNavigation();
  const { now, nextItem } = useToday(trip);
  const status = getTripStatus(trip, now);
  const { routeName, title, icon, tone } = SHORTCUTS_BY_STATUS[status];
  const { background, foreground } = tones[tone];
  const detail =
    status === 'ongoing' && nextItem
      ? [nextItem.time, nextItem.title].filter(Boolean).join(' ')
      : '';
  return (
    <Touchable
      label={detail ? `${title}, next: ${detail}` : title}
      onPress={() => navigation.navigate(routeName, { tripId: trip.id })}
      style={[styles.shortcut, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <Text variant="label" color={foreground} numberOfLines={1} style={styles.text}>
        {title}
        {detail && !isCompact ? <Text variant="label">{` · ${detail}`}</Text> : null}
      </Text>
      <Icon name="chevron-forward" size={16} color={foreground} />
    </Touchable>
  );
}

/** A group's members fill the row that holds a solo trip's shortcut, so it needs one of its own. */
export function GroupTripShortcut({ trip }) {
  const hasStarted = getTripStatus(trip, useNow()) !== 'planning';
  return trip.type === 'group' && hasStarted ? <TripShortcut trip={trip} /> : null;
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  shortcut: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
}));
