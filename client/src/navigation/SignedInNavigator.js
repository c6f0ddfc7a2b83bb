import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { createLazyComponent, usePreload } from '../components/createLazyComponent';
import { RetainedPage } from '../components/RetainedPage';
import { LazySheetModal } from '../components/Sheet';
import { PushAlerts } from '../features/notifications/components/PushAlerts';
import { SyncAlerts } from '../features/syncStatus/components/SyncAlerts';
import { HUB_TABS } from '../features/tripHub/hubTabs';
import { createSignedInLinking, TABS_ROUTE_NAME } from './linking';
import { STACK_ROUTES } from './routes';
import { renderScreenLayout, StackContainer } from './StackContainer';
import { TabBar } from './TabBar';
import { TAB_ROUTES } from './tabs';

const PRELOAD_DELAY_MS = 2000;

function createScreen(route) {
  return { ...route, component: createLazyComponent(route.loadScreen) };
}

const Tab = createBottomTabNavigator();
const tabScreens = TAB_ROUTES.map(createScreen);
const stackScreens = STACK_ROUTES.map(createScreen);
const lazyComponents = [
  LazySheetModal,
  ...[...tabScreens, ...stackScreens, ...HUB_TABS].map(({ component }) => component),
];
const rootScreens = [{ name: TABS_ROUTE_NAME, component: TabNavigator }, ...stackScreens];
const linking = createSignedInLinking(TAB_ROUTES, STACK_ROUTES);

/** On the web, the navigator leaves the controls of a covered tab in the keyboard order. */
function TabPage({ children }) {
  const { key } = useRoute();
  const isActive = useNavigationState(({ routes, index }) => routes[index].key === key);
  return <RetainedPage isActive={isActive}>{children}</RetainedPage>;
}

function TabNavigator({ navigation }) {
  return (
    <>
      <SyncAlerts navigation={navigation} />
      <PushAlerts navigation={navigation} />
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
        screenLayout={(props) => <TabPage>{renderScreenLayout(props)}</TabPage>}
      >
        {tabScreens.map(({ name, component }) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
    </>
  );
}

export function SignedInNavigator({ ref, initialUrl, onReady }) {
  const [initialState] = useState(() =>
    initialUrl ? linking.getStateFromUrl(initialUrl) : undefined,
  );
  usePreload(lazyComponents, PRELOAD_DELAY_MS);
  return (
    <StackContainer
      ref={ref}
      screens={rootScreens}
      linkingConfig={linking.config}
      initialState={initialState}
      onReady={onReady}
    />
  );
}
