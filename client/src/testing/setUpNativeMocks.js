// Native modules that jest-expo does not mock.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// Its Android entry requires a native module on import. Tests call the picker's onValueChange.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  const MapView = (props) => <View testID="native-map" {...props} />;
  const Marker = (props) => <View testID="native-marker" {...props} />;
  return { __esModule: true, default: MapView, Marker, Polyline: View };
});

// jest-expo's generator returns zeros, which would give every record the same id.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomBytes: jest.requireActual('node:crypto').randomBytes,
}));

jest.mock('../services/outlines', () => jest.requireActual('./outlineFiles'));

// The first test of a file also transforms every module that React Native loads lazily.
jest.setTimeout(120_000);
