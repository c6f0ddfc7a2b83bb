import { DefaultTheme, getActionFromState, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import * as Linking from 'expo-linking';
import { useMemo } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { getModalSafeAction } from '../components/screenModals';
import { useTheme } from '../styles/theme';

const Stack = createStackNavigator();
const DOCUMENT_TITLE = { formatter: () => 'Roamfold' };

// Without `flex: 1` a card grows with its content on the web, and lists stop virtualizing.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

export function renderScreenLayout({ children, navigation, route }) {
  const isFirstRoute = route.name === navigation.getState()?.routeNames[0];
  const goBack = () => navigation.goBack();
  return <ErrorBoundary onBack={isFirstRoute ? undefined : goBack}>{children}</ErrorBoundary>;
}

/** A navigation container with one stack. `screens` are `{ name, component, options? }`. */
export function StackContainer({ ref, screens, linkingConfig, initialState, onReady }) {
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [colors, isDark],
  );
  // The launch URL arrives as `initialState`, so that it is opened once and not at every sign-in.
  const linking = useMemo(
    () => ({
      config: linkingConfig,
      prefixes: [Linking.createURL('/'), 'roamfold://'],
      getInitialURL: () => null,
      getActionFromState: (state, config) => getModalSafeAction(getActionFromState(state, config)),
    }),
    [linkingConfig],
  );
  return (
    <NavigationContainer
      ref={ref}
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={DOCUMENT_TITLE}
      onReady={onReady}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
        {screens.map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
