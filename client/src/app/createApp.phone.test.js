import DateTimePicker from '@react-native-community/datetimepicker';
import { ReasonError } from '@roamfold/domain/errors';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TripHubScreen } from '../features/tripHub/TripHubScreen';
import { TripSettingsScreen } from '../features/trips/screens/TripSettingsScreen';
import { selectTrip } from '../sync/selectors';
import { createFakeServices } from '../testing/createFakeServices';
import { renderScreen, TEST_ACCOUNT, TEST_TRIP_ID } from '../testing/renderScreen';
import { ConfigurationError } from './ConfigurationError';
import { createApp } from './createApp';
import { readFirebaseConfig } from './firebaseConfig';

// The scheme comes from the native manifest, which Jest does not have.
jest.mock('expo-linking', () => ({
  createURL: () => 'roamfold://',
  getLinkingURL: () => 'roamfold://trips/new',
}));

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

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
  const { onValueChange } = screen.UNSAFE_getByType(DateTimePicker).props;
  await act(async () => onValueChange({}, new Date(2027, 5, 3)));
  if (process.env.EXPO_OS === 'ios') await pressButton('Done');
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
