import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { selectTripDocuments } from '../../sync/tripView';
import { selectDrafts, selectUploadKeys } from '../../sync/uploadState';
import { renderScreen, TEST_TRIP_ID } from '../../testing/renderScreen';
import { JournalTab } from './JournalTab';
import { ComposerScreen } from './screens/ComposerScreen';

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
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

async function pressControl(label) {
  const element = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(element));
}

test('a library photo is resized, dates the draft, and is queued with the entry', async () => {
  const exif = { DateTimeOriginal: '2027:06:02 07:00:00' };
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///photo.heic', mimeType: 'image/heic', exif }],
  });
  const { session } = await renderScreen(ComposerScreen, { trip: {} });
  const { getState } = session.store;

  await pressControl('Use the camera');
  await screen.findByText(/can’t use the camera/);
  await pressControl('Choose from library');
  await waitFor(() =>
    expect(selectDrafts(getState())).toMatchObject([{ values: { time: '07:00' } }]),
  );
  expect(mockResize.mock.calls).toEqual([[{ height: 2048 }], [{ height: 720 }]]);

  await pressControl('Save entry');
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
  await pressControl('Photo 1 of 2');
  await pressControl('Next photo');
  expect(listFullPhotoKeys()).toEqual(fields.photoKeys);
});
