import { View } from 'react-native';
import { createStyles } from '../styles/theme';
import { IconButton } from './Button';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 9;

/** Decorative: sits on the top right corner of its parent, whose label states the count. */
export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="caption" color="onAccent" allowFontScaling={false}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

export function describeUnreadCount(label, unreadCount) {
  return unreadCount > 0 ? `${label}, ${unreadCount} unread` : label;
}

export function UnreadIconButton({ label, unreadCount, ...buttonProps }) {
  const styles = useStyles();
  return (
    <View>
      <IconButton label={describeUnreadCount(label, unreadCount)} {...buttonProps} />
      <CountBadge count={unreadCount} style={!buttonProps.variant && styles.insetBadge} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 20,
    height: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  // A plain button has no visible corner, so its badge touches the icon.
  insetBadge: { top: -2, right: 0 },
}));
