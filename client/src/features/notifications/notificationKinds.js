import { socialNotificationKinds } from './socialNotificationKinds';
import { tripNotificationKinds } from './tripNotificationKinds';

/**
 * How each kind shows. All three functions take the notification: `describe` returns the text after
 * the actor's name, `getRoute` the arguments of `navigate`, and notifications of one kind with an
 * equal optional `getGroupKey` share a row. The screen shows the target whatever the value of its
 * optional `highlightParamName` parameter.
 */
export const NOTIFICATION_KINDS = {
  ...tripNotificationKinds,
  ...socialNotificationKinds,
};

/** Returns one array of notifications per inbox row. Kinds from a newer version are left out. */
export function groupNotifications(notifications) {
  const groups = new Map();
  for (const notification of notifications) {
    const kind = NOTIFICATION_KINDS[notification.kind];
    if (!kind) continue;
    const key = `${notification.kind}:${kind.getGroupKey?.(notification) ?? notification.id}`;
    groups.set(key, [...(groups.get(key) ?? []), notification]);
  }
  return [...groups.values()];
}
