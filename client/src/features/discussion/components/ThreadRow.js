import { formatCount } from '@roamfold/domain/text';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';

export function ThreadRow({ title, thread: { commentCount, unreadCount }, onPress }) {
  return (
    <ListRow
      icon="chatbubbles-outline"
      title={title}
      subtitle={commentCount > 0 ? formatCount(commentCount, 'comment') : 'Start the conversation'}
      hasChevron={unreadCount === 0}
      trailing={unreadCount > 0 && <Badge tone="accent" label={`${unreadCount} new`} />}
      onPress={onPress}
    />
  );
}
