import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { NavigationIndependentTree } from '@react-navigation/native';
import { ReasonError } from '@roamfold/domain/errors';
import { convertToDeviceDate } from '@roamfold/domain/time';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Modal, StyleSheet } from 'react-native';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { DateInput } from '../components/form/DateInput';
import { showNotice } from '../components/Notice';
import { PushAlerts } from '../features/notifications/components/PushAlerts';
import { TripHubScreen } from '../features/tripHub/screens/TripHubScreen';
import { TripSettingsScreen } from '../features/trips/screens/TripSettingsScreen';
import { useDeviceValue } from '../hooks/useDeviceValue';
import { createSignedInLinking } from '../navigation/linking';
import { StackContainer } from '../navigation/StackContainer';
import { selectTrip, selectUnsavedCount } from '../sync/selectors';
import { createFakeServices } from '../testing/createFakeServices';
import { renderScreen, TEST_ACCOUNT, TEST_TRIP_ID } from '../testing/renderScreen';
import { pressButton, pressText, typeText } from '../testing/userEvents';
import { ConfigurationError } from './ConfigurationError';
import { createApp } from './createApp';
import { readFirebaseConfig } from './firebaseConfig';

// The scheme comes from the native manifest, which Jest does not have.
jest.mock('expo-linking', () => ({
  createURL: () => 'roamfold://',
  getLinkingURL: () => 'roamfold://trips/new',
}));

const isIos = process.env.EXPO_OS === 'ios';

function createItemMutations(dayId, itemCount) {
  return Array.from({ length: itemCount }, (_, index) => ({
    name: 'createItineraryItem',
    args: { id: `${dayId}-${index}`, dayId, fields: { title: `Item ${index}` } },
  }));
}

function getDatePickerProps() {
  return isIos
    ? screen.UNSAFE_getByType(DateTimePicker).props
    : DateTimePickerAndroid.open.mock.lastCall[0];
}

/** Renders the whole app, signed out. */
async function renderApp() {
  const services = createFakeServices();
  const { auth, database } = services;
  await services.storage.clear();
  const App = createApp(services);
  render(<App />);
  const [emitUser] = auth.subscribe.mock.lastCall;
  await act(async () => emitUser(null));
  async function completeSignIn(profile = TEST_ACCOUNT.profile) {
    await act(async () => emitUser({ userId: TEST_ACCOUNT.userId }));
    await act(async () => database.listenToDocument.mock.lastCall[1].onData(profile));
  }
  return { ...services, completeSignIn };
}

test('a build without configuration names the missing variables', async () => {
  render(<ConfigurationError {...readFirebaseConfig()} />);
  expect(await screen.findByText(/EXPO_PUBLIC_FIREBASE_PROJECT_ID/)).toBeOnTheScreen();
});

test('a timed-out sign-in keeps the input, and the launch link opens after sign-in', async () => {
  const { auth, completeSignIn } = await renderApp();
  auth.signIn.mockRejectedValueOnce(new ReasonError('timeout'));
  fireEvent.changeText(await screen.findByLabelText('E-mail'), ' Ana@Example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a password');
  await pressButton('Sign in');
  expect(screen.getByText('That took too long. Please try again.')).toBeOnTheScreen();
  await pressButton('Sign in');
  expect(auth.signIn).toHaveBeenNthCalledWith(2, 'ana@example.com', 'a password');

  await completeSignIn();
  expect(await screen.findByRole('button', { name: 'Create trip' })).toBeOnTheScreen();
});

test('the e-mail address and password follow the user between the signed-out screens', async () => {
  const { auth } = await renderApp();
  await typeText('E-mail', 'ana@example.com');
  await pressButton('Forgot your password?');
  await pressButton('Send reset link');
  expect(auth.sendPasswordReset).toHaveBeenCalledWith('ana@example.com');
  await pressButton('Back to sign in');

  await pressButton('Create an account');
  await screen.findByText('Create your account');
  await typeText('Password', 'a password');
  await pressButton('I already have an account');
  await pressButton('Sign in');
  expect(auth.signIn).toHaveBeenCalledWith('ana@example.com', 'a password');
});

test('signing out of a half-filled profile asks first', async () => {
  const { auth, completeSignIn } = await renderApp();
  await completeSignIn(null);
  await typeText('Display name', 'Ana');
  await pressButton('Sign out');
  await pressButton('Keep editing');
  expect(auth.signOut).not.toHaveBeenCalled();
  await pressButton('Sign out');
  await pressButton('Discard');
  expect(auth.signOut).toHaveBeenCalled();
});

test('the native date picker shortens a trip after a confirmation', async () => {
  const { session } = await renderScreen(TripSettingsScreen, {
    trip: {},
    mutations: createItemMutations('day-5', 1),
  });
  await pressButton('End date: 5 Jun 2027');
  const { onValueChange } = getDatePickerProps();
  await act(async () => onValueChange({}, new Date(2027, 5, 3)));
  if (isIos) await pressButton('Done');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText(/1 item will move to Day 3/)).toBeOnTheScreen();
  await pressButton('Shorten trip');
  expect(selectTrip(session.store.getState(), TEST_TRIP_ID).endDate).toBe('2027-06-03');
});

