import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { ReasonError } from '@roamfold/domain/errors';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { TripHubScreen } from '../features/tripHub/TripHubScreen';
import { TripSettingsScreen } from '../features/trips/screens/TripSettingsScreen';
import { useDeviceValue } from '../hooks/useDeviceValue';
import { selectTrip, selectUnsavedCount } from '../sync/selectors';
import { createFakeServices } from '../testing/createFakeServices';
import { renderScreen, TEST_ACCOUNT, TEST_TRIP_ID } from '../testing/renderScreen';
import { pressButton, typeText } from '../testing/userEvents';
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

test('a build without configuration names the missing variables', async () => {
  render(<ConfigurationError {...readFirebaseConfig()} />);
  expect(await screen.findByText(/EXPO_PUBLIC_FIREBASE_PROJECT_ID/)).toBeOnTheScreen();
});

test('a timed-out sign-in keeps the input, and the launch link opens after sign-in', async () => {
  const services = createFakeServices();
  const { auth, database } = services;
  const App = createApp(services);
  render(<App />);
  const [emitUser] = auth.subscribe.mock.lastCall;
  await act(async () => emitUser(null));

  auth.signIn.mockRejectedValueOnce(new ReasonError('timeout'));
  fireEvent.changeText(await screen.findByLabelText('E-mail'), ' Ana@Example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a password');
  await pressButton('Sign in');
  expect(screen.getByText('That took too long. Please try again.')).toBeOnTheScreen();
  await pressButton('Sign in');
  expect(auth.signIn).toHaveBeenNthCalledWith(2, 'ana@example.com', 'a password');

  await act(async () => emitUser({ userId: TEST_ACCOUNT.userId }));
  await act(async () => database.listenToDocument.mock.lastCall[1].onData(TEST_ACCOUNT.profile));
  expect(await screen.findByRole('button', { name: 'Create trip' })).toBeOnTheScreen();
});

test('the native date picker shortens a trip after a confirmation', async () => {
  const { session } = await renderScreen(TripSettingsScreen, {
    trip: {},
    mutations: createItemMutations('day-5', 1),
  });
  await pressButton('End date: 5 Jun 2027');
  const { onValueChange } = isIos
    ? screen.UNSAFE_getByType(DateTimePicker).props
    : DateTimePickerAndroid.open.mock.lastCall[0];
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
