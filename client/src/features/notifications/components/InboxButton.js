import { useNavigation } from '@react-navigation/native';
import { UnreadIconButton } from '../../../components/CountBadge';
import { useAccount } from '../../../hooks/useAccount';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { getUnreadNotificationsQuery } from '../../../services/pushGateway';

/** The bell of a tab's header. */
export function InboxButton() {
  const navigation = useNavigation();
  const unreadNotifications = useLiveQuery(getUnreadNotificationsQuery(useAccount().userId));
  return (
    <UnreadIconButton
      variant="header"
      icon="notifications-outline"
      label="Notifications"
      unreadCount={unreadNotifications?.length ?? 0}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
