import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { Path } from 'react-native-svg';
import { useDeviceValue } from '../hooks/useDeviceValue';
import { syncEvents } from '../sync/syncSlice';
import { renderScreen, TEST_TRIP_ID } from '../testing/renderScreen';
import { pressLabel, pressText, typeText } from '../testing/userEvents';
import { DiscussionScreen } from './discussion/screens/DiscussionScreen';
import { SuggestionPicker } from './generation/components/SuggestionPicker';
import { IdeasScreen } from './ideas/screens/IdeasScreen';
import { InviteCodeCard } from './invites/components/InviteCodeCard';
import { PackingTab } from './packing/screens/PackingTab';
import { PollsScreen } from './polls/screens/PollsScreen';
import { createTripScreen } from './tripData/createTripScreen';
import { TripHubScreen } from './tripHub/screens/TripHubScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const FLIGHT = {
  kind: 'flight',
  title: 'To the islands',
  startAt: '2027-04-10T09:00',
  startTimezone: 'Pacific/Auckland',
  placeName: 'Auckland',
  lat: -37,
  lng: 174.8,
  endAt: '2027-04-09T15:00',
  endTimezone: 'Pacific/Rarotonga',
  endPlaceName: 'Rarotonga',
  endLat: -21.2,
  endLng: -159.8,
  confirmationCode: 'K7Q2XD',
};

function renderBookings(...bookings) {
  const mutations = bookings.map((fields, index) => ({
    name: 'createBooking',
    args: { id: `booking-${index}`, fields },
  }));
  return renderScreen(TripHubScreen, { trip: {}, mutations, params: { tab: 'bookings' } });
}

test('a flight shows its route, copies its code and opens in the maps app', async () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderBookings(FLIGHT);
  expect(await screen.findByText('−1 day')).toBeOnTheScreen();
  await pressText('K7Q2XD');
  expect(setStringAsync).toHaveBeenCalledWith('K7Q2XD');

  await pressText(FLIGHT.title);
  const map = await screen.findByLabelText(`Map of ${FLIGHT.title}`);
  const layout = { width: 350, height: 160 };
  await act(async () => fireEvent(map, 'layout', { nativeEvent: { layout } }));
  if (Platform.OS === 'ios') {
    const { initialRegion } = (await screen.findByTestId('native-map')).props;
    expect(initialRegion.longitude).toBeCloseTo(-172.5);
    expect(screen.getAllByTestId('native-marker')).toHaveLength(2);
  } else {
    // This Android build has no Google Maps key.
    expect(screen.queryByTestId('native-map')).toBeNull();
    expect(screen.UNSAFE_getAllByType(Path).some(({ props }) => props.d.endsWith('Z'))).toBe(true);
  }

  await pressText('Open in Maps');
  const urlPrefix = Platform.OS === 'ios' ? 'https://maps.apple.com/?ll=' : 'geo:';
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(`${urlPrefix}-37,174.8`));
});

test('a link opens in the in-app browser', async () => {
  await renderBookings({ kind: 'link', title: 'Guide', url: 'example.com/a' });
  await pressText('Guide');
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/a', expect.anything());
});

test('a map is added with a searched place', async () => {
  await renderBookings();
  await pressText('Add booking');
  await pressText('Map');
  await pressText('Search for a place');
  fireEvent.changeText(screen.getByLabelText('Search places'), 'torre de belem');
  await pressText('Belém Tower');
  await pressText('Save');
  expect(await screen.findByTestId('booking-card')).toHaveTextContent(/Belém Tower/);
});

test('an item is added, packed and made private', async () => {
  await renderScreen(createTripScreen('Packing', PackingTab), { trip: {} });

  fireEvent.changeText(await screen.findByLabelText('New packing item'), '5 x Socks');
  fireEvent.press(screen.getByLabelText('Add to the list'));
  fireEvent.press(await screen.findByLabelText('Socks, ×5'));
  expect(await screen.findByLabelText('Socks, ×5, Packed by you')).toBeChecked();

  fireEvent.press(screen.getByLabelText('Edit Socks'));
  fireEvent.press(await screen.findByLabelText('Only me'));
  fireEvent.press(screen.getByLabelText('Save'));
  expect(await screen.findByLabelText('Socks, ×5, Only you can see this')).toBeChecked();
});

