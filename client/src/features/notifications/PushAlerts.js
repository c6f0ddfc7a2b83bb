import { useEffect } from 'react';
import { showNotice } from '../../components/Notice';
import { useServices } from '../../hooks/useServices';
import { PROFILES_KEY } from '../../store/profileLoader';
import { useSession } from '../../store/SessionProvider';
import { NOTIFICATION_KINDS } from './notificationKinds';
import { registerPushToken } from './registerPushToken';

function isShowingRoute(navigation, [name, params = {}]) {
  const route = navigation.getState().routes.at(-1);
  const hasEqualParams = Object.keys(params).every((key) => route.params?.[key] === params[key]);
  return route.name === 'Inbox' || (route.name === name && hasEqualParams);
}

/** Registers for push, and shows each message as a notice. Takes the stack's navigation. */
export function PushAlerts({ navigation }) {
  const services = useServices();
  const { userId, profiles, deviceValues } = useSession();

  useEffect(() => {
    // The next launch stores the token again.
    registerPushToken(services, userId).catch(() => {});
  }, [services, userId]);

  useEffect(
    () =>
      services.pushGateway.onMessage(async (notification) => {
        const kind = NOTIFICATION_KINDS[notification.kind];
        const route = kind?.getRoute(notification);
        if (!route || isShowingRoute(navigation, route)) return;
        await profiles.requestProfiles([notification.actorId]);
        const actor = deviceValues.getValue(PROFILES_KEY)?.[notification.actorId];
        showNotice({
          message: `${actor?.displayName ?? 'Someone'} ${kind.describe(notification)}`,
          action: { label: 'View', onPress: () => navigation.navigate(...route) },
        });
      }),
    [services, profiles, deviceValues, navigation],
  );

  return null;
}
