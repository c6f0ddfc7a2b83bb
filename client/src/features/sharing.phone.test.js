import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Share } from 'react-native';
import { selectDrafts } from '../sync/draftState';
import { selectTripDocuments } from '../sync/tripView';
import { selectUploadKeys } from '../sync/uploadState';
import { createFakeServices } from '../testing/createFakeServices';
import { renderScreen, TEST_TRIP_ID } from '../testing/renderScreen';
import { createPostPage, createSampleServices, SAMPLE_TEMPLATE } from '../testing/sampleContent';
import { pressLabel, pressText, typeText } from '../testing/userEvents';
import { FeedScreen } from './feed/screens/FeedScreen';
import { JournalComposerScreen } from './journal/screens/JournalComposerScreen';
import { JournalTab } from './journal/screens/JournalTab';
import { EditProfileScreen } from './profiles/screens/EditProfileScreen';
import { PublishScreen } from './publishing/screens/PublishScreen';
import { TemplateEditorScreen } from './templates/screens/TemplateEditorScreen';
import { TemplateScreen } from './templates/screens/TemplateScreen';

const mockResize = jest.fn().mockReturnThis();

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock('expo-image-manipulator', () => {
  const image = {
    width: 3000,
    height: 4000,
    saveAsync: async () => ({ base64: 'AAAA' }),
    release() {},
  };
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: {
      manipulate: () => ({ resize: mockResize, renderAsync: async () => image }),
    },
  };
});
jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

test('a library photo is resized, dates the draft, and is queued with the entry', async () => {
  const exif = { DateTimeOriginal: '2027:06:02 07:00:00' };
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///photo.heic', mimeType: 'image/heic', exif }],
  });
  const { session } = await renderScreen(JournalComposerScreen, { trip: {} });
  const { getState } = session.store;

  await pressLabel('Use the camera');
  await screen.findByText(/can’t use the camera/);
  await pressLabel('Choose from library');
  await waitFor(() =>
    expect(selectDrafts(getState())).toMatchObject([{ values: { time: '07:00' } }]),
  );
  expect(mockResize.mock.calls).toEqual([[{ height: 2048 }], [{ height: 720 }]]);

  await pressLabel('Save entry');
  const [entry] = Object.values(selectTripDocuments(getState(), TEST_TRIP_ID).journalEntries);
  expect(entry).toMatchObject({ takenAt: '2027-06-02T07:00', photoKeys: [expect.any(String)] });
  expect(selectUploadKeys(getState())).toEqual(entry.photoKeys);
  expect(selectDrafts(getState())).toEqual([]);
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('the timeline groups entries by trip day and opens the viewer', async () => {
  const fields = {
    photoKeys: ['ana_1', 'ana_2'],
    takenAt: '2027-06-02T07:00',
    timezone: 'Asia/Tokyo',
  };
  const { services } = await renderScreen(() => <JournalTab tripId={TEST_TRIP_ID} />, {
    trip: {},
    mutations: [{ name: 'createJournalEntry', args: { id: 'entry', fields } }],
  });
  const listFullPhotoKeys = () =>
    services.mediaStore.urlFor.mock.calls
      .filter(([, { variant }]) => variant === 'full')
      .map(([key]) => key);
  await screen.findByText(/^Day 2/);
  expect(listFullPhotoKeys()).toEqual([]);
  await pressLabel('Photo 1 of 2');
  await pressLabel('Next photo');
  expect(listFullPhotoKeys()).toEqual(fields.photoKeys);
});

test('the feed refreshes by pulling, and shares a link through the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const services = createFakeServices();
  services.backend.call.mockResolvedValueOnce(createPostPage('Tram'));
  await renderScreen(FeedScreen, { services });
  await screen.findByText('Tram');
  expect(screen.queryByLabelText('Refresh')).toBeNull();

  services.backend.call.mockResolvedValueOnce(createPostPage('Ferry'));
  await act(() => screen.getByTestId('following-feed').props.refreshControl.props.onRefresh());
  await screen.findByText('Ferry');
  await act(async () => fireEvent.press(screen.getByLabelText('Share post')));
  expect(share).toHaveBeenCalledWith({ message: 'Ferry\nhttps://links.example.com/posts/Ferry' });
});

test('a template stored on the device is added to a trip offline', async () => {
  const { session } = await renderScreen(TemplateScreen, {
    params: { templateId: SAMPLE_TEMPLATE.id },
    trip: { startDate: '2038-06-01' },
    services: createFakeServices({ isOnline: false }),
  });
  await screen.findByText('You’re offline');
  await act(async () => session.deviceValues.setValue('template:bag', SAMPLE_TEMPLATE));
  for (const text of ['Add to a trip', 'Lisbon', 'Add to what’s there']) {
    const control = await screen.findByText(text);
    await act(async () => fireEvent.press(control));
  }
  const { packingItems } = selectTripDocuments(session.store.getState(), TEST_TRIP_ID);
  expect(Object.values(packingItems)).toMatchObject([{ name: 'Socks', quantity: 5 }]);
});

test('a slow position does not replace the place that was chosen meanwhile', async () => {
  let resolvePosition;
  requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
  getCurrentPositionAsync.mockReturnValue(new Promise((resolve) => (resolvePosition = resolve)));
  await renderScreen(JournalComposerScreen, { trip: {} });
  await pressLabel('Use my location');
  await pressLabel('Place');
  await typeText('Search places', 'Our flat');
  await pressText('Use “Our flat”');
  await act(async () => resolvePosition({ coords: { latitude: 38.71, longitude: -9.13 } }));
  expect(screen.getByLabelText('Place: Our flat')).toBeOnTheScreen();
});

test.each([
  ['a profile', EditProfileScreen, { label: 'Choose from library' }],
  [
    'a guide',
    TemplateEditorScreen,
    { label: 'Add photo', params: { templateId: 'new', kind: 'guide' } },
  ],
  ['a post', PublishScreen, { label: 'Upload a cover', submitLabel: 'Preview', trip: {} }],
])('%s cannot be saved without the photo that is uploading', async (_name, Screen, testCase) => {
  const { label, submitLabel = 'Save', ...renderOptions } = testCase;
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo.jpg' }] });
  const services = createSampleServices();
  await renderScreen(Screen, { ...renderOptions, services });
  let finishUpload;
  services.mediaStore.put.mockReturnValue(new Promise((resolve) => (finishUpload = resolve)));
  await pressLabel(label);
  expect(screen.getByLabelText(submitLabel)).toBeDisabled();
  await act(async () => finishUpload());
  expect(screen.getByLabelText(submitLabel)).toBeEnabled();
});
