import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/renderScreen';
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
