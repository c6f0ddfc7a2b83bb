/** One more than the badge shows as a number. */
const UNREAD_WINDOW_SIZE = 10;

/** The badge and the gateway use the same query, so Firestore serves both from one listener. */
export function getUnreadNotificationsQuery(userId) {
  return {
    path: `users/${userId}/notifications`,
    where: [['isRead', '==', false]],
    orderBy: [['createdAt', 'desc']],
    limit: UNREAD_WINDOW_SIZE,
  };
}

function listenToNewNotifications(database, userId, handler) {
  let latestTime = null;
  return database.listenToQuery(getUnreadNotificationsQuery(userId), {
    onData(notifications) {
      const isNew = ({ createdAt }) => latestTime !== null && createdAt > latestTime;
      notifications
        .filter(isNew)
        .reverse()
        .forEach((notification) => handler(notification));
      latestTime = Math.max(latestTime ?? 0, notifications[0]?.createdAt ?? 0);
    },
  });
}

/**
 * The PushGateway of a build without a push vendor. `register()` resolves to the device's token or
 * null. `onMessage(handler)` delivers notification documents and returns its unsubscribe function.
 */
export function createPushGateway({ auth, database }) {
  return {
    register: async () => null,
    onMessage(handler) {
      let stopListener = null;
      const stopAuth = auth.subscribe((user) => {
        stopListener?.();
        stopListener = user && listenToNewNotifications(database, user.userId, handler);
      });
      return () => {
        stopAuth();
        stopListener?.();
      };
    },
  };
}
