import { act, fireEvent, screen } from '@testing-library/react-native';
import { syncEvents } from '../../sync/syncSlice';
import { renderScreen, TEST_TRIP_ID } from '../../testing/renderScreen';
import { createTripScreen } from '../tripData/TripGate';
import { PackingTab } from './PackingTab';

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
  expect(screen.getByLabelText('Copy text')).toBeOnTheScreen();
});
