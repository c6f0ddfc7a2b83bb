import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { createTripArguments } from '@roamfold/domain/testing';
import { configure, render, screen } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { AppFrame } from '../app/AppFrame';
import { AccountContext } from '../hooks/useAccount';
import { ServicesContext } from '../hooks/useServices';
import { backendApi } from '../store/backendApi';
import { SessionProvider, useSession } from '../store/SessionProvider';
import { createFakeServices } from './createFakeServices';

export const TEST_TRIP_ID = 'trip';
export const TEST_ACCOUNT = {
  status: 'ready',
  userId: 'ana',
  email: 'ana@example.com',
  profile: {
    id: 'ana',
    displayName: 'Ana Silva',
    handle: 'ana',
    bio: '',
    avatarKey: null,
    followerCount: 0,
    followingCount: 0,
  },
};

const Stack = createStackNavigator();

configure({ asyncUtilTimeout: 30_000 });

const sessions = [];

// Ends the query cache's expiry timers, which would keep Jest running.
afterAll(() => sessions.forEach(({ store }) => store.dispatch(backendApi.util.resetApiState())));

function SeededSession({ seedSession, children }) {
  const session = useSession();
  const [isSeeded, setIsSeeded] = useState(false);
  useEffect(() => {
    seedSession(session).then(() => setIsSeeded(true));
  }, [seedSession, session]);
  return isSeeded && <View testID="seeded-session">{children}</View>;
}

/**
 * Renders `Screen` signed in as TEST_ACCOUNT, on the real store and sync engine, and resolves to
 * `{ services, session, onNavigate }`. `onNavigate` is a mock that receives each navigation action
 * to another screen. With `trip` (overrides of `createTripArguments`), the trip TEST_TRIP_ID is
 * created, `mutations` are applied to it, and `tripId` is a route parameter.
 */
export async function renderScreen(
  Screen,
  { params, trip, mutations = [], services = createFakeServices() } = {},
) {
  const result = { services, onNavigate: jest.fn() };

  async function seedSession(session) {
    result.session = session;
    sessions.push(session);
    if (!trip) return;
    for (const mutation of [
      { name: 'createTrip', args: createTripArguments(trip) },
      ...mutations,
    ]) {
      session.engine.enqueueMutation(TEST_TRIP_ID, mutation);
    }
  }

  await services.storage.clear();
  render(
    <ServicesContext value={services}>
      <AccountContext value={TEST_ACCOUNT}>
        <AppFrame>
          <SessionProvider services={services} userId={TEST_ACCOUNT.userId}>
            <SeededSession seedSession={seedSession}>
              <NavigationContainer onUnhandledAction={result.onNavigate}>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen
                    name="ScreenUnderTest"
                    component={Screen}
                    initialParams={{ ...(trip && { tripId: TEST_TRIP_ID }), ...params }}
                  />
                </Stack.Navigator>
              </NavigationContainer>
            </SeededSession>
          </SessionProvider>
        </AppFrame>
      </AccountContext>
    </ServicesContext>,
  );
  await screen.findByTestId('seeded-session', { includeHiddenElements: true });
  return result;
}
