import { CommonActions, getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { showNotice } from '../../../components/Notice';
import { getModalSafeAction } from '../../../components/screenModals';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../store/SessionProvider';
import { NOTIFICATION_KINDS } from '../notificationKinds';
import { registerPushToken } from '../registerPushToken';

/** A notice would only cover what it announces. */
function isTargetVisible(navigation, kind, [name, params]) {
  const route = navigation.getState().routes.at(-1);
  const visibleParams = { ...route.params, screen: getFocusedRouteNameFromRoute(route) };
  const hasEqualParams = Object.keys({ ...visibleParams, ...params })
    .filter((key) => key !== kind.highlightParamName)
    .every((key) => visibleParams[key] === params?.[key]);
  return route.name === 'Inbox' || (route.name === name && hasEqualParams);
}

/** Registers for push, and shows each message as a notice. Takes the stack's navigation. */
export function PushAlerts({ navigation }) {
  const services = useServices();
  const { userId } = useSession();

  useEffect(() => {
    // The next launch stores the token again.
    registerPushToken(services, userId).catch(() => {});
  }, [services, userId]);

  useEffect(
    () =>
      services.pushGateway.onMessage(async (notification) => {
        const kind = NOTIFICATION_KINDS[notification.kind];
        const route = kind?.getRoute(notification);
        if (!route || isTargetVisible(navigation, kind, route)) return;
        const actorPath = `users/${notification.actorId}`;
        const actor = await services.database.getDocument(actorPath).catch(() => null);
        const openTarget = () =>
          navigation.dispatch(getModalSafeAction(CommonActions.navigate(...route)));
        showNotice({
          message: `${actor?.displayName ?? 'Someone'} ${kind.describe(notification)}`,
          action: { label: 'View', onPress: openTarget },
        });
      }),
    [services, navigation],
  );

  return null;
}
