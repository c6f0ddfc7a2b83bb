import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectTripDocuments } from '../../sync/tripView';
import { createFakeServices } from '../../testing/createFakeServices';
import { renderScreen, TEST_TRIP_ID } from '../../testing/renderScreen';
import { TemplateScreen } from './screens/TemplateScreen';

const TEMPLATE = {
  id: 'bag',
  ownerId: 'ana',
  kind: 'packing',
  title: 'Carry-on',
  visibility: 'private',
  legs: [],
  itemCount: 1,
  sections: [{ type: 'packing', items: [{ name: 'Socks', category: 'Clothes', quantity: 5 }] }],
};

test('a template stored on the device is added to a trip offline', async () => {
  const { session } = await renderScreen(TemplateScreen, {
    params: { templateId: TEMPLATE.id },
    trip: { startDate: '2038-06-01' },
    services: createFakeServices({ isOnline: false }),
  });
  await screen.findByText('You’re offline');
  await act(async () => session.deviceValues.setValue('template:bag', TEMPLATE));
  for (const text of ['Add to a trip', 'Lisbon', 'Add to what’s there']) {
    const control = await screen.findByText(text);
    await act(async () => fireEvent.press(control));
  }
  const { packingItems } = selectTripDocuments(session.store.getState(), TEST_TRIP_ID);
  expect(Object.values(packingItems)).toMatchObject([{ name: 'Socks', quantity: 5 }]);
});
