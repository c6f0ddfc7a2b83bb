import { formatCount } from '@roamfold/domain/text';
import { formatTimeAgo } from '@roamfold/domain/time';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { RichText } from '../../../components/comments/RichText';
import { IconCircle } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useProfile } from '../../../hooks/useProfiles';
import { createStyles } from '../../../styles/theme';
import { NOTIFICATION_KINDS } from '../notificationKinds';

/** `notifications` are one group, newest first. */
export function NotificationRow({ notifications, isNew, now, navigation }) {
  const styles = useStyles();
  const [latest] = notifications;
  const kind = NOTIFICATION_KINDS[latest.kind];
  const actor = useProfile(latest.actorId);
  const otherActorCount = new Set(notifications.map(({ actorId }) => actorId)).size - 1;
  return (
    <Touchable
      onPress={() => navigation.navigate(...kind.getRoute(latest))}
      style={[styles.row, isNew && styles.newRow]}
    >
      <View>
        <Avatar userId={actor.id} name={actor.displayName} avatarKey={actor.avatarKey} size={44} />
        <View style={styles.kindIcon}>
          <IconCircle name={kind.icon} size={22} />
        </View>
      </View>
      <View style={styles.texts}>
        <Text>
          <Text variant="strong">{actor.displayName}</Text>
          {otherActorCount > 0 && ` and ${formatCount(otherActorCount, 'other')}`}{' '}
          {kind.describe(latest)}
        </Text>
        {latest.excerpt ? (
          <RichText text={latest.excerpt} hasLinks={false} color="textMuted" numberOfLines={2} />
        ) : null}
        <Text variant="meta" color={isNew ? 'accentText' : 'textMuted'}>
          {isNew && 'New · '}
          {formatTimeAgo(latest.createdAt, now)}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: {
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.transparent,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
  },
  newRow: { borderColor: colors.border, backgroundColor: colors.surface },
  kindIcon: { position: 'absolute', right: -spacing.xs, bottom: -spacing.xs },
  texts: { flex: 1, gap: 2 },
}));
