import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { Path } from 'react-native-svg';
import { renderScreen } from '../../testing/renderScreen';
import { TripHubScreen } from '../tripHub/TripHubScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));
jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  const MapView = (props) => <View testID="native-map" {...props} />;
  const Marker = (props) => <View testID="native-marker" {...props} />;
  return { __esModule: true, default: MapView, Marker, Polyline: View };
});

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

async function pressText(text) {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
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
