import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../styles/theme';

/** A thread's size, in orange while it has unread comments. */
export function CommentCount({ thread: { commentCount, unreadCount } }) {
  const styles = useStyles();
  if (commentCount === 0) return null;
  const isUnread = unreadCount > 0;
  const color = isUnread ? 'onAccent' : 'textMuted';
  return (
    <Row aria-hidden gap="xs" style={isUnread && styles.unread}>
      <Icon name={isUnread ? 'chatbubble' : 'chatbubble-outline'} size={12} color={color} />
      <Text variant="caption" color={color}>
        {commentCount}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  unread: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