test('tapping the submit button twice adds one item', async () => {
  await renderScreen(TripHubScreen, { trip: { startDate: '2027-12-25', dayCount: 1 } });
  await pressButton('Add to Day 1');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Dinner');
  fireEvent.changeText(screen.getByLabelText('Time (optional)'), '6 pm');
  const submitButton = screen.getByRole('button', { name: 'Add item' });
  await act(async () => {
    fireEvent.press(submitButton);
    fireEvent.press(submitButton);
  });
  expect(screen.getAllByRole('button', { name: /^Dinner, 18:00/ })).toHaveLength(1);
});

test('a close request asks before discarding a form, and iOS nests no modal', async () => {
  await renderScreen(TripHubScreen, { trip: { dayCount: 1 } });
  await pressButton('Add to Day 1');
  await typeText('Title', 'Dinner');
  const { onRequestClose } = screen.UNSAFE_getByType(Modal).props;
  await act(async () => void onRequestClose());
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(isIos ? 1 : 2);
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dinner');
  await act(async () => void onRequestClose());
  await pressButton('Discard');
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('a sheet above another presents no second modal on iOS', async () => {
  await renderScreen(TripHubScreen, { trip: { dayCount: 1 } });
  await pressButton('Add to Day 1');
  await pressButton('Place (optional)');
  await typeText('Search places', 'Our flat');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(isIos ? 1 : 2);
  await pressText('Use “Our flat”');
  expect(screen.getByRole('button', { name: 'Place (optional): Our flat' })).toBeOnTheScreen();
});

test('a notice stays above the keyboard', async () => {
  await renderScreen(() => null);
  const getMargin = () => StyleSheet.flatten(screen.getByTestId('notice').props.style).marginBottom;
  await act(async () => showNotice({ message: 'Added' }));
  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }),
  );
  expect(getMargin()).toBe(300);
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(getMargin()).toBe(0);
});

test('a date picker whose value is before its minimum opens on the minimum', async () => {
  await renderScreen(() => <DateInput label="End" value="2027-06-05" minDate="2027-07-01" />);
  await pressButton('End: 5 Jun 2027');
  expect(getDatePickerProps().value).toEqual(convertToDeviceDate('2027-07-01'));
});

test('a link or notification covers an open form, which returns with its text', async () => {
  const linking = createSignedInLinking([], [{ name: 'TripHub', path: 'trips/:tripId' }]);
  const HomeScreen = ({ navigation }) => <PushAlerts navigation={navigation} />;
  const screens = [
    { name: 'Tabs', component: HomeScreen },
    { name: 'TripHub', component: TripHubScreen },
  ];
  const tripUrl = `roamfold://trips/${TEST_TRIP_ID}`;
  const LinkedStack = () => (
    <NavigationIndependentTree>
      <StackContainer
        screens={screens}
        linkingConfig={linking.config}
        initialState={linking.getStateFromUrl(tripUrl)}
      />
    </NavigationIndependentTree>
  );
  const addLinkListener = jest.spyOn(Linking, 'addEventListener').mockClear();
  const { services } = await renderScreen(LinkedStack, { trip: { dayCount: 1 } });
  const openLink = (url) =>
    act(async () => addLinkListener.mock.calls.forEach(([, listener]) => listener({ url })));
  const waitUntilUncovered = () =>
    waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0));
  await pressButton('Add to Day 1');
  await typeText('Title', 'Dinner');

  await openLink(`${tripUrl}?tab=packing`);
  await waitUntilUncovered();
  expect(await screen.findByLabelText('New packing item')).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Dinner');

  services.database.getDocument.mockResolvedValue({ displayName: 'Ben' });
  const [emitMessage] = services.pushGateway.onMessage.mock.lastCall;
  const target = { tripId: TEST_TRIP_ID, listName: 'packing' };
  await act(() => emitMessage({ kind: 'tripAssignment', actorId: 'ben', subject: 'Tent', target }));
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'View' })[0]));
  await waitUntilUncovered();

  // A form without changes is closed, and stays closed.
  await pressButton('Add with details');
  await openLink(tripUrl);
  await waitUntilUncovered();
  await pressButton('Back');
  await pressButton('Back');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Dinner');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('the error boundary recovers a screen with its queued changes', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  function FailingHub(props) {
    if (useDeviceValue('shouldFail')[0]) throw new Error('render failed');
    return <TripHubScreen {...props} />;
  }
  const { session } = await renderScreen(
    (props) => (
      <ErrorBoundary>
        <FailingHub {...props} />
      </ErrorBoundary>
    ),
    { trip: { dayCount: 1 }, mutations: createItemMutations('day-1', 1) },
  );
  await screen.findByText('Item 0');
  await act(async () => session.deviceValues.setValue('shouldFail', true));
  expect(screen.queryByText('Item 0')).toBeNull();
  consoleError.mockRestore();

  session.deviceValues.setValue('shouldFail', null);
  await pressButton('Try again');
  expect(await screen.findByText('Item 0')).toBeOnTheScreen();
  expect(selectUnsavedCount(session.store.getState())).toBe(2);
});

test('a day over the limit after shortening says so', async () => {
  const args = {
    changes: { startDate: '2027-06-01', endDate: '2027-06-01' },
    base: { startDate: '2027-06-01', endDate: '2027-06-02' },
  };
  const mutations = [
    ...createItemMutations('day-1', 8),
    ...createItemMutations('day-2', 8),
    { name: 'updateTrip', args },
  ];
  await renderScreen(TripHubScreen, { trip: { dayCount: 2 }, mutations });
  expect(await screen.findByText('Over the limit')).toBeOnTheScreen();
});
