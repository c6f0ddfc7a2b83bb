import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useAccount } from '../../../hooks/useAccount';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useServices } from '../../../hooks/useServices';
import { groupNotifications } from '../notificationKinds';

const PAGE_SIZE = 40;

/** Marks what it lists as read. `newIds` holds what was unread during this visit. */
export function useInbox() {
  const { database } = useServices();
  const path = `users/${useAccount().userId}/notifications`;
  const isFocused = useIsFocused();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [newIds, setNewIds] = useState(() => new Set());
  const notifications = useLiveQuery({ path, orderBy: [['createdAt', 'desc']], limit });
  const groups = useMemo(() => notifications && groupNotifications(notifications), [notifications]);

  const unreadIds = (notifications ?? []).filter(({ isRead }) => !isRead).map(({ id }) => id);
  if (unreadIds.some((id) => !newIds.has(id))) setNewIds(new Set([...newIds, ...unreadIds]));

  const [requestedIds] = useState(() => new Set());
  useEffect(() => {
    if (!isFocused) return;
    for (const id of newIds) {
      if (requestedIds.has(id)) continue;
      requestedIds.add(id);
      // A refused write leaves the notification unread until the next visit.
      database.updateDocument(`${path}/${id}`, { isRead: true }).catch(() => {});
    }
  }, [database, path, isFocused, newIds, requestedIds]);

  return {
    groups,
    newIds,
    loadNextPage: () => notifications?.length === limit && setLimit(limit * 2),
  };
}
