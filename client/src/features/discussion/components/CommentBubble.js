import { formatTimeAgo } from '@roamfold/domain/time';
import { memo } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/Button';
import { RichText } from '../../../components/comments/RichText';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../hooks/useAccount';
import { createStyles } from '../../../styles/theme';
import { RecordMarks } from '../../syncStatus/components/RecordMarks';
import { useTripMember } from '../../tripData/hooks/useTripMembers';

function UnreadDivider() {
  const styles = useStyles();
  return (
    <Row style={styles.divider}>
      <View style={styles.dividerLine} />
      <Text variant="caption" color="accentText">
        New comments
      </Text>
      <View style={styles.dividerLine} />
    </Row>
  );
}

export const CommentBubble = memo(function CommentBubble({
  trip,
  comment,
  isFirstUnread,
  now,
  onOpenMenu,
}) {
  const styles = useStyles();
  const author = useTripMember(trip, comment.authorId);
  const isOwn = comment.authorId === useAccount().userId;
  return (
    <View>
      {isFirstUnread && <UnreadDivider />}
      <Row align="flex-end" style={[styles.row, isOwn && styles.ownRow]}>
        {isOwn ? (
          <IconButton
            icon="ellipsis-horizontal"
            color="textMuted"
            label="Comment options"
            onPress={() => onOpenMenu(comment)}
          />
        ) : (
          <Avatar {...author} size={32} />
        )}
        <View testID="trip-comment" style={[styles.bubble, isOwn && styles.ownBubble]}>
          {!isOwn && (
            <Text variant="label" numberOfLines={1}>
              {author.name}
            </Text>
          )}
          <RichText selectable text={comment.text} />
          <Text variant="meta" color="textMuted">
            {formatTimeAgo(comment.postedAt, now)}
            {comment.fieldVersions?.text && ' · edited'}
          </Text>
          <RecordMarks tripId={trip.id} record={{ id: comment.id }} />
        </View>
      </Row>
    </View>
  );
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { paddingVertical: spacing.xs, paddingRight: spacing.xxl },
  ownRow: { justifyContent: 'flex-end', paddingRight: 0, gap: 0 },
  bubble: {
    flexShrink: 1,
    minWidth: 132,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.lg,
    borderBottomLeftRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  ownBubble: {
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: spacing.xs,
    borderColor: colors.tealTint,
    backgroundColor: colors.tealTint,
  },
  divider: { paddingVertical: spacing.sm },
  dividerLine: { flex: 1, height: 1, backgroundColor: colors.accent },
}));
