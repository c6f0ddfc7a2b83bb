import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { CountBadge, describeUnreadCount } from '../../../components/CountBadge';
import { IconCircle } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAccount } from '../../../hooks/useAccount';
import { spacing } from '../../../styles/tokens';
import { useTripActions } from '../hooks/useTripActions';
import { TRIP_MENU_ENTRIES } from '../tripMenuEntries';

const LARGE_FONT_SCALE = 1.2;
const SECTIONS = [
  { name: 'decide', title: 'Decide', tone: 'accent' },
  { name: 'travel', title: 'Plan and travel', tone: 'teal' },
  { name: 'share', title: 'Share', tone: 'success' },
  { name: 'manage', title: 'Manage', tone: 'neutral' },
];

function MenuTile({ trip, action: { label, icon }, tone, onPress }) {
  const { userId } = useAccount();
  const width = useWindowDimensions().fontScale > LARGE_FONT_SCALE ? '50%' : '25%';
  const { selectUnreadCount } = TRIP_MENU_ENTRIES.find((entry) => entry.label === label);
  const unreadCount = useSelector((state) => selectUnreadCount?.(state, { trip, userId }) ?? 0);
  return (
    <Touchable
      label={describeUnreadCount(label, unreadCount)}
      onPress={onPress}
      style={[styles.tile, { width }]}
    >
      <View>
        <IconCircle name={icon} tone={tone} size={48} />
        <CountBadge count={unreadCount} />
      </View>
      <Text variant="caption" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

function MenuSection({ trip, name, title, tone, onClose }) {
  const entries = TRIP_MENU_ENTRIES.filter(({ section = 'travel' }) => section === name);
  const actions = useTripActions(trip, entries);
  return (
    <View>
      <Text role="heading" aria-level={3} variant="label" color="textMuted">
        {title}
      </Text>
      <View style={styles.grid}>
        {actions.map((action) => (
          <MenuTile
            key={action.label}
            trip={trip}
            action={action}
            tone={tone}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </View>
  );
}

export function TripMenuSheet({ trip, onClose }) {
  return (
    <Sheet title={trip.title} onClose={onClose}>
      {SECTIONS.map((section) => (
        <MenuSection key={section.name} {...section} trip={trip} onClose={onClose} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
  tile: { paddingTop: spacing.md, paddingHorizontal: 2, alignItems: 'center', gap: spacing.xs },
});