test('an open form keeps its text when its item is deleted, and when access ends', async () => {
  const { session } = await renderScreen(createTripScreen('Packing', PackingTab), {
    trip: {},
    mutations: [{ name: 'createPackingItem', args: { id: 'hat', fields: { name: 'Hat' } } }],
  });

  fireEvent.press(await screen.findByLabelText('Edit Hat'));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Sun hat');
  const deletion = { name: 'deletePackingItem', args: { id: 'hat' } };
  await act(async () => session.engine.enqueueMutation(TEST_TRIP_ID, deletion));
  fireEvent.press(screen.getByLabelText('Save'));

  fireEvent.press(await screen.findByLabelText('Edit Sun hat'));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Straw hat');
  const clients = { [session.context.clientId]: { sequence: 4 } };
  const syncState = { accessEndReason: 'removed', clients, rejections: {} };
  const snapshot = { tripId: TEST_TRIP_ID, documents: {}, syncState };
  await act(async () => session.store.dispatch(syncEvents.tripSnapshotReceived(snapshot)));
  expect(await screen.findByText('Straw hat')).toBeOnTheScreen();
  await pressLabel('Copy text');
  expect(setStringAsync).toHaveBeenLastCalledWith('Straw hat');
});

test('a poll is started, voted on and closed, and its winner is added', async () => {
  await renderScreen(PollsScreen, { trip: {} });
  await pressLabel('New poll');
  await typeText('Question', 'Dinner?');
  await typeText('Option 1', 'Fish');
  await typeText('Option 2', 'x'.repeat(81));
  await pressLabel('Add an option');
  await pressLabel('Start poll');
  expect(await screen.findByText('An option can have up to 80 characters.')).toBeOnTheScreen();
  await typeText('Option 2', 'Curry');
  for (const label of [
    'Day 2',
    'Start poll',
    'Curry, 0 votes',
    'Close poll',
    'Add “Curry” to Day 2',
  ])
    await pressLabel(label);
  expect(await screen.findByText('Curry: added to Day 2')).toBeOnTheScreen();
});

test('a comment with a link is sent and edited', async () => {
  await renderScreen(DiscussionScreen, { trip: {} });
  await typeText('Comment', 'See example.com');
  await pressLabel('Send');
  expect(await screen.findByRole('link', { name: 'example.com' })).toBeOnTheScreen();
  await pressLabel('Comment options');
  fireEvent.press(await screen.findByText('Edit'));
  await typeText('Comment', 'Never mind');
  await pressLabel('Save');
  expect(await screen.findByText('Never mind')).toBeOnTheScreen();
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
});

test('an idea is given a day', async () => {
  const args = { id: 'sail', dayId: 'ideas', fields: { title: 'Sail' } };
  await renderScreen(IdeasScreen, { trip: {}, mutations: [{ name: 'createItineraryItem', args }] });
  await pressLabel('Sail');
  await pressLabel('Plan it');
  fireEvent.press(await screen.findByText(/^Day 2/));
  expect(await screen.findByText('No ideas yet')).toBeOnTheScreen();
});

test('the invite link is drawn as a QR code', async () => {
  await renderScreen(() => <InviteCodeCard trip={{ title: 'Lisbon', inviteCode: 'ABCD2345' }} />);
  await pressLabel('QR code');
  expect(await screen.findByLabelText('QR code of the invite link')).toBeOnTheScreen();
});

test('an item says so when no maps app opens its place', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('no activity found'));
  const args = { id: 'item', dayId: 'ideas', fields: { title: 'Tram', placeName: 'Alfama' } };
  await renderScreen(IdeasScreen, { trip: {}, mutations: [{ name: 'createItineraryItem', args }] });
  await pressText('Tram');
  await pressLabel('Open in Maps');
  expect(screen.getAllByText('No maps app could open this place.')[0]).toBeOnTheScreen();
});

test('a deselected suggestion stays out when its job is delivered again', async () => {
  const onAccept = jest.fn();
  function Picker() {
    useDeviceValue('snapshotCount');
    const groups = [{ title: 'Clothes', items: [{ name: 'Hat' }, { name: 'Scarf' }] }];
    const describeItem = ({ name }) => [name];
    return <SuggestionPicker {...{ groups, describeItem, onAccept }} onFinish={jest.fn()} />;
  }
  const { session } = await renderScreen(Picker);
  await pressLabel('Scarf');
  await act(async () => session.deviceValues.setValue('snapshotCount', 2));
  await pressLabel('Append');
  expect(onAccept.mock.lastCall[0]).toEqual([{ title: 'Clothes', items: [{ name: 'Hat' }] }]);
});
